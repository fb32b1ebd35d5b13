import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import FormScreen from "@components/form/FormScreen";
import { useApiForm } from "@hooks/useApiForm";
import { collectAnswers } from "@screens/common/Feedback/feedbackAnswers";
import FeedbackFields from "@screens/common/Feedback/FeedbackFields";
import routeNames from "@utils/routeNames";

/**
 * Collects an overall score and the answers to `questions`, then opens the result screen.
 * @param {number} [props.initialScore] The face that was pressed on Home. It replaces a drafted score.
 * @param {Function} props.onSubmit `({ id, overallScore, answers })`, resolving to the result screen's parameters.
 */
const ScoreFormScreen = ({
  title,
  questions,
  draftKey,
  initialScore,
  onSubmit,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useApiForm({
    draftKey,
    defaultValues: { overallScore: null },
    onSubmit: async (values, { clientId }) => {
      const result = await onSubmit({
        id: clientId,
        overallScore: values.overallScore,
        answers: collectAnswers(questions, values),
      });
      navigation.replace(routeNames.feedbackResult, result);
    },
  });
  const { setValue } = form;

  useEffect(() => {
    if (initialScore) {
      setValue("overallScore", initialScore);
    }
  }, [initialScore, setValue]);

  return (
    <FormScreen form={form} submitTitle={t("feedback.submit")}>
      <FeedbackFields title={title} questions={questions} />
    </FormScreen>
  );
};

export default ScoreFormScreen;
