import { useState } from "react";
import { useTranslation } from "react-i18next";
import VolumeX from "lucide-react-native/icons/volume-x";
import { api } from "@api";
import ChipGroup from "@components/ChipGroup";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import RowListSkeleton from "@components/states/RowListSkeleton";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import routeNames from "@utils/routeNames";
import ReportCard from "./ReportCard";

const STATUSES = ["open", "resolved"];

const ReportListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [status, setStatus] = useState("open");
  const reportsQuery = usePagedQuery(api.endpoints.listReportsPages, {
    hostelId: useCurrentHostel().id,
    status,
  });

  return (
    <Screen
      title={t("reportList.title")}
      headerActions={
        <IconButton
          icon={VolumeX}
          label={t("mutedGuestList.title")}
          onPress={() => navigation.navigate(routeNames.mutedGuestList)}
        />
      }
    >
      <ChipGroup
        label={t("common.filter")}
        options={STATUSES.map((value) => ({
          value,
          label: t(`reportList.filters.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <QueryList
        query={reportsQuery}
        separator="gap"
        skeleton={
          <CardListSkeleton>
            <RowListSkeleton rowCount={1} />
            <Skeleton height={68} />
            <Skeleton width="40%" height={24} />
          </CardListSkeleton>
        }
        emptyState={
          <EmptyState
            image="allDone"
            title={t("reportList.emptyTitle")}
            message={t("reportList.emptyMessage")}
          />
        }
        renderItem={({ item }) => <ReportCard key={item.id} report={item} />}
      />
    </Screen>
  );
};

export default ReportListScreen;
