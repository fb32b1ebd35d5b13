import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { useCurrentHostel } from "@hooks/useAccount";
import { useDevice } from "@hooks/useDevice";
import { useExternalApps } from "@hooks/useExternalApps";
import { retryMessage } from "@redux/outboxThunks";
import { outboxMessageRemoved } from "@redux/slices/outboxSlice";
import { formatLocalDateTime } from "@utils/dates";
import { getErrorMessage } from "@utils/errorMessages";
import { useModerationActions } from "../Community/useModerationActions";
import ActionMenuSheet from "./ActionMenuSheet";
import { listUrls } from "./textLinks";

const MessageActionSheet = ({ message, canRetry, isCommunity, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clipboard } = useDevice();
  const { openUrl } = useExternalApps();
  const { timezone } = useCurrentHostel();
  const moderationActions = useModerationActions(message);
  const { id, text, createdAt, deliveryStatus, errorCode } = message;
  const hasFailed = deliveryStatus === "failed";

  const linkActions = listUrls(text ?? "").map((url) => ({
    title: url,
    icon: ExternalLink,
    isAvailableOffline: true,
    run: () => openUrl(url),
  }));
  const copyAction = {
    title: t("common.copy"),
    icon: Copy,
    isAvailableOffline: true,
    successText: t("common.copied"),
    run: () => clipboard.copyText(text),
  };
  const retryAction = {
    title: t("common.retry"),
    icon: RotateCw,
    run: () => dispatch(retryMessage(message)),
  };
  const deleteAction = {
    title: t("common.delete"),
    icon: Trash,
    isDestructive: true,
    isAvailableOffline: true,
    run: () => dispatch(outboxMessageRemoved(id)),
  };
  const menu = {
    title: hasFailed
      ? t("chat.notSent")
      : formatLocalDateTime(createdAt, timezone),
    message: hasFailed ? getErrorMessage({ code: errorCode }) : text,
    actions: [
      ...linkActions,
      ...(text ? [copyAction] : []),
      ...(canRetry ? [retryAction] : []),
      ...(hasFailed ? [deleteAction] : []),
      ...(isCommunity && !deliveryStatus ? moderationActions : []),
    ],
  };

  return (
    menu.actions.length > 0 && <ActionMenuSheet menu={menu} onClose={onClose} />
  );
};

export default MessageActionSheet;
