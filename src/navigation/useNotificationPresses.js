import { useEffect, useEffectEvent } from "react";
import { useSelector, useStore } from "react-redux";
import { StackActions, useNavigation } from "@react-navigation/native";
import isEqual from "lodash/isEqual";
import { useMarkNotificationsReadMutation } from "@api";
import { useMe } from "@hooks/useAccount";
import { useDevice } from "@hooks/useDevice";
import {
  notificationOpened,
  notificationPressed,
} from "@redux/slices/notificationsSlice";
import routeNames from "@utils/routeNames";
import { showErrorToast } from "@utils/toasts";
import { findDestination } from "./notificationTargets";
import { selectNavigationKey } from "./routeAccess";
import { useAvailableRoutes } from "./routes";

function openRoute(navigation, { name, tab }, params) {
  if (tab) {
    navigation.dispatch(
      StackActions.popTo(routeNames.tabs, { screen: name, params }),
    );
    return;
  }
  const currentRoute = navigation.getCurrentRoute();
  if (currentRoute.name !== name || !isEqual(currentRoute.params, params)) {
    navigation.dispatch(StackActions.push(name, params));
  }
}

/** Opens the screen of a notification that was pressed in the system or in the in-app list. */
export function useNotificationPresses() {
  const store = useStore();
  const navigation = useNavigation();
  const { notifications } = useDevice();
  const availableRoutes = useAvailableRoutes();
  const navigationKey = useSelector(selectNavigationKey);
  const pressedNotification = useSelector(
    (state) => state.notifications.pressedNotification,
  );
  const isAccountLoaded = Boolean(useMe());
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  const openNotification = useEffectEvent((notification) => {
    const destination = findDestination(store.getState(), notification);
    if (destination && !destination.isSelected) {
      // The switch resets navigation and changes navigationKey, which runs this function again.
      store.dispatch(destination.selectAction);
      return;
    }

    store.dispatch(notificationOpened());
    const route = availableRoutes.find(
      ({ name }) => name === destination?.name,
    );
    if (route) {
      openRoute(navigation, route, destination.params);
    } else {
      showErrorToast({ code: "NOTIFICATION_TARGET_UNAVAILABLE" });
    }

    // The server does not store reminders.
    if (!notification.remindAt && !notification.readAt) {
      markNotificationsRead({ body: { ids: [notification.id] } });
    }
  });

  useEffect(
    () =>
      notifications.subscribeToPresses((notification) =>
        store.dispatch(notificationPressed(notification)),
      ),
    [notifications, store],
  );

  useEffect(() => {
    if (pressedNotification && isAccountLoaded) {
      openNotification(pressedNotification);
    }
  }, [isAccountLoaded, navigationKey, pressedNotification]);
}
