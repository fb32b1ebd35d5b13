import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Row from "@components/Row";
import { useCurrentHostel } from "@hooks/useAccount";
import { formatLocalTime } from "@utils/dates";
import { getFirstName } from "@utils/text";

const MessageByline = ({
  message: { authorName, isFromStaff, createdAt },
  isCommunity,
}) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();
  const isFromReception = isFromStaff && !isCommunity;

  return (
    <Row gap="xs" style={styles.byline}>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.name}
      >
        {isFromReception
          ? t("chat.receptionAuthor", { name: getFirstName(authorName) })
          : authorName}
      </AppText>
      {isFromStaff && isCommunity && (
        <Badge tone="info" label={t("roles.staff")} style={styles.badge} />
      )}
      <AppText variant="caption" color="textSecondary" style={styles.time}>
        · {formatLocalTime(createdAt, timezone)}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  byline: { maxWidth: "100%", paddingLeft: spacing.xs },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 1 },
});

export default MessageByline;
