import { AppState } from "react-native";
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildGuestAccount } from "../../test/builders/account";
import { renderApp } from "../../test/renderApp";

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === "change")
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
}

const listSocketIds = ({ io }) => [...io.sockets.sockets.keys()];

async function renderConnectedApp() {
  AppState.addEventListener.mockClear();
  const app = await renderApp({ account: buildGuestAccount() });
  await screen.findByRole("button", { name: "Check in" });
  await waitFor(() => expect(listSocketIds(app.fakeApiServer)).toHaveLength(1));
  return app;
}

test("losing the server shows the offline banner", async () => {
  const { fakeApiServer } = await renderConnectedApp();

  fakeApiServer.io.use((socket, next) => next(new Error("UNAVAILABLE")));
  fakeApiServer.io.disconnectSockets();

  expect(
    await screen.findByText("Offline · showing what you last saw"),
  ).toBeVisible();
});

test("returning from the background opens a new socket", async () => {
  const { fakeApiServer } = await renderConnectedApp();
  const [firstSocketId] = listSocketIds(fakeApiServer);

  changeAppState("background");
  changeAppState("active");

  await waitFor(() =>
    expect(listSocketIds(fakeApiServer)).toEqual([
      expect.not.stringContaining(firstSocketId),
    ]),
  );
});
