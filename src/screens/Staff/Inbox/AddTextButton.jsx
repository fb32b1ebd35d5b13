import { useTranslation } from "react-i18next";
import Plus from "lucide-react-native/icons/plus";
import Button from "@components/Button";
import FormSheet from "@components/form/FormSheet";
import TextField from "@components/form/TextField";
import { useApiForm } from "@hooks/useApiForm";
import { useSheet } from "@hooks/useSheet";

/** A button that opens a one-field form. `onSubmit({ id, text })` saves it. Other props go to the TextField. */
const AddTextButton = ({ title, draftKey, onSubmit, ...fieldProps }) => {
  const { t } = useTranslation();
  const sheet = useSheet();

  const form = useApiForm({
    draftKey,
    defaultValues: { text: "" },
    async onSubmit({ text }, { clientId }) {
      await onSubmit({ id: clientId, text });
      sheet.close();
      form.reset({ text: "" });
    },
  });

  return (
    <>
      <Button title={title} icon={Plus} onPress={sheet.open} />
      <FormSheet
        sheet={sheet}
        form={form}
        title={title}
        submitTitle={t("common.save")}
      >
        <TextField name="text" isRequired multiline autoFocus {...fieldProps} />
      </FormSheet>
    </>
  );
};

export default AddTextButton;
