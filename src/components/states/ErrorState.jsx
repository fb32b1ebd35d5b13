import { useTranslation } from "react-i18next";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { getErrorMessage } from "@utils/errorMessages";
import Notice from "../Notice";
import TextButton from "../TextButton";
import EmptyState from "./EmptyState";

const PRESENTATIONS = {
  NETWORK_ERROR: { image: "offline", titleKey: "states.offlineTitle" },
  TIMEOUT: { image: "error", titleKey: "states.timeoutTitle" },
};
const DEFAULT_PRESENTATION = { image: "error", titleKey: "states.errorTitle" };

const ErrorState = ({ error, isCompact = false, onRetry }) => {
  const { t } = useTranslation();
  const { image, titleKey } = PRESENTATIONS[error.code] ?? DEFAULT_PRESENTATION;

  if (isCompact) {
    return (
      <Notice
        tone="warning"
        message={t(titleKey)}
        action={
          <TextButton
            title={t("common.retry")}
            color="warning"
            onPress={onRetry}
          />
        }
      />
    );
  }
  return (
    <EmptyState
      image={image}
      title={t(titleKey)}
      message={getErrorMessage(error)}
      action={{ title: t("common.retry"), icon: RotateCw, onPress: onRetry }}
    />
  );
};

export default ErrorState;
