import { Linking, Platform } from "react-native";
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from "@notifee/react-native";
import escapeHtml from "lodash/escape";
import colors from "@assets/colors";

let pressListener = null;
let undeliveredPress = null;
let lastPressedJson = null;

const isGranted = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** notifee parses text as HTML on Android. */
function formatText(text) {
  return Platform.OS === "android"
    ? escapeHtml(text).replace(/\n/g, "<br>")
    : text;
}

function convertToNotifeeNotification(notification) {
  const body = formatText(notification.body);

  return {
    // A thread's newest message replaces its earlier one.
    id: notification.target.threadId ?? notification.id,
    title: formatText(notification.title),
    body,
    data: { json: JSON.stringify(notification) },
    android: {
      channelId: notification.kind,
      smallIcon: "ic_notification",
      color: colors.light.info,
      showTimestamp: true,
      pressAction: { id: "default" },
      // notifee rejects this style with empty text.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: "default" },
  };
}

function deliverPress({ data: { json } }) {
  // A cold start reports the same press as an event and as the initial notification.
  if (json === lastPressedJson) {
    return;
  }
  lastPressedJson = json;

  if (pressListener) {
    pressListener(JSON.parse(json));
  } else {
    undeliveredPress = JSON.parse(json);
  }
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    deliverPress(detail.notification);
  }
}

export function registerNotificationEventHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export const notifications = {
  /** @returns {Promise<"granted" | "denied" | "undetermined">} Android cannot tell the last two apart, and gives "undetermined". */
  async getPermissionStatus() {
    const settings = await notifee.getNotificationSettings();
    if (isGranted(settings)) {
      return "granted";
    }
    const isDenied =
      Platform.OS === "ios" &&
      settings.authorizationStatus === AuthorizationStatus.DENIED;
    return isDenied ? "denied" : "undetermined";
  },

  async requestPermission() {
    return isGranted(await notifee.requestPermission()) ? "granted" : "denied";
  },

  openSettings: () =>
    Platform.OS === "android"
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  /** Creates or renames Android's channels. Each is `{ kind, name, isUrgent }`. */
  createChannels: (channels) =>
    notifee.createChannels(
      channels.map(({ kind, name, isUrgent }) => ({
        id: kind,
        name,
        sound: "default",
        importance: isUrgent
          ? AndroidImportance.HIGH
          : AndroidImportance.DEFAULT,
      })),
    ),

  display: (notification) =>
    notifee.displayNotification(convertToNotifeeNotification(notification)),

  async replaceReminders(reminders) {
    await notifee.cancelTriggerNotifications();

    // notifee rejects a time that has passed on the phone's clock.
    const futureReminders = reminders.filter(
      ({ remindAt }) => Date.parse(remindAt) > Date.now(),
    );
    await Promise.all(
      futureReminders.map((reminder) =>
        notifee.createTriggerNotification(
          convertToNotifeeNotification(reminder),
          {
            type: TriggerType.TIMESTAMP,
            timestamp: Date.parse(reminder.remindAt),
            // Fires in Doze mode and needs no exact-alarm permission.
            alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
          },
        ),
      ),
    );
  },

  cancelThread: (threadId) => notifee.cancelDisplayedNotification(threadId),

  /** Removes displayed and scheduled notifications. */
  cancelAll: () => notifee.cancelAllNotifications(),

  /** Calls `listener(notification)` for the press that launched the app, if any, and for each later press. */
  subscribeToPresses(listener) {
    pressListener = listener;
    if (undeliveredPress) {
      listener(undeliveredPress);
      undeliveredPress = null;
    }
    notifee
      .getInitialNotification()
      .then((initial) => initial && deliverPress(initial.notification));

    return () => {
      pressListener = null;
    };
  },
};
