import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Download from "lucide-react-native/icons/download";
import { useGetInsightsQuery } from "@api";
import { spacing } from "@assets/scales";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SegmentedControl from "@components/SegmentedControl";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import { useCurrentHostel } from "@hooks/useAccount";
import routeNames from "@utils/routeNames";
import InsightsReport from "./InsightsReport";
import InsightsSkeleton from "./InsightsSkeleton";

const DAY_COUNTS = [7, 30, 90];

function hasGuestActivity({
  responseCount,
  orderCount,
  phoneCheckInPct,
  medianFirstReplySeconds,
}) {
  return (
    responseCount > 0 ||
    orderCount > 0 ||
    phoneCheckInPct > 0 ||
    medianFirstReplySeconds !== null
  );
}

const InsightsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(30);
  const insightsQuery = useGetInsightsQuery({
    hostelId: useCurrentHostel().id,
    dayCount,
  });

  const emptyState = (
    <EmptyState
      image="emptySearch"
      title={t("insights.emptyTitle")}
      message={t("insights.emptyMessage")}
      action={{
        title: t("insights.emptyAction"),
        onPress: () => navigation.navigate(routeNames.poster),
      }}
    />
  );

  return (
    <Screen
      title={t("insights.title")}
      headerActions={
        <IconButton
          icon={Download}
          label={t("dataExport.title")}
          onPress={() =>
            navigation.navigate(routeNames.dataExport, { dayCount })
          }
        />
      }
    >
      <ScreenScrollView
        onRefresh={insightsQuery.refetch}
        contentStyle={styles.content}
      >
        <SegmentedControl
          label={t("insights.period")}
          options={DAY_COUNTS.map((value) => ({
            value,
            label: t("insights.days", { dayCount: value }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
        <QueryContent query={insightsQuery} skeleton={<InsightsSkeleton />}>
          {(insights) =>
            [insights.current, insights.previous].some(hasGuestActivity) ? (
              <InsightsReport insights={insights} />
            ) : (
              emptyState
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

export default InsightsScreen;
