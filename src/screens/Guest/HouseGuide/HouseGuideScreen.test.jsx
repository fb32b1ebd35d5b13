import { screen } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../../test/builders/account";
import { buildHostelProfile } from "../../../../test/builders/local";
import { renderApp } from "../../../../test/renderApp";

async function pressShortcut(label, hostelFields) {
  const app = await renderApp({
    account: buildGuestAccount(),
    responses: { "GET /hostels/hostel-1": buildHostelProfile(hostelFields) },
  });
  await app.user.press(await screen.findByText(label));
  return app;
}

test("the phone number is dialled without its formatting", async () => {
  const { user, device } = await pressShortcut("House guide", {
    phone: "+44 (0)20 7946-0000",
  });

  await user.press(await screen.findByText("Call reception"));

  expect(device.links.openUrl).toHaveBeenCalledWith("tel:+442079460000");
});

test("Directions says so when the phone has no maps app", async () => {
  const { user, device } = await pressShortcut("House guide");
  device.links.openUrl.mockRejectedValue(new Error("No activity found"));

  await user.press(await screen.findByText("Directions"));

  expect(
    await screen.findByText("This phone has no app that can open this."),
  ).toBeOnTheScreen();
});

test("the Wi-Fi sheet points to the check-in while the password is withheld", async () => {
  await pressShortcut("Wi-Fi", { hasWifi: true });

  expect(await screen.findByText("Go to check-in")).toBeOnTheScreen();
});

test("an open network has no password to copy", async () => {
  await pressShortcut("Wi-Fi", { hasWifi: true, wifiName: "Guests" });

  expect(await screen.findByText("None needed")).toBeOnTheScreen();
  expect(screen.queryByText("Copy password")).toBeNull();
});
