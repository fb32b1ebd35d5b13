import { useTranslation } from "react-i18next";
import Card from "@components/Card";
import DetailRow from "@components/DetailRow";
import { getCountryName } from "@utils/countries";
import { formatFullDate } from "@utils/dates";
import { joinDetails } from "@utils/text";

/** @param {{ checkIn: import("@api/generated/schema").CheckIn }} props */
const CheckInDetailsCard = ({ checkIn }) => {
  const { t, i18n } = useTranslation();

  return (
    <Card>
      <DetailRow
        label={t("checkIn.birthDate")}
        value={joinDetails([
          formatFullDate(checkIn.birthDate),
          checkIn.ageOnArrival,
        ])}
      />
      <DetailRow
        label={t("checkIn.nationality")}
        value={getCountryName(checkIn.nationality, i18n.language)}
      />
      <DetailRow
        label={t(`docTypes.${checkIn.docType}`)}
        value={checkIn.docNumber}
      />
      <DetailRow label={t("checkIn.arrivalTime")} value={checkIn.arrivalTime} />
      <DetailRow
        label={t("checkIn.terms")}
        value={t("checkIn.termsAccepted")}
      />
    </Card>
  );
};

export default CheckInDetailsCard;
