import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useListMissedNotificationsQuery, useListRemindersQuery } from "@api";
import { useDevice } from "@hooks/useDevice";
import { useSocketEvent } from "@hooks/useSocketEvent";
import {
  receiveNotifications,
  selectIsDeliveryEnabled,
} from "@redux/notificationSync";
import { selectToken } from "@redux/slices/sessionSlice";

/** Keeps the phone's displayed and scheduled notifications in step with the server. */
export function useNotificationDelivery() {
  const dispatch = useDispatch();
  const device = useDevice();
  const isSignedIn = Boolean(useSelector(selectToken));
  const openThreadId = useSelector((state) => state.notifications.openThreadId);
  const isEnabled = useSelector(selectIsDeliveryEnabled);

  // Both refetch on every connect and on every return to the foreground.
  const missedNotifications = useListMissedNotificationsQuery(undefined, {
    skip: !isEnabled,
  }).currentData?.items;
  const reminders = useListRemindersQuery(undefined, { skip: !isEnabled })
    .currentData?.items;

  useSocketEvent("notification:new", (notification) =>
    dispatch(receiveNotifications([notification])),
  );

  useEffect(() => {
    if (missedNotifications) {
      dispatch(receiveNotifications(missedNotifications));
    }
  }, [dispatch, missedNotifications]);

  useEffect(() => {
    if (reminders) {
      device.notifications.replaceReminders(reminders);
    }
  }, [device, reminders]);

  useEffect(() => {
    if (openThreadId) {
      device.notifications.cancelThread(openThreadId);
    }
  }, [device, openThreadId]);

  useEffect(() => {
    if (!isSignedIn) {
      device.notifications.cancelAll();
    }
  }, [device, isSignedIn]);
}
