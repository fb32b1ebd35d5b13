import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { api } from "@api";
import { spacing } from "@assets/scales";
import Column from "@components/Column";
import SectionHeader from "@components/SectionHeader";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import RowListSkeleton from "@components/states/RowListSkeleton";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import { formatRelativeDate, getLocalDate } from "@utils/dates";
import routeNames from "@utils/routeNames";
import ActivityCard from "./ActivityCard";
import { useCanParticipate } from "./useCommunityAccess";

const ActivityListSkeleton = () => (
  <Column gap="md" style={styles.dayHeader}>
    <Skeleton width="25%" height={22} />
    <CardListSkeleton>
      <RowListSkeleton rowCount={1} />
      <Skeleton width="45%" height={30} />
    </CardListSkeleton>
  </Column>
);

const ActivityList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: hostelId, timezone } = useCurrentHostel();
  const canParticipate = useCanParticipate();
  const activitiesQuery = usePagedQuery(api.endpoints.listActivitiesPages, {
    hostelId,
  });
  const dates = activitiesQuery.currentData?.items.map(({ startsAt }) =>
    getLocalDate(timezone, startsAt),
  );
  const planAction = {
    title: t("community.planFirst"),
    onPress: () => navigation.navigate(routeNames.newActivity),
  };

  return (
    <QueryList
      query={activitiesQuery}
      separator="gap"
      skeleton={<ActivityListSkeleton />}
      emptyState={
        <EmptyState
          image="emptyActivities"
          title={t("community.emptyActivitiesTitle")}
          message={t(
            canParticipate
              ? "community.emptyActivitiesMessage"
              : "errors.STAY_NOT_ACTIVE",
          )}
          action={canParticipate ? planAction : undefined}
        />
      }
      renderItem={({ item, index }) => (
        <Column gap="md">
          {dates[index] !== dates[index - 1] && (
            <View style={styles.dayHeader}>
              <SectionHeader
                title={formatRelativeDate(dates[index], timezone)}
              />
            </View>
          )}
          <ActivityCard activity={item} />
        </Column>
      )}
    />
  );
};

const styles = StyleSheet.create({ dayHeader: { paddingTop: spacing.sm } });

export default ActivityList;
