import { screen } from "@testing-library/react-native";
import { buildGuestAccount } from "../../../test/builders/account";
import { renderApp } from "../../../test/renderApp";

// Home throws while it renders a stay without a booking.
const renderCrashingApp = () =>
  renderApp({ account: buildGuestAccount({ booking: null }) });

const findRestartButton = () =>
  screen.findByRole("button", { name: "Restart Topbunk" });

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation());

test("offers a restart after a render error", async () => {
  await renderCrashingApp();

  expect(await findRestartButton()).toBeEnabled();
});

test("a restart replaces the cached response that caused the error", async () => {
  const { fakeApiServer, user } = await renderCrashingApp();
  const restartButton = await findRestartButton();
  fakeApiServer.responses["GET /me"] = buildGuestAccount();

  await user.press(restartButton);

  expect(await screen.findByText("Seaside Hostel")).toBeOnTheScreen();
});
