import { useTranslation } from "react-i18next";
import { shadows } from "@assets/scales";
import Card from "@components/Card";
import Touchable from "@components/Touchable";
import { createThemedStyles } from "@hooks/useTheme";
import QuestionSummary from "./QuestionSummary";
import { QUESTION_TYPE_PRESENTATIONS } from "./questionTypes";

/** A screen reader moves the question with the card's actions. `onMove` receives the new index. */
const QuestionCard = ({
  question,
  index,
  isLast,
  errorMessage,
  dragHandle,
  isDragged,
  onPress,
  onMove,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const moveActions = [
    index > 0 && { name: "moveUp", label: t("feedbackForms.moveUp") },
    !isLast && { name: "moveDown", label: t("feedbackForms.moveDown") },
  ].filter(Boolean);

  return (
    <Card style={[styles.card, isDragged && styles.dragged]}>
      <Touchable
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)
        }
        onPress={onPress}
        style={styles.summary}
      >
        <QuestionSummary
          {...QUESTION_TYPE_PRESENTATIONS[question.type]}
          label={question.label}
          detail={t(`feedbackForms.questionTypes.${question.type}`)}
          errorMessage={errorMessage}
        />
      </Touchable>
      {dragHandle}
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", gap: 0, padding: 0 },
  dragged: {
    borderColor: colors.info,
    boxShadow: shadows.raised,
    transform: [{ scale: 1.02 }],
  },
  summary: { flex: 1 },
}));

export default QuestionCard;
