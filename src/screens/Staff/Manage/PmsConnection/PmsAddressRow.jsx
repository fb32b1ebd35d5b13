import { useTranslation } from "react-i18next";
import Copy from "lucide-react-native/icons/copy";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Sheet from "@components/sheets/Sheet";
import { useCopyText } from "@hooks/useCopyText";
import { useSheet } from "@hooks/useSheet";
import PmsDirectionRow from "./PmsDirectionRow";

/** A PmsDirectionRow that opens its `url` in a sheet. */
const PmsAddressRow = ({ direction, url }) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const copyText = useCopyText();

  function copyUrl() {
    sheet.close();
    copyText(url);
  }

  return (
    <>
      <PmsDirectionRow direction={direction} onPress={sheet.open} />
      <Sheet sheet={sheet} title={t(`pmsConnection.${direction}Title`)}>
        <AppText color="textSecondary">
          {t(`pmsConnection.${direction}UrlDescription`)}
        </AppText>
        <Card>
          <AppText selectable>{url}</AppText>
        </Card>
        <Button title={t("common.copy")} icon={Copy} onPress={copyUrl} />
      </Sheet>
    </>
  );
};

export default PmsAddressRow;
