import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";

const TONES = {
  confirmed: "neutral",
  in_house: "info",
  checked_out: "neutral",
  cancelled: "error",
};

const BookingStatusBadge = ({ status }) => {
  const { t } = useTranslation();

  return <Badge tone={TONES[status]} label={t(`bookingStatus.${status}`)} />;
};

export default BookingStatusBadge;
