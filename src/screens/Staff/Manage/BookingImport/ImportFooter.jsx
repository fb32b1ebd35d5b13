import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import { sizes } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Column from "@components/Column";
import Notice from "@components/Notice";
import ProgressBar from "@components/ProgressBar";
import { getErrorMessage } from "@utils/errorMessages";
import { isFileError } from "./PreviewError";

const UploadProgress = ({ fraction, isImporting }) => {
  const { t } = useTranslation();
  const processingText = t(
    isImporting ? "bookingImport.saving" : "bookingImport.reading",
  );
  const text =
    fraction < 1
      ? t("bookingImport.uploading", { percent: Math.floor(fraction * 100) })
      : processingText;

  return (
    <Column gap="sm" style={styles.progress}>
      <AppText weight="medium" align="center">
        {text}
      </AppText>
      <ProgressBar fraction={fraction} label={text} />
    </Column>
  );
};

const ImportButton = ({ preview, onPress }) => {
  const { t } = useTranslation();
  const count = preview.createdCount + preview.updatedCount;

  return (
    <Button
      title={
        count > 0
          ? t("bookingImport.submit", { count })
          : t("bookingImport.nothingToImport")
      }
      isDisabled={count === 0}
      requiresConnection
      onPress={onPress}
    />
  );
};

const ImportFooter = ({ bookingImport }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    fileName,
    preview,
    previewError,
    importError,
    isPreviewing,
    isImporting,
  } = bookingImport;

  if (bookingImport.result) {
    return <Button title={t("common.done")} onPress={navigation.goBack} />;
  }
  if (isPreviewing || isImporting) {
    return (
      <UploadProgress
        fraction={bookingImport.uploadFraction}
        isImporting={isImporting}
      />
    );
  }
  if (!fileName || isFileError(previewError)) {
    return (
      <Button
        title={t("bookingImport.pickFile")}
        icon={FileUp}
        requiresConnection
        onPress={bookingImport.pickFile}
      />
    );
  }
  if (!preview || bookingImport.needsCodePage) {
    return <Button title={t("bookingImport.title")} isDisabled />;
  }
  return (
    <>
      {importError && (
        <Notice tone="error" message={getErrorMessage(importError)} />
      )}
      <ImportButton preview={preview} onPress={bookingImport.startImport} />
    </>
  );
};

const styles = StyleSheet.create({
  progress: { minHeight: sizes.button, justifyContent: "center" },
});

export default ImportFooter;
