import { buildNotification } from "../../test/builders/notifications";

/** Only the native module is replaced, so notifee's own validation checks every call. */
function loadNotifications(platform, nativeMethods) {
  jest.resetModules();
  const { NativeModules, Platform } = require("react-native");
  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelTriggerNotifications: jest.fn(async () => {}),
    createChannels: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    ...nativeMethods,
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;

  return { ...require("./notifications"), nativeModule };
}

test.each([
  ["ios", -1, "undetermined"],
  ["ios", 0, "denied"],
  ["ios", 1, "granted"],
  ["android", 0, "undetermined"],
  ["android", 1, "granted"],
])(
  "%s authorizationStatus %i is %s",
  async (platform, authorizationStatus, expectedStatus) => {
    const { notifications } = loadNotifications(platform, {
      getNotificationSettings: async () => ({ authorizationStatus }),
    });

    expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
  },
);

test.each([
  ["android", "&lt;b&gt;Fish&lt;/b&gt; &amp;<br>chips"],
  ["ios", "<b>Fish</b> &\nchips"],
])("markup in a body stays text on %s", async (platform, expectedBody) => {
  const { notifications, nativeModule } = loadNotifications(platform);

  await notifications.display(
    buildNotification({ body: "<b>Fish</b> &\nchips" }),
  );

  expect(nativeModule.displayNotification.mock.lastCall[0].body).toBe(
    expectedBody,
  );
});

test("displays on the channel that was created for the kind", async () => {
  const { notifications, nativeModule } = loadNotifications("android");

  await notifications.createChannels([
    { kind: "alert", name: "Unhappy guests", isUrgent: true },
  ]);
  await notifications.display(buildNotification({ kind: "alert" }));

  expect(nativeModule.createChannels.mock.lastCall[0]).toMatchObject([
    { id: "alert", importance: 4 },
  ]);
  expect(
    nativeModule.displayNotification.mock.lastCall[0].android.channelId,
  ).toBe("alert");
});

test("schedules only future reminders, with an inexact alarm", async () => {
  const { notifications, nativeModule } = loadNotifications("android");

  await notifications.replaceReminders([
    buildNotification({ id: "past", remindAt: "2020-01-01T00:00:00Z" }),
    buildNotification({ id: "future", remindAt: "2100-01-01T00:00:00Z" }),
  ]);

  expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: "future" }, { timestamp: 4102444800000, alarmManager: { type: 1 } }],
  ]);
});

test("reports the notification that launched the app", async () => {
  const { notifications, nativeModule } = loadNotifications("android");
  await notifications.display(buildNotification());
  const [notification] = nativeModule.displayNotification.mock.lastCall;
  nativeModule.getInitialNotification = async () => ({ notification });

  const pressedNotification = await new Promise(
    notifications.subscribeToPresses,
  );

  expect(pressedNotification).toEqual(buildNotification());
});
