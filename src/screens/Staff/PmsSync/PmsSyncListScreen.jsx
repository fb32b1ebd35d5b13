import { useState } from "react";
import { useTranslation } from "react-i18next";
import Unplug from "lucide-react-native/icons/unplug";
import { api } from "@api";
import ChipGroup from "@components/ChipGroup";
import Column from "@components/Column";
import Notice from "@components/Notice";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import { useDashboardQuery } from "../Dashboard/useDashboardQuery";
import PmsSyncItemCard from "./PmsSyncItemCard";

const FILTERS = ["all", "failed", "pending", "synced"];

const PmsSyncListSkeleton = () => (
  <Column gap="md">
    {Array.from({ length: 5 }, (item, index) => (
      <Skeleton key={index} height={72} />
    ))}
  </Column>
);

const PmsSyncListScreen = ({ route }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params?.filter ?? "all");
  const itemsQuery = usePagedQuery(api.endpoints.listPmsSyncItemsPages, {
    hostelId: useCurrentHostel().id,
    status: filter === "all" ? undefined : filter,
  });
  const isDisconnected =
    useDashboardQuery().currentData?.pms.isConnected === false;
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`pmsSync.filters.${value}`),
  }));

  return (
    <Screen title={t("pmsSync.title")}>
      <ChipGroup
        label={t("common.filter")}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      <QueryList
        query={itemsQuery}
        separator="gap"
        skeleton={<PmsSyncListSkeleton />}
        header={
          isDisconnected && (
            <Notice
              icon={Unplug}
              title={t("pmsSync.status.notConnected")}
              message={t("pmsSync.notConnectedMessage")}
            />
          )
        }
        emptyState={
          <EmptyState
            image="allDone"
            title={t("pmsSync.emptyTitle")}
            message={t("pmsSync.emptyMessage")}
          />
        }
        renderItem={({ item }) => <PmsSyncItemCard item={item} />}
      />
    </Screen>
  );
};

export default PmsSyncListScreen;
