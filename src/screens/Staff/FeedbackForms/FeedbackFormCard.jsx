import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { useUpdateFeedbackFormMutation } from "@api";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import SwitchRow from "@components/SwitchRow";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { getDisplayLabel } from "@screens/common/Feedback/standardQuestions";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import { TRIGGER_ICONS } from "./feedbackTriggers";

/** @param {{ feedbackForm: import("@api/generated/schema").FeedbackForm }} props */
const FeedbackFormCard = ({ feedbackForm }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [updateFeedbackForm] = useUpdateFeedbackFormMutation();
  const { runAction: setActive, isPending } = useAsyncAction((active) =>
    updateFeedbackForm({ id: feedbackForm.id, body: { active } }).unwrap(),
  );
  const { trigger, questions } = feedbackForm;
  const questionLabels = questions.map(({ label }) => getDisplayLabel(label));

  return (
    <RowGroup>
      <ListRow
        leading={
          <IconTile
            icon={TRIGGER_ICONS[trigger]}
            tone={feedbackForm.active ? "info" : "neutral"}
          />
        }
        title={t(`feedbackForms.names.${trigger}`)}
        subtitle={joinDetails(questionLabels) || t("feedback.overall")}
        onPress={() =>
          navigation.navigate(routeNames.feedbackFormEditor, { feedbackForm })
        }
      />
      <SwitchRow
        title={t("feedbackForms.active")}
        subtitle={t(
          feedbackForm.active
            ? `feedbackForms.schedules.${trigger}`
            : "feedbackForms.inactiveMessage",
        )}
        value={feedbackForm.active}
        isDisabled={isOffline || isPending}
        onChange={setActive}
      />
    </RowGroup>
  );
};

export default FeedbackFormCard;
