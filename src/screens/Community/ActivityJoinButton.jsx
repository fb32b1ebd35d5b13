import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import { useJoinActivityMutation } from "@api";
import Button from "@components/Button";
import { getJoinRestrictionKey, isUserAttending } from "./activityRules";
import { useCanParticipate } from "./useCommunityAccess";

const ActivityJoinButton = ({ activity, isSmall, onMemberPress }) => {
  const { t } = useTranslation();
  const canParticipate = useCanParticipate();
  const [joinActivity] = useJoinActivityMutation();
  const restrictionKey = getJoinRestrictionKey(activity);

  if (isUserAttending(activity)) {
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
      title={t(restrictionKey ?? "activity.join")}
      isSmall={isSmall}
      isDisabled={Boolean(restrictionKey) || !canParticipate}
      requiresConnection
      onPress={() => joinActivity({ id: activity.id }).unwrap()}
    />
  );
};

export default ActivityJoinButton;
