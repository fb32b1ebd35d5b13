import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import Column from "@components/Column";
import Sheet from "@components/sheets/Sheet";
import TextButton from "@components/TextButton";
import QuestionFields from "./QuestionFields";
import {
  getIndexAtPosition,
  hasLabel,
  removeQuestion,
  upsertQuestion,
} from "./questionList";
import QuestionPicker from "./QuestionPicker";

/**
 * Adds, edits or removes one of `questions`, and calls `onChange` with the new list.
 * `form` holds `{ id, type, label, position, isNew }`. While `type` is null, the sheet asks for it.
 */
const QuestionSheet = ({ sheet, form, questions, onChange }) => {
  const { t } = useTranslation();
  const { id, type, isNew } = useWatch({ control: form.control });
  const otherQuestions = removeQuestion(questions, id);
  const otherLabels = otherQuestions.map(({ label }) => label);

  function applyAndClose(values) {
    if (hasLabel(values)) {
      onChange(
        upsertQuestion(questions, {
          question: { id, type: values.type, label: values.label.trim() },
          index: getIndexAtPosition(values.position),
        }),
      );
    }
    sheet.close();
  }

  function removeAndClose() {
    onChange(otherQuestions);
    sheet.close();
  }

  return (
    <Sheet
      // Dismissing the sheet applies the edits too, so a tap beside it loses no text.
      sheet={{ ...sheet, close: () => applyAndClose(form.getValues()) }}
      title={t(
        isNew ? "feedbackForms.addQuestion" : "feedbackForms.editQuestion",
      )}
    >
      {type ? (
        <FormProvider {...form}>
          <QuestionFields otherLabels={otherLabels} />
          <Column gap="xs">
            <Button
              title={t("common.done")}
              onPress={form.handleSubmit(applyAndClose)}
            />
            {!isNew && (
              <TextButton
                title={t("feedbackForms.removeQuestion")}
                color="error"
                onPress={removeAndClose}
              />
            )}
          </Column>
        </FormProvider>
      ) : (
        <QuestionPicker
          usedLabels={otherLabels}
          onSelectType={(selectedType) => form.setValue("type", selectedType)}
          onSelectSuggestion={(suggestion) =>
            applyAndClose({ ...form.getValues(), ...suggestion })
          }
        />
      )}
    </Sheet>
  );
};

export default QuestionSheet;
