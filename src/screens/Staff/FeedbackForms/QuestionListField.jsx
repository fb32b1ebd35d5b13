import { AccessibilityInfo } from "react-native";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as generateUuid } from "uuid";
import Plus from "lucide-react-native/icons/plus";
import Button from "@components/Button";
import Column from "@components/Column";
import Notice from "@components/Notice";
import ReorderableList from "@components/reorder/ReorderableList";
import SectionHeader from "@components/SectionHeader";
import { useSheet } from "@hooks/useSheet";
import OverallRatingCard from "./OverallRatingCard";
import QuestionCard from "./QuestionCard";
import { getPositionAtIndex, hasLabel, upsertQuestion } from "./questionList";
import QuestionSheet from "./QuestionSheet";

const MAX_QUESTION_COUNT = 15;

const QuestionListField = () => {
  const { t } = useTranslation();
  // `exact: false` also subscribes to the server's errors, which are named like `questions.0.label`.
  const { field, formState } = useController({
    name: "questions",
    exact: false,
  });
  const questionForm = useForm();
  const sheet = useSheet();
  const questions = field.value.filter(hasLabel);
  const questionErrors = formState.errors.questions;

  function openQuestion(question, index) {
    questionForm.reset({
      ...question,
      position: getPositionAtIndex(index),
      isNew: index === questions.length,
    });
    sheet.open();
  }

  function openNewQuestion() {
    openQuestion(
      { id: generateUuid(), type: null, label: "" },
      questions.length,
    );
  }

  function moveQuestion(fromIndex, toIndex) {
    const question = questions[fromIndex];
    field.onChange(upsertQuestion(questions, { question, index: toIndex }));
    AccessibilityInfo.announceForAccessibility(
      t("feedbackForms.moved", { position: getPositionAtIndex(toIndex) }),
    );
  }

  return (
    <Column gap="sm">
      <SectionHeader title={t("feedbackForms.questions")} />
      <OverallRatingCard />
      <ReorderableList
        items={questions}
        onMove={moveQuestion}
        renderItem={({ item, index, dragHandle, isDragged }) => (
          <QuestionCard
            question={item}
            index={index}
            isLast={index === questions.length - 1}
            errorMessage={questionErrors?.[index]?.label?.message}
            dragHandle={dragHandle}
            isDragged={isDragged}
            onPress={() => openQuestion(item, index)}
            onMove={(toIndex) => moveQuestion(index, toIndex)}
          />
        )}
      />
      {questions.length < MAX_QUESTION_COUNT ? (
        <Button
          title={t("feedbackForms.addQuestion")}
          icon={Plus}
          variant="accent"
          onPress={openNewQuestion}
        />
      ) : (
        <Notice
          tone="neutral"
          message={t("feedbackForms.questionLimit", {
            maxQuestionCount: MAX_QUESTION_COUNT,
          })}
        />
      )}
      <QuestionSheet
        sheet={sheet}
        form={questionForm}
        questions={questions}
        onChange={field.onChange}
      />
    </Column>
  );
};

export default QuestionListField;
