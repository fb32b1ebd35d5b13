import { useTranslation } from "react-i18next";
import {
  useListFeedbackPromptsQuery,
  useSubmitFollowUpScoreMutation,
} from "@api";
import { useActiveStay } from "@hooks/useAccount";
import FeedbackUnavailableScreen from "./FeedbackUnavailableScreen";
import ScoreFormScreen from "./ScoreFormScreen";

const FollowUpScoreScreen = ({ route }) => {
  const { t } = useTranslation();
  const promptsQuery = useListFeedbackPromptsQuery({
    stayId: useActiveStay().id,
  });
  const [submitFollowUpScore] = useSubmitFollowUpScoreMutation();
  // An old notification can name an alert that the guest has already answered.
  const alertId = promptsQuery.currentData?.followUpAlertId;

  if (!alertId) {
    return <FeedbackUnavailableScreen query={promptsQuery} />;
  }
  return (
    <ScoreFormScreen
      title={t("followUpScore.title")}
      questions={[
        { id: "comment", type: "text", label: t("followUpScore.comment") },
      ]}
      draftKey={`followUpScore:${alertId}`}
      initialScore={route.params?.initialScore}
      onSubmit={({ overallScore, answers }) =>
        submitFollowUpScore({
          id: alertId,
          body: { score: overallScore, comment: answers.comment },
        }).unwrap()
      }
    />
  );
};

export default FollowUpScoreScreen;
