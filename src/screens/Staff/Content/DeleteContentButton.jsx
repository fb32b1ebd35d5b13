import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import Button from "@components/Button";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";
import { showSuccessToast } from "@utils/toasts";

/** Confirms by `name`, calls `onDelete`, clears the draft of `form` and closes the editor. */
const DeleteContentButton = ({ form, title, name, message, onDelete }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();

  async function deleteAndClose() {
    await onDelete();
    form.clearDraft();
    navigation.goBack();
    showSuccessToast(t("content.deleted"));
  }

  return (
    <>
      <Button
        title={title}
        icon={Trash}
        variant="secondaryDestructive"
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("content.deleteTitle", { name })}
        message={message}
        confirmTitle={t("common.delete")}
        onConfirm={deleteAndClose}
      />
    </>
  );
};

export default DeleteContentButton;
