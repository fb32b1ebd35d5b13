import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Eye from "lucide-react-native/icons/eye";
import {
  useCreateFeedbackFormMutation,
  useDeleteFeedbackFormMutation,
  useUpdateFeedbackFormMutation,
} from "@api";
import ChoiceField from "@components/form/ChoiceField";
import FormScreen from "@components/form/FormScreen";
import SwitchField from "@components/form/SwitchField";
import IconButton from "@components/IconButton";
import RowGroup from "@components/RowGroup";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import {
  getDisplayLabel,
  getStoredLabel,
} from "@screens/common/Feedback/standardQuestions";
import RestoredDraftNotice from "@screens/common/RestoredDraftNotice";
import DeleteContentButton from "@screens/Staff/Content/DeleteContentButton";
import { pickChangedFields } from "@utils/changedFields";
import routeNames from "@utils/routeNames";
import { showSuccessToast } from "@utils/toasts";
import { FEEDBACK_TRIGGERS } from "./feedbackTriggers";
import { hasLabel } from "./questionList";
import QuestionListField from "./QuestionListField";

const NEW_FORM = { trigger: "mid_stay", active: true, questions: [] };

function convertLabels({ trigger, active, questions }, convertLabel) {
  return {
    trigger,
    active,
    // A draft stored by version 1.0.0 can hold a question without a label.
    questions: questions.filter(hasLabel).map((question) => ({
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
  const [deleteFeedbackForm] = useDeleteFeedbackFormMutation();
  const feedbackForm = route.params?.feedbackForm;
  const savedValues = convertLabels(feedbackForm ?? NEW_FORM, getDisplayLabel);

  const form = useApiForm({
    draftKey: `feedbackForm:${feedbackForm?.id ?? hostelId}`,
    defaultValues: savedValues,
    onSubmit: async (values, { clientId }) => {
      const fields = convertLabels(values, getStoredLabel);
      const request = feedbackForm
        ? updateFeedbackForm({
            id: feedbackForm.id,
            body: pickChangedFields(fields, feedbackForm),
          })
        : createFeedbackForm({ body: { ...fields, id: clientId, hostelId } });
      await request.unwrap();
      showSuccessToast(t("common.saved"));
      navigation.goBack();
    },
  });
  const trigger = useWatch({ control: form.control, name: "trigger" });

  function openPreview() {
    navigation.navigate(
      routeNames.feedbackFormPreview,
      convertLabels(form.getValues(), getStoredLabel),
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
      <RestoredDraftNotice form={form} savedValues={savedValues} />
      <ChoiceField
        name="trigger"
        label={t("feedbackForms.trigger")}
        description={t(`feedbackForms.schedules.${trigger}`)}
        options={FEEDBACK_TRIGGERS.map((value) => ({
          value,
          label: t(`feedback.triggers.${value}`),
        }))}
        isSegmented
      />
      <QuestionListField />
      <RowGroup>
        <SwitchField
          name="active"
          label={t("feedbackForms.active")}
          description={t("feedbackForms.activeDescription")}
        />
      </RowGroup>
      {feedbackForm && (
        <DeleteContentButton
          form={form}
          title={t("feedbackForms.delete")}
          name={t(`feedbackForms.names.${feedbackForm.trigger}`)}
          message={t("feedbackForms.deleteMessage")}
          onDelete={() => deleteFeedbackForm({ id: feedbackForm.id }).unwrap()}
        />
      )}
    </FormScreen>
  );
};

export default FeedbackFormEditorScreen;
