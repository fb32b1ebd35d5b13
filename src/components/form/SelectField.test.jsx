import { AccessibilityInfo } from "react-native";
import { screen } from "@testing-library/react-native";
import { buildStaffAccount } from "../../../test/builders/account";
import { buildOffer, buildPage } from "../../../test/builders/extras";
import { renderApp } from "../../../test/renderApp";

async function openOfferSelect({ isVoiceOverEnabled }) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isVoiceOverEnabled);
  const { user } = await renderApp({
    account: buildStaffAccount("manager"),
    responses: {
      "GET /deals": buildPage([]),
      "GET /managed-offers": buildPage([buildOffer({ title: "Kayak trip" })]),
    },
  });
  await user.press(await screen.findByRole("tab", { name: "Manage" }));
  await user.press(await screen.findByText("Content"));
  await user.press(await screen.findByText("Deals"));
  await user.press(await screen.findByRole("button", { name: "New deal" }));
  await user.press(await screen.findByLabelText("Works on: Any extra"));
  return user;
}

test("selects an option from the dropdown", async () => {
  const user = await openOfferSelect({ isVoiceOverEnabled: false });

  await user.press(await screen.findByLabelText("Kayak trip"));

  expect(await screen.findByLabelText("Works on: Kayak trip")).toBeVisible();
});

test("with VoiceOver, selects an option from radio buttons", async () => {
  const user = await openOfferSelect({ isVoiceOverEnabled: true });

  await user.press(await screen.findByRole("radio", { name: "Kayak trip" }));

  expect(await screen.findByLabelText("Works on: Kayak trip")).toBeVisible();
});
