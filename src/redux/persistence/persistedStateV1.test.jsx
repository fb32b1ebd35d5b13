// The fixture holds what version 1 stored on a phone. Later versions must open it, so it is never regenerated.
import { screen } from "@testing-library/react-native";
import { createFakeDevice } from "../../../test/device/createFakeDevice";
import storedValues from "../../../test/fixtures/persistedStateV1.json";
import { renderApp } from "../../../test/renderApp";

async function startOfflineWithStoredState() {
  const device = createFakeDevice();
  for (const [storageName, valuesByKey] of Object.entries(storedValues)) {
    for (const [key, value] of Object.entries(valuesByKey)) {
      await device[storageName].setItem(key, value);
    }
  }
  device.connectivity.setReachable(false);

  const { user } = await renderApp({ device, isServerResponding: false });
  return user;
}

test("opens the stored session and stay", async () => {
  await startOfflineWithStoredState();

  expect(await screen.findByText("Sun 17 Mar")).toBeVisible();
});

test("opens the stored check-in draft", async () => {
  const user = await startOfflineWithStoredState();

  await user.press(await screen.findByRole("button", { name: "Continue" }));

  expect(await screen.findByLabelText("Document number")).toHaveDisplayValue(
    "XDB482913",
  );
});

test("opens the stored requests", async () => {
  const user = await startOfflineWithStoredState();

  await user.press(await screen.findByRole("tab", { name: /Inbox/ }));

  expect(
    await screen.findByText("The reading light is broken"),
  ).toBeOnTheScreen();
});
