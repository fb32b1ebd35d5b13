import { AppState } from "react-native";
import { api } from "@api";
import {
  notificationsReceived,
  permissionStatusChanged,
  selectPermissionStatus,
} from "./slices/notificationsSlice";
import { selectToken } from "./slices/sessionSlice";

// After a long time offline, the older ones are only in the in-app list.
const MAX_DISPLAYED_AT_ONCE = 10;

export const selectIsDeliveryEnabled = (state) =>
  Boolean(selectToken(state)) && selectPermissionStatus(state) === "granted";

/** Displays pushed or missed `notifications`, oldest first, and acknowledges them. One that arrives both ways shows once. */
export function receiveNotifications(notifications) {
  return async (dispatch, getState, { device }) => {
    if (notifications.length === 0) {
      return;
    }
    const { receivedIds, openThreadId } = getState().notifications;
    const ids = notifications.map(({ id }) => id);
    dispatch(notificationsReceived(ids));

    const isThreadVisible =
      Boolean(openThreadId) && AppState.currentState !== "background";
    const newNotifications = notifications
      .filter(({ id }) => !receivedIds.includes(id))
      .filter(
        ({ target }) => !isThreadVisible || target.threadId !== openThreadId,
      );
    for (const notification of newNotifications.slice(-MAX_DISPLAYED_AT_ONCE)) {
      await device.notifications.display(notification);
    }

    await dispatch(
      api.endpoints.acknowledgeNotifications.initiate(
        { body: { ids } },
        { track: false },
      ),
    );
  };
}

export function requestNotificationPermission() {
  return async (dispatch, getState, { device }) => {
    dispatch(
      permissionStatusChanged(await device.notifications.requestPermission()),
    );
  };
}

/** Displays missed notifications and refreshes the reminders. */
function syncNotifications() {
  return async (dispatch, getState, { device }) => {
    if (!selectIsDeliveryEnabled(getState())) {
      return;
    }
    const fetchList = (endpoint) =>
      dispatch(
        endpoint.initiate(undefined, { subscribe: false, forceRefetch: true }),
      ).unwrap();

    const missedNotifications = await fetchList(
      api.endpoints.listMissedNotifications,
    );
    await dispatch(receiveNotifications(missedNotifications.items));

    const reminders = await fetchList(api.endpoints.listReminders);
    await device.notifications.replaceReminders(reminders.items);
  };
}

function waitForRehydration(persistor) {
  return new Promise((resolve) => {
    const resolveIfRehydrated = () =>
      persistor.getState().bootstrapped && resolve();
    persistor.subscribe(resolveIfRehydrated);
    resolveIfRehydrated();
  });
}

/** The background fetch task, which needs no mounted screen. It flushes the state, because the system may end the process once it resolves. */
export async function syncNotificationsHeadless({ store, persistor }) {
  await waitForRehydration(persistor);
  await store.dispatch(syncNotifications()).finally(persistor.flush);
}
