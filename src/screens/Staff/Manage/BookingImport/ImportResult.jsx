import { useTranslation } from "react-i18next";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import EmptyState from "@components/states/EmptyState";
import { useAnnouncement } from "@hooks/useAnnouncement";
import ImportCounts from "./ImportCounts";
import RowErrorList from "./RowErrorList";

/** @param {{ result: import("@api/generated/schema").BookingImportResult }} props */
const ImportResult = ({ result }) => {
  const { t } = useTranslation();
  const title = t("bookingImport.resultTitle", {
    count: result.createdCount + result.updatedCount,
  });
  useAnnouncement(title);

  return (
    <ScreenScrollView>
      <EmptyState
        image="success"
        title={title}
        message={t("bookingImport.resultMessage")}
      />
      <ImportCounts result={result} />
      <RowErrorList title={t("bookingImport.skippedRows")} result={result} />
    </ScreenScrollView>
  );
};

export default ImportResult;
