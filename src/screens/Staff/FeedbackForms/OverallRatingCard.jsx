import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Lock from "lucide-react-native/icons/lock";
import Smile from "lucide-react-native/icons/smile";
import { spacing } from "@assets/scales";
import Card from "@components/Card";
import Icon from "@components/Icon";
import QuestionSummary from "./QuestionSummary";

const OverallRatingCard = () => {
  const { t } = useTranslation();

  return (
    <Card tone="neutral" accessible style={styles.card}>
      <QuestionSummary
        icon={Smile}
        tone="accent"
        label={t("feedback.overall")}
        detail={t("feedbackForms.overallDescription")}
        trailing={<Icon icon={Lock} size={18} color="textSecondary" />}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: spacing.md },
});

export default OverallRatingCard;
