import { removeBanner, showBanner } from "./notificationBanner";

// setTimeout fires immediately when its delay exceeds a signed 32-bit integer.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

let pressListener = null;
let reminderTimers = [];

// The dev panel and the browser tests read and write the same keys.
const readSetting = (key) => JSON.parse(sessionStorage.getItem(key));
const writeSetting = (key, value) =>
  sessionStorage.setItem(key, JSON.stringify(value));

async function getPermissionStatus() {
  if (readSetting("isNotificationPermissionDenied")) {
    writeSetting("wasNotificationPermissionRequested", true);
    return "denied";
  }
  const startsUndetermined =
    !navigator.webdriver || readSetting("isNotificationPermissionUndetermined");
  return startsUndetermined &&
    !readSetting("wasNotificationPermissionRequested")
    ? "undetermined"
    : "granted";
}

async function display(notification) {
  writeSetting("displayedNotifications", [
    ...(readSetting("displayedNotifications") ?? []),
    notification,
  ]);
  showBanner(notification, () => pressListener?.(notification));
}

async function replaceReminders(reminders) {
  writeSetting("scheduledNotifications", reminders);
  reminderTimers.forEach((timer) => clearTimeout(timer));
  reminderTimers = reminders.map((reminder) =>
    setTimeout(
      () => display(reminder),
      Math.min(Date.parse(reminder.remindAt) - Date.now(), MAX_TIMEOUT_MS),
    ),
  );
}

export const notifications = {
  getPermissionStatus,
  display,
  replaceReminders,

  requestPermission() {
    writeSetting("wasNotificationPermissionRequested", true);
    return getPermissionStatus();
  },

  /** Acts as a user who allows notifications in the system settings and returns to the app. */
  async openSettings() {
    writeSetting("isNotificationPermissionDenied", false);
    document.dispatchEvent(new Event("visibilitychange"));
  },

  async createChannels() {},

  async cancelThread() {},

  async cancelAll() {
    removeBanner();
    writeSetting("displayedNotifications", []);
    await replaceReminders([]);
  },

  subscribeToPresses(listener) {
    pressListener = listener;
    const initialNotification = readSetting("initialNotification");
    if (initialNotification) {
      writeSetting("initialNotification", null);
      listener(initialNotification);
    }

    return () => {
      pressListener = null;
    };
  },
};
