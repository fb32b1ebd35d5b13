import { createHttpClient } from "@api/httpClient";
import storageKeys from "@utils/storageKeys";
import { buildNotification } from "../../test/builders/notifications";
import { createFakeDevice } from "../../test/device/createFakeDevice";
import { startFakeApiServer } from "../../test/fakeApiServer";
import { writePersistedState } from "../../test/persistedState";
import { syncNotificationsHeadless } from "./notificationSync";
import { createAppStore } from "./store";

/** Returns the `device`, and the `storedText` of its storage at the moment that the task resolves. */
async function runHeadlessTask(session) {
  const device = createFakeDevice();
  const { url: apiUrl, stop } = await startFakeApiServer({
    "GET /notifications/missed": { items: [buildNotification()] },
    "GET /reminders": { items: [] },
  });
  await writePersistedState(device.secureStorage, storageKeys.session, session);
  await writePersistedState(device.storage, storageKeys.notifications, {
    permissionStatus: "granted",
  });

  try {
    await syncNotificationsHeadless(
      createAppStore({ device, apiUrl, httpClient: createHttpClient(apiUrl) }),
    );
    return { device, storedText: device.storage.readAllText() };
  } finally {
    device.connectivity.disconnectListener();
    await stop();
  }
}

afterEach(() => jest.restoreAllMocks());

test("the headless task displays a missed notification", async () => {
  const { device } = await runHeadlessTask({ token: "session-token" });

  expect(device.notifications.display.mock.calls).toEqual([
    [buildNotification()],
  ]);
});

test("the headless task displays nothing after a sign-out", async () => {
  const { device } = await runHeadlessTask({ token: null });

  expect(device.notifications.display).not.toHaveBeenCalled();
});

test("the headless task stores the received ids although no interval timer fires", async () => {
  jest.spyOn(global, "setInterval").mockReturnValue({ unref() {} });

  const { storedText } = await runHeadlessTask({ token: "session-token" });

  expect(storedText).toContain("notification-1");
});
