import { screen } from "@testing-library/react-native";
import { buildUser } from "../../../test/builders/account";
import { createErrorResponse } from "../../../test/fakeApiServer";
import { renderApp } from "../../../test/renderApp";

const ACCOUNT = { user: buildUser(), memberships: [], stays: [] };

test.each([
  ["a server error", 503, "Deletion is waiting to be sent"],
  ["a captive portal's page", 200, "Deletion is waiting to be sent"],
  ["an expired session", 401, "Your account was not deleted"],
])("%s (status %i) ends on: %s", async (description, status, expectedTitle) => {
  const { user } = await renderApp({
    account: ACCOUNT,
    responses: { "DELETE /me": createErrorResponse(status) },
  });

  for (const name of [
    "Profile",
    "Delete account",
    "Delete my account",
    "Delete for good",
  ]) {
    await user.press(await screen.findByRole("button", { name }));
  }

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});
