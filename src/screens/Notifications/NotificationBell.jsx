import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useCountUnreadNotificationsQuery } from "@api";
import { radii } from "@assets/scales";
import IconButton from "@components/IconButton";
import { useMode } from "@hooks/useAccount";
import { createThemedStyles } from "@hooks/useTheme";
import routeNames from "@utils/routeNames";
import { useNotificationsQuery } from "./useNotificationsQuery";

const NotificationBell = ({ variant }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount =
    useCountUnreadNotificationsQuery().currentData?.unreadCount ?? 0;
  // Keeps a guest's list in the offline cache.
  useNotificationsQuery({ skip: useMode() === "staff" });
  const labelKey =
    unreadCount > 0 ? "notificationList.openUnread" : "notificationList.open";

  return (
    <IconButton
      icon={Bell}
      variant={variant}
      label={t(labelKey, { unreadCount })}
      onPress={() => navigation.navigate(routeNames.notificationList)}
    >
      {unreadCount > 0 && <View style={styles.unreadDot} />}
    </IconButton>
  );
};

const useStyles = createThemedStyles((colors) => ({
  unreadDot: {
    position: "absolute",
    top: 9,
    right: 10,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.countBadge,
  },
}));

export default NotificationBell;
