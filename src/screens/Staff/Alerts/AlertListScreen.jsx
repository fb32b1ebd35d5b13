import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { api } from "@api";
import { spacing } from "@assets/scales";
import Screen from "@components/screen/Screen";
import SegmentedControl from "@components/SegmentedControl";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import TextCardListSkeleton from "@screens/common/TextCardListSkeleton";
import AlertCard from "./AlertCard";

const FILTERS = ["unresolved", "resolved"];

const AlertListScreen = ({ route }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params?.filter ?? "unresolved");
  const alertsQuery = usePagedQuery(api.endpoints.listAlertsPages, {
    hostelId: useCurrentHostel().id,
    filter,
  });

  return (
    <Screen title={t("alerts.title")}>
      <SegmentedControl
        label={t("common.filter")}
        options={FILTERS.map((value) => ({
          value,
          label: t(`alerts.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
        style={styles.filter}
      />
      <QueryList
        query={alertsQuery}
        separator="gap"
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            image="allDone"
            title={t(`alerts.emptyTitles.${filter}`)}
            message={t("alerts.emptyMessage")}
          />
        }
        renderItem={({ item }) => <AlertCard alert={item} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

export default AlertListScreen;
