import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  useCountCampaignAudienceQuery,
  useCreateCampaignMutation,
  useUpdateCampaignMutation,
} from "@api";
import FormScreen from "@components/form/FormScreen";
import SubmitButton from "@components/form/SubmitButton";
import TextField from "@components/form/TextField";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useCurrentHostel } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { useSheet } from "@hooks/useSheet";
import RestoredDraftNotice from "@screens/common/RestoredDraftNotice";
import NotificationPreview from "@screens/Notifications/NotificationPreview";
import routeNames from "@utils/routeNames";
import CampaignAudienceField, {
  formatAudienceSize,
} from "./CampaignAudienceField";
import { buildCampaignInput, buildFormValues } from "./campaignForm";
import CampaignLinkField from "./CampaignLinkField";
import CampaignTimingFields from "./CampaignTimingFields";

const MAX_TITLE_LENGTH = 60;
const MAX_BODY_LENGTH = 180;

/** Edits `route.params.campaign`. If that campaign has started, or there is none, it creates a new one. */
const CampaignEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id: hostelId, timezone } = useCurrentHostel();
  const [createCampaign] = useCreateCampaignMutation();
  const [updateCampaign] = useUpdateCampaignMutation();
  const confirmSheet = useSheet();
  const campaign = route.params?.campaign;
  const isEditing = Boolean(campaign) && !campaign.startedAt;
  const savedValues = buildFormValues(campaign, timezone);

  const form = useApiForm({
    draftKey: `campaign:${campaign?.id ?? hostelId}`,
    defaultValues: savedValues,
    async onSubmit(values, { clientId }) {
      const input = buildCampaignInput(values, timezone);
      if (isEditing) {
        await updateCampaign({ id: campaign.id, body: input }).unwrap();
        navigation.goBack();
      } else {
        await createCampaign({
          body: { ...input, id: clientId, hostelId },
        }).unwrap();
        navigation.popTo(routeNames.campaignDetail, { campaignId: clientId });
      }
    },
  });
  const { title, body, audience, timing, time } = useWatch({
    control: form.control,
  });
  const countQuery = useCountCampaignAudienceQuery({ hostelId, audience });
  const isScheduled = timing === "scheduled";

  const preview = {
    title: title || t("campaignEditor.titlePlaceholder"),
    body: body || t("campaignEditor.bodyPlaceholder"),
    time: isScheduled ? time : t("campaignEditor.timings.now"),
  };
  const submitButton = (
    <SubmitButton
      form={form}
      title={t(
        isScheduled ? "campaignEditor.schedule" : "campaignEditor.sendNow",
      )}
      onPress={isScheduled ? form.submit : form.handleSubmit(confirmSheet.open)}
    />
  );

  return (
    <>
      <FormScreen
        form={form}
        title={t(
          isEditing ? "campaignEditor.editTitle" : "campaignEditor.newTitle",
        )}
        footer={submitButton}
      >
        <RestoredDraftNotice form={form} savedValues={savedValues} />
        <NotificationPreview notifications={[preview]} />
        <TextField
          name="title"
          label={t("campaignEditor.title")}
          maxLength={MAX_TITLE_LENGTH}
          showsCounter
          isRequired
          isWrapping
          nextFieldName="body"
        />
        <TextField
          name="body"
          label={t("campaignEditor.body")}
          maxLength={MAX_BODY_LENGTH}
          showsCounter
          isRequired
          multiline
        />
        <CampaignAudienceField countQuery={countQuery} />
        <CampaignTimingFields />
        <CampaignLinkField hostelId={hostelId} />
      </FormScreen>
      <ConfirmSheet
        sheet={confirmSheet}
        variant="primary"
        title={t("campaignEditor.confirmTitle", { title })}
        message={t("campaignEditor.confirmMessage", {
          audienceSize: formatAudienceSize(t, countQuery),
        })}
        confirmTitle={t("campaignEditor.sendNow")}
        onConfirm={form.submit}
      />
    </>
  );
};

export default CampaignEditorScreen;
