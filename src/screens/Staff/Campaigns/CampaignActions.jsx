import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useCancelCampaignMutation, useRetryCampaignMutation } from "@api";
import Button from "@components/Button";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import TextButton from "@components/TextButton";
import { useSheet } from "@hooks/useSheet";
import routeNames from "@utils/routeNames";
import { showSuccessToast } from "@utils/toasts";

const CampaignActions = ({ campaign }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelSheet = useSheet();
  const [retryCampaign] = useRetryCampaignMutation();
  const [cancelCampaign] = useCancelCampaignMutation();
  const { id, title, status, startedAt } = campaign;

  const openEditor = () =>
    navigation.navigate(routeNames.campaignEditor, { campaign });

  async function handleCancel() {
    await cancelCampaign({ id }).unwrap();
    showSuccessToast(t("campaignDetail.cancelled"));
    navigation.goBack();
  }

  return (
    <>
      {status === "failed" && (
        <Button
          title={t("campaignDetail.retry")}
          icon={RotateCw}
          requiresConnection
          onPress={() => retryCampaign({ id }).unwrap()}
        />
      )}
      {status === "sent" && (
        <Button
          title={t("campaignDetail.duplicate")}
          icon={Copy}
          variant="secondary"
          onPress={openEditor}
        />
      )}
      {!startedAt && (
        <>
          <Button
            title={t("campaignEditor.editTitle")}
            variant={status === "failed" ? "secondary" : "primary"}
            onPress={openEditor}
          />
          <TextButton
            title={t("campaignDetail.cancel")}
            color="error"
            onPress={cancelSheet.open}
          />
        </>
      )}
      <ConfirmSheet
        sheet={cancelSheet}
        title={t("campaignDetail.cancelTitle", { title })}
        message={t("campaignDetail.cancelMessage")}
        confirmTitle={t("campaignDetail.cancel")}
        cancelTitle={t("campaignDetail.keep")}
        onConfirm={handleCancel}
      />
    </>
  );
};

export default CampaignActions;
