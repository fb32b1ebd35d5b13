import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import Button from "@components/Button";
import InfoRow from "@components/InfoRow";
import ListRow from "@components/ListRow";
import Notice from "@components/Notice";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import DetailSkeleton from "@components/states/DetailSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import { useCurrentHostel, useMode } from "@hooks/useAccount";
import { formatLocalDateTime } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { useUnreadCount } from "../Chat/useUnreadCount";
import ActivityJoinButton from "./ActivityJoinButton";
import ActivityOptionsButton from "./ActivityOptionsButton";
import { isActivityOpen } from "./activityStatus";
import { useActivityQuery } from "./useActivityQuery";

/** @param {{ activity: import("@api/generated/schema").Activity }} props */
const ActivityOverview = ({ activity }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();
  const {
    title,
    startsAt,
    meetingPoint,
    members,
    memberCount,
    cap,
    creatorId,
    status,
  } = activity;

  return (
    <>
      <AppText variant="display" role="heading" aria-level={2}>
        {title}
      </AppText>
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
      <SectionHeader title={t("activity.memberCount", { memberCount, cap })} />
      <RowGroup>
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
    </>
  );
};

const ActivityButtons = ({ activity }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount(({ id }) => id === activity.id);
  const canReadChat = useMode() === "staff" || activity.isMember;

  return (
    <>
      {!activity.isMember && <ActivityJoinButton activity={activity} />}
      {canReadChat && (
        <Button
          title={
            unreadCount > 0
              ? t("activity.openUnreadChat", { unreadCount })
              : t("activity.openChat")
          }
          icon={MessageCircle}
          variant={activity.isMember ? "primary" : "secondary"}
          onPress={() =>
            navigation.navigate(routeNames.activityChat, {
              activityId: activity.id,
            })
          }
        />
      )}
    </>
  );
};

const ActivityDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const activityQuery = useActivityQuery(route.params.activityId);
  const activity = getVisibleData(activityQuery);

  return (
    <Screen
      title={t("activity.title")}
      headerActions={activity && <ActivityOptionsButton activity={activity} />}
      footer={activity && <ActivityButtons activity={activity} />}
    >
      <ScreenScrollView>
        {activityQuery.error?.status === 404 ? (
          <EmptyState
            image="emptyActivities"
            title={t("activity.unavailable")}
            message={t("errors.ACTIVITY_NOT_FOUND")}
          />
        ) : (
          <QueryContent query={activityQuery} skeleton={<DetailSkeleton />}>
            {() => <ActivityOverview activity={activity} />}
          </QueryContent>
        )}
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ infoRow: { paddingVertical: spacing.md } });

export default ActivityDetailScreen;
