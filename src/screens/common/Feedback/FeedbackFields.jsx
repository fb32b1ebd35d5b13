import { useTranslation } from "react-i18next";
import TextField from "@components/form/TextField";
import PageIntro from "@components/PageIntro";
import RowGroup from "@components/RowGroup";
import { useCurrentHostel } from "@hooks/useAccount";
import { getAnswerFieldName } from "./feedbackAnswers";
import OverallScoreField from "./OverallScoreField";
import RatingField from "./RatingField";
import { getDisplayLabel } from "./standardQuestions";

const MAX_ANSWER_LENGTH = 2000;

/** Consecutive ratings share a group. Each text question has its own. */
function groupQuestions(questions) {
  const groups = [];
  questions.forEach((question, index) => {
    if (question.type === "rating" && questions[index - 1]?.type === "rating") {
      groups[groups.length - 1].push(question);
    } else {
      groups.push([question]);
    }
  });
  return groups;
}

const getFieldProps = (question) => ({
  name: getAnswerFieldName(question),
  label: getDisplayLabel(question.label),
});

const QuestionGroup = ({ questions }) => {
  const { t } = useTranslation();

  if (questions[0].type === "text") {
    return (
      <TextField
        {...getFieldProps(questions[0])}
        hint={t("common.optional")}
        maxLength={MAX_ANSWER_LENGTH}
        multiline
      />
    );
  }
  return (
    <RowGroup>
      {questions.map((question) => (
        <RatingField key={question.id} {...getFieldProps(question)} />
      ))}
    </RowGroup>
  );
};

/** A feedback form as the guest sees it: the heading, the overall score and `questions`. */
const FeedbackFields = ({ title, questions }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();

  return (
    <>
      <PageIntro
        title={title}
        message={t("feedback.privacy", { hostelName: hostel.name })}
      />
      <OverallScoreField />
      {groupQuestions(questions).map((group) => (
        <QuestionGroup key={group[0].id} questions={group} />
      ))}
    </>
  );
};

export default FeedbackFields;
