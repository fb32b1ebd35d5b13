import { useTranslation } from "react-i18next";
import Illustration from "@components/Illustration";
import PageIntro from "@components/PageIntro";
import ScreenScrollView from "@components/screen/ScreenScrollView";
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
      <Illustration name="success" width={180} />
      <PageIntro
        align="center"
        title={title}
        message={t("bookingImport.resultMessage")}
      />
      <ImportCounts result={result} />
      <RowErrorList title={t("bookingImport.skippedRows")} result={result} />
    </ScreenScrollView>
  );
};

export default ImportResult;
