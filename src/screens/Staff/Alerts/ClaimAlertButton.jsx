import { useTranslation } from "react-i18next";
import { useClaimAlertMutation } from "@api";
import Button from "@components/Button";

const ClaimAlertButton = ({ alertId, isSmall, onClaimed }) => {
  const { t } = useTranslation();
  const [claimAlert] = useClaimAlertMutation();

  async function handlePress() {
    await claimAlert({ id: alertId }).unwrap();
    onClaimed?.();
  }

  return (
    <Button
      title={t("alerts.claim")}
      isSmall={isSmall}
      requiresConnection
      onPress={handlePress}
    />
  );
};

export default ClaimAlertButton;
