import { useTranslation } from "react-i18next";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import AppText from "@components/AppText";
import Button from "@components/Button";
import FormSheet from "@components/form/FormSheet";
import TextField from "@components/form/TextField";
import { useApiForm } from "@hooks/useApiForm";
import { useSheet } from "@hooks/useSheet";
import { parsePastedPosition } from "./pastedPosition";

/** Takes a position from another maps app, which has the search and the streets that the bundled map may lack. */
const PastePositionButton = ({ onPaste }) => {
  const { t, i18n } = useTranslation();
  const sheet = useSheet();
  const form = useApiForm({
    defaultValues: { pastedText: "" },
    onSubmit({ pastedText }) {
      onPaste(parsePastedPosition(pastedText, i18n.language));
      sheet.close();
    },
  });

  function openSheet() {
    form.reset();
    sheet.open();
  }

  const validateText = (text) =>
    Boolean(parsePastedPosition(text, i18n.language)) ||
    t("pastePosition.invalid");

  return (
    <>
      <Button
        title={t("pastePosition.title")}
        icon={ClipboardPaste}
        variant="secondary"
        isSmall
        onPress={openSheet}
      />
      <FormSheet
        sheet={sheet}
        form={form}
        title={t("positionField.pickerTitle")}
        submitTitle={t("positionField.confirm")}
      >
        <AppText color="textSecondary">
          {t("pastePosition.instructions")}
        </AppText>
        <TextField
          name="pastedText"
          label={t("pastePosition.label")}
          isRequired
          validate={validateText}
          maxLength={2000}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </FormSheet>
    </>
  );
};

export default PastePositionButton;
