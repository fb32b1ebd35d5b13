import { useTranslation } from "react-i18next";
import CalendarX from "lucide-react-native/icons/calendar-x";
import LogOut from "lucide-react-native/icons/log-out";
import { useCancelActivityMutation, useLeaveActivityMutation } from "@api";
import { useMe } from "@hooks/useAccount";
import ActionMenuButton from "../Chat/ActionMenuButton";
import { getCreatorName, isActivityOpen } from "./activityRules";
import { useCanParticipate } from "./useCommunityAccess";
import { useModerationActions } from "./useModerationActions";

/** Moderation acts on the message that announced the activity. */
function getCardMessage(activity) {
  const { id, cardMessageId, creatorId, isCreatedByStaff, hidden } = activity;
  return {
    id: cardMessageId,
    activityId: id,
    authorId: creatorId,
    authorName: getCreatorName(activity),
    isFromStaff: isCreatedByStaff,
    status: hidden ? "hidden" : "visible",
  };
}

/** The creator can cancel, and any other member can leave. */
function useMemberAction({ id, title, creatorId }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const [cancelActivity] = useCancelActivityMutation();
  const [leaveActivity] = useLeaveActivityMutation();

  if (creatorId === user.id) {
    return {
      title: t("activity.cancel"),
      icon: CalendarX,
      run: () => cancelActivity({ id }).unwrap(),
      confirmation: {
        title: t("activity.cancelTitle", { title }),
        message: t("activity.cancelMessage"),
      },
    };
  }
  return {
    title: t("activity.leave"),
    icon: LogOut,
    run: () => leaveActivity({ id }).unwrap(),
    confirmation: {
      title: t("activity.leaveTitle", { title }),
      message: t("activity.leaveMessage"),
    },
  };
}

const ActivityOptionsButton = ({ activity }) => {
  const { t } = useTranslation();
  const canParticipate = useCanParticipate();
  const memberAction = useMemberAction(activity);
  const moderationActions = useModerationActions(getCardMessage(activity));
  const hasMemberAction =
    canParticipate && activity.isMember && isActivityOpen(activity);

  return (
    <ActionMenuButton
      label={t("chat.options")}
      menu={{
        title: activity.title,
        actions: hasMemberAction
          ? [memberAction, ...moderationActions]
          : moderationActions,
      }}
    />
  );
};

export default ActivityOptionsButton;
