import { useTranslation } from "react-i18next";
import { useClaimRequestMutation } from "@api";
import Button from "@components/Button";

const ClaimRequestButton = ({ request: { id, guestName } }) => {
  const { t } = useTranslation();
  const [claimRequest] = useClaimRequestMutation();

  return (
    <Button
      title={t("staffInbox.claim")}
      accessibilityLabel={`${t("staffInbox.claim")}: ${guestName}`}
      isSmall
      requiresConnection
      onPress={() => claimRequest({ id }).unwrap()}
    />
  );
};

export default ClaimRequestButton;
