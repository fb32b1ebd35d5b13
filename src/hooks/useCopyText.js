import { useTranslation } from "react-i18next";
import { showSuccessToast } from "@utils/toasts";
import { useDevice } from "./useDevice";

/** Returns a function that puts `text` on the clipboard and confirms that with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useDevice();

  return (text) => {
    clipboard.copyText(text);
    showSuccessToast(t("common.copied"));
  };
}
