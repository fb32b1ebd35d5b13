import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo from "lucide-react-native/icons/undo-2";
import { sizes } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Icon from "@components/Icon";
import Row from "@components/Row";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { getFirstName } from "@utils/text";

const PRESENTATIONS = {
  confirmed: { icon: CircleCheck, color: "success" },
  rejected: { icon: Undo, color: "warning" },
};

/**
 * The footer of a reviewed check-in. The outcome text takes the position of CheckInDecisionButtons and the
 * button sits above it, so no series of taps on one point can reach the next check-in's Confirm.
 */
const CheckInOutcome = ({ checkIn: { status, reviewerName }, nextCheckIn }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, color } = PRESENTATIONS[status];
  const outcomeText = reviewerName
    ? t(`checkInReview.outcome.${status}`, { name: getFirstName(reviewerName) })
    : t(`checkInStatus.${status}`);
  useAnnouncement(outcomeText);

  return (
    <>
      {nextCheckIn ? (
        <Button
          title={t("checkInReview.next", {
            name: getFirstName(nextCheckIn.fullName),
          })}
          onPress={() => navigation.setParams({ checkInId: nextCheckIn.id })}
        />
      ) : (
        <Button title={t("common.done")} onPress={navigation.goBack} />
      )}
      <Row gap="sm" justify="center" style={styles.outcome}>
        <Icon icon={icon} color={color} />
        <AppText weight="medium" color={color} style={styles.text}>
          {outcomeText}
        </AppText>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  outcome: { minHeight: sizes.button },
  text: { flexShrink: 1 },
});

export default CheckInOutcome;
