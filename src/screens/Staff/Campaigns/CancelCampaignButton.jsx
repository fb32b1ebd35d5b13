import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { useCancelCampaignMutation } from "@api";
import Button from "@components/Button";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";
import { showSuccessToast } from "@utils/toasts";

const CancelCampaignButton = ({ campaign: { id, title } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const [cancelCampaign] = useCancelCampaignMutation();

  async function handleConfirm() {
    await cancelCampaign({ id }).unwrap();
    showSuccessToast(t("campaignDetail.cancelled"));
    navigation.goBack();
  }

  return (
    <>
      <Button
        title={t("campaignDetail.cancel")}
        icon={Trash}
        variant="secondaryDestructive"
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("campaignDetail.cancelTitle", { title })}
        message={t("campaignDetail.cancelMessage")}
        confirmTitle={t("campaignDetail.cancel")}
        cancelTitle={t("campaignDetail.keep")}
        onConfirm={handleConfirm}
      />
    </>
  );
};

export default CancelCampaignButton;
