import { useNotificationDelivery } from "@screens/Notifications/useNotificationDelivery";
import { usePushRegistration } from "@screens/Notifications/usePushRegistration";
import { useNotificationPresses } from "./useNotificationPresses";
import { usePermissionPrompt } from "./usePermissionPrompt";

const NotificationHandler = () => {
  usePushRegistration();
  useNotificationDelivery();
  useNotificationPresses();
  usePermissionPrompt();

  return null;
};

export default NotificationHandler;
