import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import ChoiceField from "@components/form/ChoiceField";
import StepperField from "@components/form/StepperField";
import TextField from "@components/form/TextField";
import RowGroup from "@components/RowGroup";
import { isStandardLabel } from "@screens/common/Feedback/standardQuestions";
import { getIndexAtPosition, getPositionAtIndex } from "./questionList";
import { QUESTION_TYPE_PRESENTATIONS, QUESTION_TYPES } from "./questionTypes";

const MAX_LABEL_LENGTH = 120;

/** The fields of one question. `otherLabels` are those of the form's other questions, in order. */
const QuestionFields = ({ otherLabels }) => {
  const { t } = useTranslation();
  const { label, type, position, isNew } = useWatch();
  const previousLabel =
    otherLabels[getIndexAtPosition(position) - 1] ?? t("feedback.overall");

  return (
    <>
      <TextField
        name="label"
        label={t("feedbackForms.question")}
        placeholder={t(`feedbackForms.placeholders.${type}`)}
        description={t(
          isStandardLabel(label.trim())
            ? "feedbackForms.translated"
            : "feedbackForms.notTranslated",
        )}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={isNew}
        showsCounter
        isRequired
        isWrapping
      />
      <ChoiceField
        name="type"
        label={t("feedbackForms.questionType")}
        options={QUESTION_TYPES.map((value) => ({
          value,
          label: t(`feedbackForms.questionTypes.${value}`),
          icon: QUESTION_TYPE_PRESENTATIONS[value].icon,
        }))}
        isSegmented
      />
      {otherLabels.length > 0 && (
        <RowGroup>
          <StepperField
            name="position"
            label={t("feedbackForms.position")}
            description={t("feedbackForms.after", { label: previousLabel })}
            min={getPositionAtIndex(0)}
            max={getPositionAtIndex(otherLabels.length)}
          />
        </RowGroup>
      )}
    </>
  );
};

export default QuestionFields;
