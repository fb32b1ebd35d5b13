import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Frown from "lucide-react-native/icons/frown";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import Icon from "@components/Icon";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { MIN_GOOD_SCORE } from "@screens/common/Feedback/scorePresentation";
import { formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import AlertCardFooter from "./AlertCardFooter";

const PRESENTATIONS = {
  open: { icon: Frown, color: "error", tone: "error" },
  claimed: { icon: Frown, color: "warning", tone: "warning" },
  resolved: { icon: CircleCheck, color: "textSecondary" },
};

function getPresentation({ status, isRepeat, followUpScore }) {
  if (followUpScore >= MIN_GOOD_SCORE) {
    return {
      icon: CircleCheck,
      color: "success",
      headlineKey: "insights.recovered",
    };
  }
  return {
    ...PRESENTATIONS[status],
    headlineKey: isRepeat ? "alerts.repeatHeadline" : "alerts.headline",
  };
}

/** @param {{ alert: import("@api/generated/schema").Alert }} props */
const AlertCard = ({ alert }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const { icon, color, tone, headlineKey } = getPresentation(alert);

  const openGuest = () =>
    navigation.navigate(routeNames.guestDetail, { stayId: alert.stayId });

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
              {t(headlineKey, { score: alert.score })}
            </AppText>
          </Row>
          <AppText variant="small" color="textSecondary">
            {formatTimeAgo(alert.createdAt, nowMs)}
          </AppText>
        </Row>
        <Column>
          <AppText variant="heading">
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
      <AlertCardFooter alert={alert} onOpenGuest={openGuest} />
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
