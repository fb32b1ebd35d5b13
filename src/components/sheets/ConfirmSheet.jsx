import { useTranslation } from "react-i18next";
import AppText from "../AppText";
import Button from "../Button";
import Column from "../Column";
import Sheet from "./Sheet";

/** Asks before a destructive action. It closes when `onConfirm` resolves and shows the error when it rejects. */
const ConfirmSheet = ({
  sheet,
  title,
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  variant = "destructive",
  requiresConnection = true,
}) => {
  const { t } = useTranslation();

  async function handleConfirm() {
    await onConfirm();
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={title}>
      <AppText color="textSecondary">{message}</AppText>
      <Column gap="sm">
        <Button
          title={confirmTitle}
          variant={variant}
          requiresConnection={requiresConnection}
          onPress={handleConfirm}
        />
        <Button
          title={cancelTitle ?? t("common.cancel")}
          variant="secondary"
          onPress={sheet.close}
        />
      </Column>
    </Sheet>
  );
};

export default ConfirmSheet;
