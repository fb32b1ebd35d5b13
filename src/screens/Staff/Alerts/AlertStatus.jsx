import { StyleSheet } from "react-native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import Row from "@components/Row";
import { useCurrentHostel, useMe } from "@hooks/useAccount";
import ScoreBadge from "@screens/common/Feedback/ScoreBadge";
import { describeDeparture, getAlertStatusText } from "./alertStatusText";

const AlertStatus = ({ alert }) => {
  const userId = useMe().user.id;
  const { timezone } = useCurrentHostel();
  const statusText = getAlertStatusText(alert, { userId, timezone });

  if (alert.followUpScore) {
    return (
      <Row
        gap="sm"
        accessible
        role="img"
        aria-label={statusText}
        style={styles.scores}
      >
        <ScoreBadge score={alert.score} />
        <Icon icon={ArrowRight} size={16} color="textSecondary" />
        <ScoreBadge score={alert.followUpScore} />
      </Row>
    );
  }
  if (alert.status === "claimed") {
    return (
      <>
        <AppText variant="small" weight="medium">
          {statusText}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {describeDeparture(alert.departure, timezone)}
        </AppText>
      </>
    );
  }
  return (
    <AppText variant="small" color="textSecondary">
      {statusText}
    </AppText>
  );
};

const styles = StyleSheet.create({
  scores: { flexWrap: "wrap" },
});

export default AlertStatus;
