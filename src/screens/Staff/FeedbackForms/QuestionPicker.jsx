import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Plus from "lucide-react-native/icons/plus";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import { listStandardQuestions } from "@screens/common/Feedback/standardQuestions";
import { QUESTION_TYPE_PRESENTATIONS, QUESTION_TYPES } from "./questionTypes";

/** Offers each question type, and suggests the standard questions whose label is not in `usedLabels`. */
const QuestionPicker = ({ usedLabels, onSelectType, onSelectSuggestion }) => {
  const { t } = useTranslation();
  const suggestions = listStandardQuestions().filter(
    ({ label }) => !usedLabels.includes(label),
  );

  return (
    <>
      <RowGroup>
        {QUESTION_TYPES.map((type) => (
          <ListRow
            key={type}
            leading={<IconTile {...QUESTION_TYPE_PRESENTATIONS[type]} />}
            title={t(`feedbackForms.questionTypes.${type}`)}
            subtitle={t(`feedbackForms.questionTypeDescriptions.${type}`)}
            onPress={() => onSelectType(type)}
          />
        ))}
      </RowGroup>
      {suggestions.length > 0 && (
        <Column gap="xs">
          <AppText variant="small" color="textSecondary">
            {t("feedbackForms.suggestions")}
          </AppText>
          <View style={styles.suggestions}>
            {suggestions.map((question) => (
              <Button
                key={question.label}
                title={question.label}
                icon={Plus}
                variant="secondary"
                isSmall
                onPress={() => onSelectSuggestion(question)}
                style={styles.suggestion}
              />
            ))}
          </View>
        </Column>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  suggestion: { maxWidth: "100%" },
});

export default QuestionPicker;
