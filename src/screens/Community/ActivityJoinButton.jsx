import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import { useJoinActivityMutation } from "@api";
import Button from "@components/Button";
import { isActivityOpen } from "./activityStatus";
import { useCanParticipate } from "./useCommunityAccess";

/** Returns why a user who is not a member cannot join, or null. */
function getUnavailableKey({ status, memberCount, cap }) {
  if (status !== "scheduled") {
    return `activity.status.${status}`;
  }
  return memberCount >= cap ? "errors.ACTIVITY_FULL" : null;
}

const ActivityJoinButton = ({ activity, isSmall, onMemberPress }) => {
  const { t } = useTranslation();
  const canParticipate = useCanParticipate();
  const [joinActivity] = useJoinActivityMutation();
  const unavailableKey = getUnavailableKey(activity);

  if (activity.isMember && isActivityOpen(activity)) {
    return (
      <Button
        title={t("activity.going")}
        icon={Check}
        variant="accent"
        isSmall={isSmall}
        onPress={onMemberPress}
      />
    );
  }
  return (
    <Button
      title={t(unavailableKey ?? "activity.join")}
      isSmall={isSmall}
      isDisabled={Boolean(unavailableKey) || !canParticipate}
      requiresConnection
      onPress={() => joinActivity({ id: activity.id }).unwrap()}
    />
  );
};

export default ActivityJoinButton;
