import { useTranslation } from "react-i18next";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ActionRow from "@components/ActionRow";
import Button from "@components/Button";
import Column from "@components/Column";
import IconButton from "@components/IconButton";
import Row from "@components/Row";
import AlertStatus from "./AlertStatus";
import ClaimAlertButton from "./ClaimAlertButton";

const AlertCardFooter = ({ alert, onOpenGuest }) => {
  const { t } = useTranslation();

  if (alert.status === "resolved") {
    return (
      <Row gap="xs">
        <Column isFlexible>
          <AlertStatus alert={alert} />
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t("alerts.openGuest")}
          onPress={onOpenGuest}
        />
      </Row>
    );
  }

  const actionButton =
    alert.status === "open" ? (
      <ClaimAlertButton alertId={alert.id} isSmall onClaimed={onOpenGuest} />
    ) : (
      <Button
        title={t("alerts.openGuest")}
        variant="secondary"
        isSmall
        onPress={onOpenGuest}
      />
    );
  return (
    <ActionRow action={actionButton}>
      <AlertStatus alert={alert} />
    </ActionRow>
  );
};

export default AlertCardFooter;
