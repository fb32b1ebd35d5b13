import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as generateUuid } from "uuid";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Smile from "lucide-react-native/icons/smile";
import Button from "@components/Button";
import Column from "@components/Column";
import Icon from "@components/Icon";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import { useSheet } from "@hooks/useSheet";
import AddQuestionSheet from "./AddQuestionSheet";
import QuestionCard from "./QuestionCard";

const MAX_QUESTION_COUNT = 15;

const QuestionListField = () => {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ name: "questions" });
  const usedLabels = useWatch({ name: "questions" }).map(({ label }) => label);
  const addSheet = useSheet();

  return (
    <Column gap="md">
      <SectionHeader title={t("feedbackForms.questions")} />
      <RowGroup tone="neutral">
        <ListRow
          icon={Smile}
          title={t("feedback.overall")}
          subtitle={t("feedbackForms.overallDescription")}
          trailing={<Icon icon={Lock} size={18} color="textSecondary" />}
        />
      </RowGroup>
      {fields.map((field, index) => (
        <QuestionCard
          key={field.id}
          type={field.type}
          index={index}
          isLast={index === fields.length - 1}
          onMove={(newIndex) => move(index, newIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_QUESTION_COUNT ? (
        <Button
          title={t("feedbackForms.addQuestion")}
          icon={Plus}
          variant="accent"
          onPress={addSheet.open}
        />
      ) : (
        <Notice
          tone="neutral"
          message={t("feedbackForms.questionLimit", {
            maxQuestionCount: MAX_QUESTION_COUNT,
          })}
        />
      )}
      <AddQuestionSheet
        sheet={addSheet}
        usedLabels={usedLabels}
        onAdd={(question) =>
          append(
            { id: generateUuid(), ...question },
            { shouldFocus: !question.label },
          )
        }
      />
    </Column>
  );
};

export default QuestionListField;
