import { useTranslation } from "react-i18next";
import truncate from "lodash/truncate";
import Ban from "lucide-react-native/icons/ban";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import VolumeX from "lucide-react-native/icons/volume-x";
import {
  useBlockUserMutation,
  useHideMessageMutation,
  useMuteUserMutation,
  useRemoveActivityMutation,
  useReportMessageMutation,
  useRestoreMessageMutation,
} from "@api";
import { useCurrentHostel, useMe, useMode } from "@hooks/useAccount";

const REPORT_REASONS = ["harassment", "inappropriate", "spam", "other"];

// German puts the verb after the name, where a long name would push it out of a menu row.
const shortenName = (name) => truncate(name, { length: 24, omission: "…" });

function useGuestActions({ id, authorId, authorName: name, isFromStaff }) {
  const { t } = useTranslation();
  const [reportMessage] = useReportMessageMutation();
  const [blockUser] = useBlockUserMutation();

  const reasonActions = REPORT_REASONS.map((reason) => ({
    title: t(`moderation.reasons.${reason}`),
    successText: t("moderation.reported"),
    run: () => reportMessage({ id, body: { reason } }).unwrap(),
  }));
  const reportAction = {
    title: t("moderation.report"),
    icon: Flag,
    submenu: {
      title: t("moderation.reportTitle"),
      message: t("moderation.reportMessage"),
      actions: reasonActions,
    },
  };
  const blockAction = {
    title: t("moderation.block", { name: shortenName(name) }),
    icon: Ban,
    successText: t("moderation.blocked", { name }),
    run: () => blockUser({ id: authorId }).unwrap(),
    confirmation: {
      title: t("moderation.blockTitle", { name }),
      message: t("moderation.blockMessage"),
    },
  };

  return isFromStaff ? [reportAction] : [reportAction, blockAction];
}

function useStaffActions({
  id,
  authorId,
  authorName: name,
  isFromStaff,
  isAuthorMuted,
  activityId,
  status,
}) {
  const { t } = useTranslation();
  const hostelId = useCurrentHostel().id;
  const [hideMessage] = useHideMessageMutation();
  const [restoreMessage] = useRestoreMessageMutation();
  const [removeActivity] = useRemoveActivityMutation();
  const [muteUser] = useMuteUserMutation();

  const hideAction = {
    title: t("moderation.hide"),
    icon: EyeOff,
    successText: t("moderation.hidden"),
    run: () => hideMessage({ id }).unwrap(),
  };
  const restoreAction = {
    title: t("moderation.restore"),
    icon: Eye,
    successText: t("moderation.restored"),
    run: () => restoreMessage({ id }).unwrap(),
  };
  const removeAction = {
    title: t("moderation.removeActivity"),
    icon: Trash,
    successText: t("moderation.activityRemoved"),
    run: () => removeActivity({ id: activityId }).unwrap(),
    confirmation: {
      title: t("moderation.removeActivityTitle", { name }),
      message: t("moderation.removeActivityMessage"),
    },
  };
  const muteAction = {
    title: t("moderation.mute", { name: shortenName(name) }),
    icon: VolumeX,
    successText: t("moderation.muted", { name }),
    run: () => muteUser({ id: hostelId, userId: authorId }).unwrap(),
    confirmation: {
      title: t("moderation.muteTitle", { name }),
      message: t("moderation.muteMessage"),
    },
  };

  const actionsByStatus = activityId
    ? { visible: [removeAction], hidden: [] }
    : { visible: [hideAction], hidden: [restoreAction] };
  return [
    ...(actionsByStatus[status] ?? []),
    ...(isFromStaff || isAuthorMuted ? [] : [muteAction]),
  ];
}

/** @returns {import("../Chat/ActionMenuSheet").MenuAction[]} What the user may do about a community message. */
export function useModerationActions(message) {
  const mode = useMode();
  const { user } = useMe();
  const guestActions = useGuestActions(message);
  const staffActions = useStaffActions(message);

  if (mode === "staff") {
    return staffActions;
  }
  return message.authorId === user.id ? [] : guestActions;
}
