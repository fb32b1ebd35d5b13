import isEqual from "lodash/isEqual";
import { useTranslation } from "react-i18next";
import Eye from "lucide-react-native/icons/eye";
import {
  useCreateFeedbackFormMutation,
  useUpdateFeedbackFormMutation,
} from "@api";
import Button from "@components/Button";
import ChoiceField from "@components/form/ChoiceField";
import FormScreen from "@components/form/FormScreen";
import SwitchField from "@components/form/SwitchField";
import IconButton from "@components/IconButton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import {
  getDisplayLabel,
  getStoredLabel,
} from "@screens/common/Feedback/standardQuestions";
import routeNames from "@utils/routeNames";
import { showSuccessToast } from "@utils/toasts";
import DeleteFeedbackFormButton from "./DeleteFeedbackFormButton";
import { FEEDBACK_TRIGGERS } from "./feedbackTriggers";
import QuestionListField from "./QuestionListField";

const NEW_FORM = { trigger: "mid_stay", active: true, questions: [] };

function convertLabels({ trigger, active, questions }, convertLabel) {
  return {
    trigger,
    active,
    questions: questions.map((question) => ({
      ...question,
      label: convertLabel(question.label),
    })),
  };
}

const FeedbackFormEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const hostelId = useCurrentHostel().id;
  const [createFeedbackForm] = useCreateFeedbackFormMutation();
  const [updateFeedbackForm] = useUpdateFeedbackFormMutation();
  const feedbackForm = route.params?.feedbackForm;
  const savedValues = convertLabels(feedbackForm ?? NEW_FORM, getDisplayLabel);

  const form = useApiForm({
    draftKey: `feedbackForm:${feedbackForm?.id ?? hostelId}`,
    defaultValues: savedValues,
    onSubmit: async (values, { clientId }) => {
      const body = convertLabels(values, getStoredLabel);
      const request = feedbackForm
        ? updateFeedbackForm({ id: feedbackForm.id, body })
        : createFeedbackForm({ body: { ...body, id: clientId, hostelId } });
      await request.unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });
  const currentValues = form.watch();

  function closeWithoutDraft() {
    form.clearDraft();
    navigation.goBack();
  }

  function openPreview() {
    navigation.navigate(
      routeNames.feedbackFormPreview,
      convertLabels(currentValues, getStoredLabel),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(feedbackForm ? "feedbackForms.edit" : "feedbackForms.new")}
      submitTitle={t("feedbackForms.save")}
      headerActions={
        <IconButton
          icon={Eye}
          label={t("feedbackForms.preview")}
          onPress={openPreview}
        />
      }
    >
      <ChoiceField
        name="trigger"
        label={t("feedbackForms.trigger")}
        description={t(`feedbackForms.schedules.${currentValues.trigger}`)}
        options={FEEDBACK_TRIGGERS.map((value) => ({
          value,
          label: t(`feedback.triggers.${value}`),
        }))}
        isSegmented
      />
      <QuestionListField />
      <SwitchField
        name="active"
        label={t("feedbackForms.active")}
        description={t("feedbackForms.activeDescription")}
      />
      {!isEqual(currentValues, savedValues) && (
        <Button
          title={t("feedbackForms.discard")}
          variant="secondary"
          onPress={closeWithoutDraft}
        />
      )}
      {feedbackForm && (
        <DeleteFeedbackFormButton
          feedbackForm={feedbackForm}
          onDeleted={closeWithoutDraft}
        />
      )}
    </FormScreen>
  );
};

export default FeedbackFormEditorScreen;
