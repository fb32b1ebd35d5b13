import { cleanup, render, userEvent } from "@testing-library/react-native";
import storageKeys from "@utils/storageKeys";
import App from "../App";
import { createFakeDevice } from "./device/createFakeDevice";
import { startFakeApiServer } from "./fakeApiServer";
import { writePersistedState } from "./persistedState";

let runningApp = null;

async function stopApp() {
  cleanup();
  // Without a network, the app closes its socket.
  runningApp?.device.connectivity.disconnectListener();
  await runningApp?.fakeApiServer.stop();
  runningApp = null;
}

afterEach(stopApp);

/**
 * Renders the whole app against a fake API and a fake device.
 * @param {object} options
 * @param {object} [options.account] Starts signed in, with this as the body of GET /me.
 * @param {object} [options.responses] See startFakeApiServer.
 * @param {object} [options.device] The device of an earlier call restarts the app on the same phone.
 * @param {boolean} [options.isServerResponding] False drops every request's connection.
 */
export async function renderApp({
  account,
  responses,
  device = createFakeDevice(),
  hasCompletedOnboarding = true,
  isServerResponding = true,
} = {}) {
  await stopApp();
  const fakeApiServer = await startFakeApiServer(
    {
      "GET /me": account,
      ...responses,
    },
    { isResponding: isServerResponding },
  );
  runningApp = { device, fakeApiServer };

  await writePersistedState(device.storage, storageKeys.preferences, {
    hasCompletedOnboarding,
  });
  if (account) {
    await writePersistedState(device.secureStorage, storageKeys.session, {
      token: "session-token",
      userId: account.user.id,
    });
  }

  render(<App device={device} apiUrl={fakeApiServer.url} />);
  return { device, fakeApiServer, user: userEvent.setup() };
}
