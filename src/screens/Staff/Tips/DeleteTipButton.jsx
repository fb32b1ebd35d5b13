import { useTranslation } from "react-i18next";
import Trash from "lucide-react-native/icons/trash";
import { useDeleteTipMutation } from "@api";
import IconButton from "@components/IconButton";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";
import { showSuccessToast } from "@utils/toasts";

const DeleteTipButton = ({ tip, onDeleted }) => {
  const { t } = useTranslation();
  const [deleteTip] = useDeleteTipMutation();
  const confirmSheet = useSheet();

  async function handleConfirm() {
    await deleteTip({ id: tip.id }).unwrap();
    showSuccessToast(t("tipEditor.deleted"));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("tipEditor.delete")}
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        sheet={confirmSheet}
        title={t("tipEditor.deleteTitle", { title: tip.title })}
        message={t("tipEditor.deleteMessage")}
        confirmTitle={t("common.delete")}
        onConfirm={handleConfirm}
      />
    </>
  );
};

export default DeleteTipButton;
