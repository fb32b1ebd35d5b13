import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import Notice from "@components/Notice";
import EmptyState from "@components/states/EmptyState";
import ErrorState from "@components/states/ErrorState";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { formatFullDate } from "@utils/dates";
import { getErrorMessage } from "@utils/errorMessages";

const FILE_ERROR_STATUSES = [413, 422];

/** Returns whether only another file can resolve `error`. */
export function isFileError(error) {
  return FILE_ERROR_STATUSES.includes(error?.status) && !error.details?.layout;
}

const DateOrderQuestion = ({
  details: { value, rowNumber, datesByOrder },
  onAnswer,
}) => {
  const { t } = useTranslation();
  const question = t("bookingImport.dateQuestion", { value });
  useAnnouncement(question);

  return (
    <Card tone="info">
      <Column gap="xs">
        <AppText variant="heading">{question}</AppText>
        <AppText variant="small" color="textSecondary">
          {t("bookingImport.dateQuestionMessage", { rowNumber })}
        </AppText>
      </Column>
      {Object.entries(datesByOrder).map(([dateOrder, date]) => (
        <Button
          key={dateOrder}
          title={formatFullDate(date)}
          variant="secondary"
          requiresConnection
          onPress={() => onAnswer(dateOrder)}
        />
      ))}
    </Card>
  );
};

const FileError = ({ error }) => {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      image="emptySearch"
      title={t("bookingImport.fileErrorTitle")}
      message={message}
    />
  );
};

const PreviewError = ({ error, onSelectDateOrder, onRetry }) => {
  if (error.code === "AMBIGUOUS_DATE_ORDER") {
    return (
      <DateOrderQuestion details={error.details} onAnswer={onSelectDateOrder} />
    );
  }
  if (error.code === "COLUMNS_MISSING") {
    return <Notice tone="warning" message={getErrorMessage(error)} />;
  }
  if (isFileError(error)) {
    return <FileError error={error} />;
  }
  return <ErrorState error={error} onRetry={onRetry} />;
};

export default PreviewError;
