import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Frown from "lucide-react-native/icons/frown";
import { spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import Icon from "@components/Icon";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import { useCurrentHostel, useMe } from "@hooks/useAccount";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import { getAlertStatusText } from "./alertStatusText";
import ClaimAlertButton from "./ClaimAlertButton";

const PRESENTATIONS = {
  open: { icon: Frown, color: "error", tone: "error" },
  claimed: { icon: Frown, color: "warning", tone: "warning" },
  resolved: { icon: CircleCheck, color: "textSecondary" },
};

/** @param {{ alert: import("@api/generated/schema").Alert }} props */
const AlertCard = ({ alert }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useMe().user.id;
  const { timezone } = useCurrentHostel();
  const nowMs = useCurrentTime();
  const { icon, color, tone } = PRESENTATIONS[alert.status];

  const openGuest = () =>
    navigation.navigate(routeNames.guestDetail, { stayId: alert.stayId });

  const actionButton =
    alert.status === "open" ? (
      <ClaimAlertButton alertId={alert.id} isSmall onClaimed={openGuest} />
    ) : (
      <Button
        title={t("alerts.openGuest")}
        variant="secondary"
        isSmall
        onPress={openGuest}
      />
    );

  return (
    <Card tone={tone} style={styles.card}>
      <Touchable onPress={openGuest} style={styles.summary}>
        <Row gap="sm" justify="space-between" style={styles.header}>
          <Row gap="sm" style={styles.shrinking}>
            <Icon icon={icon} size={18} color={color} />
            <AppText
              variant="small"
              weight="medium"
              color={color}
              style={styles.shrinking}
            >
              {t(alert.isRepeat ? "alerts.repeatHeadline" : "alerts.headline", {
                score: alert.score,
              })}
            </AppText>
          </Row>
          <AppText variant="small" color="textSecondary">
            {formatTimeAgo(alert.createdAt, nowMs)}
          </AppText>
        </Row>
        <Column>
          <AppText variant="heading" numberOfLines={2}>
            {joinDetails([
              alert.guestName ?? t("common.deletedUser"),
              alert.room,
            ])}
          </AppText>
          {Boolean(alert.comment) && (
            <AppText numberOfLines={3}>
              {t("feedback.quote", { text: alert.comment })}
            </AppText>
          )}
        </Column>
      </Touchable>
      <ActionRow action={actionButton}>
        <AppText variant="small" color="textSecondary">
          {getAlertStatusText(alert, { userId, timezone })}
        </AppText>
      </ActionRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  summary: { gap: spacing.sm },
  header: { flexWrap: "wrap", rowGap: 0 },
  shrinking: { flexShrink: 1 },
});

export default AlertCard;
