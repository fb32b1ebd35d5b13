import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import { useMe } from "@hooks/useAccount";
import { createThemedStyles } from "@hooks/useTheme";
import { notificationPressed } from "@redux/slices/notificationsSlice";
import { formatTimeAgo } from "@utils/dates";
import { joinDetails } from "@utils/text";
import { NOTIFICATION_KINDS } from "./notificationKinds";

/** @param {{ notification: import("@api/generated/schema").Notification, nowMs: number }} props */
const NotificationRow = ({ notification, nowMs }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { memberships } = useMe();
  const { title, body, kind, readAt, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_KINDS[kind];
  const membership = memberships.find(
    ({ hostelId }) => hostelId === notification.hostelId,
  );
  const details = joinDetails([
    formatTimeAgo(createdAt, nowMs),
    memberships.length > 1 && membership?.hostel.name,
  ]);

  return (
    <Touchable
      aria-label={joinDetails([
        !readAt && t("notificationList.unread"),
        title,
        body,
        details,
      ])}
      onPress={() => dispatch(notificationPressed(notification))}
    >
      <Row style={styles.row}>
        <IconTile icon={icon} tone={readAt ? "neutral" : tone} isRound />
        <Column isFlexible style={styles.texts}>
          <AppText weight={readAt ? "medium" : "bold"} numberOfLines={2}>
            {title}
          </AppText>
          <AppText color={readAt ? "textSecondary" : "text"} numberOfLines={3}>
            {body}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        </Column>
        <View style={[styles.dot, !readAt && styles.unreadDot]} />
      </Row>
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  texts: { gap: 2 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.info },
}));

export default NotificationRow;
