import { useTranslation } from "react-i18next";
import {
  useListFeedbackFormsQuery,
  useListFeedbackPromptsQuery,
  useSubmitFeedbackMutation,
} from "@api";
import { useActiveStay } from "@hooks/useAccount";
import FeedbackUnavailableScreen from "./FeedbackUnavailableScreen";
import ScoreFormScreen from "./ScoreFormScreen";

/** A reminder can name a trigger whose form has closed since. The prompt that is due then replaces it. */
function findPrompt(prompts, trigger) {
  if (!trigger) {
    return prompts[0];
  }
  return (
    prompts.find((prompt) => prompt.trigger === trigger) ??
    prompts.find((prompt) => prompt.isDue)
  );
}

const FeedbackScreen = ({ route }) => {
  const { t } = useTranslation();
  const stay = useActiveStay();
  const promptsQuery = useListFeedbackPromptsQuery({ stayId: stay.id });
  const formsQuery = useListFeedbackFormsQuery({ hostelId: stay.hostelId });
  const [submitFeedback] = useSubmitFeedbackMutation();
  const prompt = findPrompt(
    promptsQuery.currentData?.items ?? [],
    route.params?.trigger,
  );
  const feedbackForm = formsQuery.currentData?.items.find(
    ({ id }) => id === prompt?.formId,
  );

  async function sendResponse(fields) {
    const { id, overallScore, comment, unhappy, reviewUrl } =
      await submitFeedback({
        body: { ...fields, stayId: stay.id, formId: feedbackForm.id },
      }).unwrap();
    return { responseId: id, score: overallScore, comment, unhappy, reviewUrl };
  }

  if (!feedbackForm) {
    return (
      <FeedbackUnavailableScreen query={prompt ? formsQuery : promptsQuery} />
    );
  }
  return (
    <ScoreFormScreen
      title={t(`feedback.titles.${feedbackForm.trigger}`)}
      questions={feedbackForm.questions}
      draftKey={`feedback:${stay.id}`}
      initialScore={route.params?.initialScore}
      onSubmit={sendResponse}
    />
  );
};

export default FeedbackScreen;
