import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { radii, spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import Card from "@components/Card";
import Column from "@components/Column";
import CountBadge from "@components/CountBadge";
import IconTile from "@components/IconTile";
import Row from "@components/Row";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { createThemedStyles } from "@hooks/useTheme";
import MessagePreviewText from "@screens/common/Inbox/MessagePreviewText";
import { REQUEST_CATEGORY_ICONS } from "@screens/common/Inbox/requestCategories";
import { formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import { REQUEST_STATUS_TONES } from "./requestTones";

/** @param {{ request: import("@api/generated/schema").GuestRequest, nowMs: number }} props */
const GuestRequestCard = ({ request, nowMs }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { id, category, text, status, createdAt, lastMessage, unreadCount } =
    request;
  const showsLastMessage =
    lastMessage && (status !== "resolved" || unreadCount > 0);

  return (
    <Card
      onPress={() =>
        navigation.navigate(routeNames.requestDetail, { requestId: id })
      }
    >
      <Row style={styles.summary}>
        {!isNarrowLayout && (
          <IconTile icon={REQUEST_CATEGORY_ICONS[category]} />
        )}
        <ActionRow
          style={styles.description}
          action={
            <Badge
              tone={REQUEST_STATUS_TONES[status]}
              label={t(`request.status.${status}`)}
            />
          }
        >
          <AppText weight="medium" numberOfLines={2}>
            {text}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails([
              t(`request.categories.${category}`),
              formatTimeAgo(createdAt, nowMs),
            ])}
          </AppText>
        </ActionRow>
      </Row>
      {showsLastMessage && (
        <Row gap="sm" style={styles.lastMessage}>
          <Avatar name={lastMessage.authorName} size={28} />
          <Column isFlexible>
            <MessagePreviewText
              message={lastMessage}
              weight={unreadCount > 0 ? "medium" : "regular"}
            />
          </Column>
          <CountBadge count={unreadCount} />
        </Row>
      )}
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  summary: { alignItems: "flex-start" },
  description: { flex: 1, alignItems: "flex-start", gap: spacing.sm },
  lastMessage: {
    padding: 10,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));

export default GuestRequestCard;
