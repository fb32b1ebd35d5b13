import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import { spacing } from "@assets/scales";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import Column from "@components/Column";
import InfoRow from "@components/InfoRow";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import ProgressBar from "@components/ProgressBar";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import { useCurrentHostel } from "@hooks/useAccount";
import { formatLocalDateTime } from "@utils/dates";
import ActivityHeader from "./ActivityHeader";
import { isActivityOpen } from "./activityRules";

/** @param {{ activity: import("@api/generated/schema").Activity }} props */
const ActivityOverview = ({ activity }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();
  const {
    startsAt,
    meetingPoint,
    members,
    memberCount,
    cap,
    creatorId,
    status,
  } = activity;
  const memberCountText = t("activity.memberCount", { memberCount, cap });

  return (
    <>
      <ActivityHeader activity={activity} />
      {!isActivityOpen(activity) && (
        <Notice tone="warning" message={t(`activity.closedNotice.${status}`)} />
      )}
      <RowGroup>
        <InfoRow
          icon={CalendarDays}
          title={formatLocalDateTime(startsAt, timezone)}
          subtitle={t("activity.hostelTime")}
          style={styles.infoRow}
        />
        <InfoRow
          icon={MapPin}
          title={meetingPoint}
          subtitle={t("activity.meetingPoint")}
          style={styles.infoRow}
        />
      </RowGroup>
      <Column gap="sm">
        <SectionHeader title={memberCountText} />
        <ProgressBar fraction={memberCount / cap} label={memberCountText} />
        <RowGroup isPlain>
          {members.map(({ userId, displayName }) => (
            <ListRow
              key={userId}
              leading={<Avatar name={displayName} size={36} />}
              title={displayName}
              badge={
                userId === creatorId && (
                  <Badge tone="info" label={t("activity.creator")} />
                )
              }
            />
          ))}
        </RowGroup>
      </Column>
    </>
  );
};

const styles = StyleSheet.create({ infoRow: { paddingVertical: spacing.md } });

export default ActivityOverview;
