import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";

const TONES = {
  none: "neutral",
  submitted: "warning",
  confirmed: "success",
  rejected: "error",
};

/** `status` is empty for a guest who has not sent a check-in. */
const CheckInStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  const statusKey = status ?? "none";

  return (
    <Badge tone={TONES[statusKey]} label={t(`checkInStatus.${statusKey}`)} />
  );
};

export default CheckInStatusBadge;
