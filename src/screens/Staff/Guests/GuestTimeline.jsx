import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import SectionHeader from "@components/SectionHeader";
import QueryContent from "@components/states/QueryContent";
import RowListSkeleton from "@components/states/RowListSkeleton";
import TextButton from "@components/TextButton";
import Touchable from "@components/Touchable";
import { useMe } from "@hooks/useAccount";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { createThemedStyles } from "@hooks/useTheme";
import { formatRelativeDate, formatTimeAgo, getLocalDate } from "@utils/dates";
import { joinDetails } from "@utils/text";
import { describeTimelineEvent } from "./timelineDescriptions";

// Keeps the rows below the timeline within reach.
const RECENT_EVENT_COUNT = 5;

function formatEventTime(occurredAt, { timezone, nowMs }) {
  const date = getLocalDate(timezone, occurredAt);
  return date === getLocalDate(timezone, nowMs)
    ? formatTimeAgo(occurredAt, nowMs)
    : formatRelativeDate(date, timezone);
}

const TimelineRow = ({ event, stay, nowMs, isLast }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const userId = useMe().user.id;
  const { icon, tone, title, detail, route } = describeTimelineEvent(event, {
    stay,
    userId,
  });

  const content = (
    <View style={styles.row}>
      <Column align="center">
        <IconTile icon={icon} tone={tone} size={36} isRound />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={!isLast && styles.spacedText}>
        <AppText weight="medium" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {joinDetails([
            formatEventTime(event.occurredAt, {
              timezone: stay.hostel.timezone,
              nowMs,
            }),
            detail,
            event.pmsSync && t(`guestTimeline.pmsSync.${event.pmsSync}`),
          ])}
        </AppText>
      </Column>
    </View>
  );

  if (!route) {
    return content;
  }
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(route.name, route.params, { pop: true })
      }
    >
      {content}
    </Touchable>
  );
};

const GuestTimeline = ({ stay, timelineQuery }) => {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const allEvents = timelineQuery.currentData?.events ?? [];
  const events = isExpanded
    ? allEvents
    : allEvents.slice(0, RECENT_EVENT_COUNT);
  const hiddenCount = allEvents.length - events.length;

  return (
    <Column gap="md">
      <SectionHeader title={t("guestTimeline.title")} />
      <QueryContent
        query={timelineQuery}
        skeleton={<RowListSkeleton rowCount={4} />}
        isCompact
      >
        {() => (
          <View>
            {events.map((event, index) => (
              <TimelineRow
                key={`${event.type}:${event.id}`}
                event={event}
                stay={stay}
                nowMs={nowMs}
                isLast={index === events.length - 1}
              />
            ))}
            {hiddenCount > 0 && (
              <TextButton
                title={t("guestTimeline.showEarlier", { hiddenCount })}
                variant="small"
                onPress={() => setIsExpanded(true)}
              />
            )}
          </View>
        )}
      </QueryContent>
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: spacing.md, minHeight: sizes.touchTarget },
  connector: { flexGrow: 1, width: 2, backgroundColor: colors.border },
  spacedText: { paddingBottom: spacing.lg },
}));

export default GuestTimeline;
