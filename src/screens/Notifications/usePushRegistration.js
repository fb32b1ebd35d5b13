import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { v4 as generateUuid } from "uuid";
import { useUpdateMeMutation } from "@api";
import { useMe } from "@hooks/useAccount";
import { useDevice } from "@hooks/useDevice";
import { useIsOffline } from "@hooks/useIsOffline";
import {
  permissionStatusChanged,
  selectPermissionStatus,
} from "@redux/slices/notificationsSlice";
import { NOTIFICATION_KINDS } from "./notificationKinds";

const RETRY_DELAY_MS = 10_000;

/** Keeps the channels and the permission status current. The session has a push token exactly while permission is granted. */
export function usePushRegistration() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifications } = useDevice();
  const user = useMe()?.user;
  const isOffline = useIsOffline();
  const permissionStatus = useSelector(selectPermissionStatus);
  const [updateMe, { error }] = useUpdateMeMutation();
  const [retryCount, setRetryCount] = useState(0);

  const isGranted = permissionStatus === "granted";
  const isTokenOutdated =
    Boolean(user && permissionStatus) && isGranted !== Boolean(user.pushToken);

  useEffect(() => {
    notifications.createChannels(
      Object.entries(NOTIFICATION_KINDS).map(([kind, { isUrgent }]) => ({
        kind,
        isUrgent,
        name: t(`notificationKinds.${kind}.title`),
      })),
    );
  }, [notifications, t]);

  useEffect(() => {
    async function readPermissionStatus() {
      dispatch(
        permissionStatusChanged(await notifications.getPermissionStatus()),
      );
    }

    readPermissionStatus();
    // The user can change the permission in the system settings.
    const subscription = AppState.addEventListener(
      "change",
      (appState) => appState === "active" && readPermissionStatus(),
    );
    return () => subscription.remove();
  }, [dispatch, notifications]);

  useEffect(() => {
    if (isTokenOutdated && !isOffline) {
      updateMe({ body: { pushToken: isGranted ? generateUuid() : null } });
    }
  }, [isGranted, isOffline, isTokenOutdated, retryCount, updateMe]);

  useEffect(() => {
    if (!error) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setRetryCount((count) => count + 1),
      RETRY_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [error]);
}
