import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import EmptyState from "@components/states/EmptyState";
import ErrorState from "@components/states/ErrorState";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { formatFullDate } from "@utils/dates";
import { getErrorMessage } from "@utils/errorMessages";
import QuestionCard from "./QuestionCard";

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
  const options = Object.entries(datesByOrder).map(([dateOrder, date]) => ({
    value: dateOrder,
    title: formatFullDate(date),
  }));

  return (
    <QuestionCard
      question={t("bookingImport.dateQuestion", { value })}
      message={t("bookingImport.dateQuestionMessage", { rowNumber })}
      options={options}
      onAnswer={onAnswer}
    />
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
