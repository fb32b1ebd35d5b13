import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Column from "@components/Column";
import SectionHeader from "@components/SectionHeader";
import { formatFullDate } from "@utils/dates";

/** @param {{ rowError: import("@api/generated/schema").BookingImportRowError }} props */
const RowErrorText = ({
  rowError: { rowNumber, code, field, value, arrival, departure },
}) => {
  const { t } = useTranslation();

  return (
    <AppText variant="small">
      <AppText variant="small" weight="bold">
        {t("bookingImport.row", { rowNumber })}
      </AppText>{" "}
      {t(`bookingImport.rowErrors.${code}`, {
        value,
        field: field && t(`bookingImport.fields.${field}`),
        arrival: arrival && formatFullDate(arrival),
        departure: departure && formatFullDate(departure),
      })}
    </AppText>
  );
};

const RowErrorList = ({ title, result: { rowErrors, rowErrorCount } }) => {
  const { t } = useTranslation();
  const unlistedCount = rowErrorCount - rowErrors.length;
  if (rowErrorCount === 0) {
    return null;
  }

  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      {rowErrors.map((rowError) => (
        <RowErrorText key={rowError.rowNumber} rowError={rowError} />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="small" color="textSecondary">
          {t("bookingImport.moreRowErrors", { count: unlistedCount })}
        </AppText>
      )}
    </Column>
  );
};

export default RowErrorList;
