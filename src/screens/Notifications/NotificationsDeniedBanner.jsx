import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import BellOff from "lucide-react-native/icons/bell-off";
import Notice from "@components/Notice";
import TextButton from "@components/TextButton";
import { useMode } from "@hooks/useAccount";
import { useDevice } from "@hooks/useDevice";
import { requestNotificationPermission } from "@redux/notificationSync";
import { selectPermissionStatus } from "@redux/slices/notificationsSlice";

/** Links to the system settings once permission is denied, and to the system's prompt before that. */
const NotificationsDeniedBanner = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifications } = useDevice();
  const mode = useMode();
  const permissionStatus = useSelector(selectPermissionStatus);

  const actionsByStatus = {
    denied: {
      title: t("common.settings"),
      onPress: notifications.openSettings,
    },
    undetermined: {
      title: t("notificationPermission.turnOn"),
      onPress: () => dispatch(requestNotificationPermission()),
    },
  };
  const action = actionsByStatus[permissionStatus];
  if (!action) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t(`notificationPermission.${mode}.banner`)}
      action={<TextButton color="warning" {...action} />}
    />
  );
};

export default NotificationsDeniedBanner;
