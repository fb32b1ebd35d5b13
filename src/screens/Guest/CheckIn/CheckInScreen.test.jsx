import { act, screen, waitFor } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../../test/builders/account";
import { renderApp } from "../../../../test/renderApp";

const SUBMITTED_SUMMARY = {
  id: "check-in-1",
  status: "submitted",
  fullName: "Ana Lopez",
  arrivalTime: "16:30",
};
const SUBMITTED_CHECK_IN = {
  ...SUBMITTED_SUMMARY,
  birthDate: "1999-05-03",
  nationality: "ES",
  docType: "passport",
  docNumber: "XDB482913",
};

async function openCheckInForm() {
  const app = await renderApp({ account: buildGuestAccount() });
  await app.user.press(await screen.findByRole("button", { name: "Check in" }));
  return app;
}

test("a drafted document number goes to secure storage and not to AsyncStorage", async () => {
  const { user, device } = await openCheckInForm();

  await user.paste(screen.getByLabelText("Document number"), "XDB482913");

  await waitFor(() =>
    expect(device.secureStorage.readAllText()).toContain("XDB482913"),
  );
  expect(device.storage.readAllText()).not.toContain("XDB482913");
});

test("a fetched document number does not reach AsyncStorage", async () => {
  const { user, device } = await renderApp({
    account: buildGuestAccount({ checkIn: SUBMITTED_SUMMARY }),
    responses: { "GET /checkins/check-in-1": SUBMITTED_CHECK_IN },
  });

  await user.press(await screen.findByRole("button", { name: "View" }));
  await screen.findByText("XDB482913");
  await user.press(screen.getByRole("button", { name: "Back to Home" }));

  await waitFor(() =>
    expect(device.storage.readAllText()).toContain("check-in-1"),
  );
  expect(device.storage.readAllText()).not.toMatch(/XDB482913|1999-05-03/);
});

test("the send button is disabled under the offline banner", async () => {
  const { device } = await openCheckInForm();

  act(() => device.connectivity.setReachable(false));

  expect(screen.getByText("Offline · showing what you last saw")).toBeVisible();
  expect(screen.getByRole("button", { name: "Send check-in" })).toBeDisabled();
});

test("typing 930 as the arrival time gives 09:30", async () => {
  const { user } = await openCheckInForm();

  await user.type(screen.getByLabelText("Arrival time"), "930");

  expect(screen.getByLabelText("Arrival time")).toHaveDisplayValue("09:30");
});
