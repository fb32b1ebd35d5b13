import { useTranslation } from "react-i18next";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import ImportFooter from "./ImportFooter";
import ImportIntro from "./ImportIntro";
import ImportPreview from "./ImportPreview";
import ImportResult from "./ImportResult";
import { useBookingImport } from "./useBookingImport";

const BookingImportScreen = () => {
  const { t } = useTranslation();
  const bookingImport = useBookingImport();
  const { fileName, result } = bookingImport;

  return (
    <Screen
      title={t("bookingImport.title")}
      footer={<ImportFooter bookingImport={bookingImport} />}
    >
      {result ? (
        <ImportResult result={result} />
      ) : (
        <ScreenScrollView>
          {fileName ? (
            <ImportPreview bookingImport={bookingImport} />
          ) : (
            <ImportIntro />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default BookingImportScreen;
