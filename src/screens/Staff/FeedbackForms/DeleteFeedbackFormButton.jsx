import { useTranslation } from "react-i18next";
import { useDeleteFeedbackFormMutation } from "@api";
import Button from "@components/Button";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useSheet } from "@hooks/useSheet";

const DeleteFeedbackFormButton = ({ feedbackForm, onDeleted }) => {
  const { t } = useTranslation();
  const [deleteFeedbackForm] = useDeleteFeedbackFormMutation();
  const sheet = useSheet();

  async function handleConfirm() {
    await deleteFeedbackForm({ id: feedbackForm.id }).unwrap();
    onDeleted();
  }

  return (
    <>
      <Button
        title={t("feedbackForms.delete")}
        variant="secondaryDestructive"
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t("feedbackForms.deleteTitle", {
          name: t(`feedbackForms.names.${feedbackForm.trigger}`),
        })}
        message={t("feedbackForms.deleteMessage")}
        confirmTitle={t("feedbackForms.delete")}
        onConfirm={handleConfirm}
      />
    </>
  );
};

export default DeleteFeedbackFormButton;
