import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@utils/errorMessages";
import AppText from "../AppText";
import Button from "../Button";
import Column from "../Column";
import Notice from "../Notice";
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
  const [error, setError] = useState(null);

  function close() {
    setError(null);
    sheet.close();
  }

  async function handleConfirm() {
    await onConfirm();
    close();
  }

  return (
    <Sheet sheet={{ ...sheet, close }} title={title}>
      <AppText color="textSecondary">{message}</AppText>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Column gap="sm">
        <Button
          title={confirmTitle}
          variant={variant}
          requiresConnection={requiresConnection}
          onPress={handleConfirm}
          onError={setError}
        />
        <Button
          title={cancelTitle ?? t("common.cancel")}
          variant="secondary"
          onPress={close}
        />
      </Column>
    </Sheet>
  );
};

export default ConfirmSheet;
