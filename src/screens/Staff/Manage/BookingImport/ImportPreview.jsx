import { useTranslation } from "react-i18next";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import Skeleton from "@components/states/Skeleton";
import TextButton from "@components/TextButton";
import { useIsOffline } from "@hooks/useIsOffline";
import { joinDetails } from "@utils/text";
import CodePageQuestion from "./CodePageQuestion";
import ColumnMapping from "./ColumnMapping";
import ImportCounts from "./ImportCounts";
import PreviewError, { isFileError } from "./PreviewError";
import RowErrorList from "./RowErrorList";

const DryRunResult = ({ bookingImport, isBusy }) => {
  const { t } = useTranslation();
  const { layout, preview, previewError, isPreviewing } = bookingImport;
  const isOffline = useIsOffline();

  return (
    <>
      {isPreviewing && <Skeleton height={62} />}
      {isPreviewing && !layout && <Skeleton height={260} />}
      {!isPreviewing && preview && <ImportCounts result={preview} />}
      {!isPreviewing && previewError && (
        <PreviewError
          error={previewError}
          onSelectDateOrder={bookingImport.setDateOrder}
          onRetry={bookingImport.retryPreview}
        />
      )}

      {layout && (
        <ColumnMapping
          bookingImport={bookingImport}
          isDisabled={isBusy || isOffline}
        />
      )}
      {preview && (
        <RowErrorList title={t("bookingImport.rowsToSkip")} result={preview} />
      )}
    </>
  );
};

const ImportPreview = ({ bookingImport }) => {
  const { t } = useTranslation();
  const { fileName, layout, previewError, isPreviewing, isImporting } =
    bookingImport;
  const isBusy = isPreviewing || isImporting;

  return (
    <>
      <RowGroup>
        <ListRow
          leading={
            <IconTile
              icon={FileSpreadsheet}
              tone={isFileError(previewError) ? "error" : "success"}
            />
          }
          title={fileName}
          subtitle={
            layout &&
            joinDetails([
              layout.sheetName,
              t("bookingImport.rowCount", { count: layout.rowCount }),
            ])
          }
          badge={
            !isBusy && (
              <TextButton
                title={t("common.change")}
                variant="small"
                requiresConnection
                onPress={bookingImport.pickFile}
              />
            )
          }
        />
      </RowGroup>

      {bookingImport.needsCodePage ? (
        <CodePageQuestion
          layout={layout}
          onAnswer={bookingImport.setCodePage}
        />
      ) : (
        <DryRunResult bookingImport={bookingImport} isBusy={isBusy} />
      )}
    </>
  );
};

export default ImportPreview;
