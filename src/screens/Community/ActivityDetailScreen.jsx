import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { radii } from "@assets/scales";
import Button from "@components/Button";
import Column from "@components/Column";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import EmptyState from "@components/states/EmptyState";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import RowListSkeleton from "@components/states/RowListSkeleton";
import Skeleton from "@components/states/Skeleton";
import { useMode } from "@hooks/useAccount";
import routeNames from "@utils/routeNames";
import { useUnreadCount } from "../Chat/useUnreadCount";
import ActivityJoinButton from "./ActivityJoinButton";
import ActivityOptionsButton from "./ActivityOptionsButton";
import ActivityOverview from "./ActivityOverview";
import { useActivityQuery } from "./useActivityQuery";

const ActivitySkeleton = () => (
  <Column gap="lg">
    <Skeleton height={140} radius={radii.sheet} />
    <Skeleton height={138} />
    <RowListSkeleton rowCount={3} />
  </Column>
);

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

const ActivityDetailScreen = ({ navigation, route }) => {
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
            action={{ title: t("common.back"), onPress: navigation.goBack }}
          />
        ) : (
          <QueryContent query={activityQuery} skeleton={<ActivitySkeleton />}>
            {() => <ActivityOverview activity={activity} />}
          </QueryContent>
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default ActivityDetailScreen;
