export const SHOW_BANNERS = {
  deviceSettings: { showsNotificationBanners: "true" },
};

export const PERMISSION_UNDETERMINED = {
  deviceSettings: { isNotificationPermissionUndetermined: "true" },
};

export const PERMISSION_DENIED = {
  deviceSettings: { isNotificationPermissionDenied: "true" },
};

export function getSystemBanner(page, title) {
  return page.getByRole("button", { name: `System notification: ${title}` });
}

function listStoredTitles(page, key) {
  return page.evaluate(
    (storageKey) =>
      JSON.parse(sessionStorage.getItem(storageKey) ?? "[]").map(
        ({ title }) => title,
      ),
    key,
  );
}

/** Includes notifications from before a `page.reload()`. */
export const listDisplayedTitles = (page) =>
  listStoredTitles(page, "displayedNotifications");

export const listScheduledTitles = (page) =>
  listStoredTitles(page, "scheduledNotifications");

/** Restarts the app as if its first displayed notification had been pressed. */
export async function launchFromNotification(page) {
  await page.evaluate(() => {
    const [notification] = JSON.parse(
      sessionStorage.getItem("displayedNotifications"),
    );
    sessionStorage.setItem("initialNotification", JSON.stringify(notification));
  });
  await page.reload();
}

/** Restarts the app as if its first reminder for `targetType` had been pressed. */
export async function launchFromReminder(page, targetType) {
  const reminderHandle = await page.waitForFunction(
    (type) =>
      JSON.parse(sessionStorage.getItem("scheduledNotifications"))?.find(
        ({ target }) => target.type === type,
      ),
    targetType,
  );
  await reminderHandle.evaluate((reminder) =>
    sessionStorage.setItem("initialNotification", JSON.stringify(reminder)),
  );
  await page.reload();
}
