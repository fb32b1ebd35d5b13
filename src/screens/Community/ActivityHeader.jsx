import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Card from "@components/Card";
import Column from "@components/Column";
import {
  getCreatorName,
  getJoinRestrictionKey,
  isActivityOpen,
  isUserAttending,
} from "./activityRules";

const StatusBadge = ({ activity }) => {
  const { t } = useTranslation();
  const { memberCount, cap } = activity;
  const restrictionKey = getJoinRestrictionKey(activity);

  if (isUserAttending(activity)) {
    return <Badge tone="primary" icon={Check} label={t("activity.going")} />;
  }
  if (restrictionKey) {
    return <Badge tone="overImage" label={t(restrictionKey)} />;
  }
  return (
    <Badge
      tone="overImage"
      label={t("activity.remainingCapacity", { count: cap - memberCount })}
    />
  );
};

const ActivityHeader = ({ activity }) => {
  const { t } = useTranslation();
  const isOpen = isActivityOpen(activity);

  return (
    <Card tone={isOpen ? "accent" : "neutral"} style={styles.header}>
      {isOpen && <StatusBadge activity={activity} />}
      <Column gap="xs" style={styles.texts}>
        <AppText variant="display" role="heading" aria-level={2}>
          {activity.title}
        </AppText>
        <AppText numberOfLines={2}>
          {t("activity.createdBy", { name: getCreatorName(activity) })}
        </AppText>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: "flex-start",
    gap: spacing.xl,
    borderRadius: radii.sheet,
  },
  texts: { alignSelf: "stretch" },
});

export default ActivityHeader;
