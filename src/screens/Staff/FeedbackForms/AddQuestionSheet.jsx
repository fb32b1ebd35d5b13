import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import Sheet from "@components/sheets/Sheet";
import { listStandardQuestions } from "@screens/common/Feedback/standardQuestions";

/** Calls `onAdd({ type, label })`. It suggests the standard questions whose label is not in `usedLabels`. */
const AddQuestionSheet = ({ sheet, usedLabels, onAdd }) => {
  const { t } = useTranslation();
  const suggestions = listStandardQuestions().filter(
    ({ label }) => !usedLabels.includes(label),
  );

  function addQuestion(question) {
    sheet.close();
    onAdd(question);
  }

  return (
    <Sheet sheet={sheet} title={t("feedbackForms.addQuestion")}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Star} tone="warning" />}
          title={t("feedbackForms.questionTypes.rating")}
          subtitle={t("feedbackForms.questionTypeDescriptions.rating")}
          onPress={() => addQuestion({ type: "rating", label: "" })}
        />
        <ListRow
          leading={<IconTile icon={TextAlignStart} />}
          title={t("feedbackForms.questionTypes.text")}
          subtitle={t("feedbackForms.questionTypeDescriptions.text")}
          onPress={() => addQuestion({ type: "text", label: "" })}
        />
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
                onPress={() => addQuestion(question)}
                style={styles.suggestion}
              />
            ))}
          </View>
        </Column>
      )}
    </Sheet>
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

export default AddQuestionSheet;
