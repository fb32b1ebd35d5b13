import { AccessibilityInfo } from "react-native";
import { screen } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../test/builders/account";
import { renderApp } from "../../../test/renderApp";

async function openCheckInForm({ isVoiceOverEnabled }) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isVoiceOverEnabled);
  const app = await renderApp({ account: buildGuestAccount() });
  await app.user.press(await screen.findByRole("button", { name: "Check in" }));
  return app;
}

test("selects a searched option from the dropdown", async () => {
  const { user } = await openCheckInForm({ isVoiceOverEnabled: false });

  await user.press(await screen.findByLabelText("Nationality"));
  await user.paste(screen.getByLabelText("Search"), "urug");
  await user.press(await screen.findByLabelText("Uruguay"));

  expect(await screen.findByLabelText("Nationality: Uruguay")).toBeVisible();
});

test("with VoiceOver, selects a searched option from radio buttons", async () => {
  const { user } = await openCheckInForm({ isVoiceOverEnabled: true });

  await user.press(await screen.findByLabelText("Nationality: Choose"));
  await user.paste(screen.getByLabelText("Search"), "urug");
  await user.press(await screen.findByRole("radio", { name: "Uruguay" }));

  expect(await screen.findByLabelText("Nationality: Uruguay")).toBeVisible();
});
