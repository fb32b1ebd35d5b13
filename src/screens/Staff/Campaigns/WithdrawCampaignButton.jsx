import { useTranslation } from "react-i18next";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useWithdrawCampaignMutation } from "@api";
import Button from "@components/Button";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";

const WithdrawCampaignButton = ({ campaign: { id, title } }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [withdrawCampaign] = useWithdrawCampaignMutation();

  return (
    <>
      <Button
        title={t("campaignDetail.withdraw")}
        icon={EyeOff}
        variant="secondaryDestructive"
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("campaignDetail.withdrawTitle", { title })}
        message={t("campaignDetail.withdrawMessage")}
        confirmTitle={t("campaignDetail.withdraw")}
        cancelTitle={t("campaignDetail.keep")}
        onConfirm={() => withdrawCampaign({ id }).unwrap()}
      />
    </>
  );
};

export default WithdrawCampaignButton;
