import { useTranslation } from "react-i18next";
import { useResolveAlertMutation } from "@api";
import Button from "@components/Button";
import { getFirstName } from "@utils/text";
import { showSuccessToast } from "@utils/toasts";
import ClaimAlertButton from "./ClaimAlertButton";

/** The next steps for the unresolved `alert` of `stay`. */
const AlertButtons = ({ alert, stay }) => {
  const { t } = useTranslation();
  const [resolveAlert] = useResolveAlertMutation();
  const canRequestFollowUpScore =
    stay.accessStatus === "active" && stay.userId !== null;

  async function submitResolution(body) {
    await resolveAlert({ id: alert.id, body }).unwrap();
    showSuccessToast(t("alerts.resolved"));
  }
  const resolveWithoutFollowUp = () =>
    submitResolution({ requestFollowUpScore: false });

  if (alert.status === "open") {
    return <ClaimAlertButton alertId={alert.id} />;
  }
  if (!canRequestFollowUpScore) {
    return (
      <Button
        title={t("alerts.resolve")}
        requiresConnection
        onPress={resolveWithoutFollowUp}
      />
    );
  }
  return (
    <>
      <Button
        title={t("alerts.resolveWithFollowUp", {
          name: getFirstName(stay.displayName),
        })}
        requiresConnection
        onPress={() => submitResolution({ requestFollowUpScore: true })}
      />
      <Button
        title={t("alerts.resolveWithoutFollowUp")}
        variant="secondary"
        isSmall
        requiresConnection
        onPress={resolveWithoutFollowUp}
      />
    </>
  );
};

export default AlertButtons;
