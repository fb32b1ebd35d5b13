import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { api } from "@api";
import ChipGroup from "@components/ChipGroup";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { usePagedQuery } from "@hooks/usePagedQuery";
import { selectIsPermissionMissing } from "@redux/slices/notificationsSlice";
import { useRouteParamState } from "@screens/Chat/useRouteParamState";
import NotificationsDeniedBanner from "@screens/Notifications/NotificationsDeniedBanner";
import StaffRequestRow from "./StaffRequestRow";

const FILTERS = ["active", "unclaimed", "mine", "resolved"];

const StaffRequestList = ({ requestCounts = {} }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useRouteParamState("filter", "active");
  const nowMs = useCurrentTime();
  const isPermissionMissing = useSelector(selectIsPermissionMissing);
  const requestsQuery = usePagedQuery(api.endpoints.listStaffRequestsPages, {
    hostelId: useCurrentHostel().id,
    filter,
  });
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: [t(`staffInbox.filters.${value}`), requestCounts[value]]
      .filter(Boolean)
      .join(" "),
  }));

  return (
    <>
      <ChipGroup
        label={t("common.filter")}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      <QueryList
        query={requestsQuery}
        header={isPermissionMissing && <NotificationsDeniedBanner />}
        emptyState={
          <EmptyState
            image="allDone"
            title={t(`staffInbox.emptyTitles.${filter}`)}
            message={t("staffInbox.emptyRequestsMessage")}
          />
        }
        renderItem={({ item }) => (
          <StaffRequestRow request={item} nowMs={nowMs} />
        )}
      />
    </>
  );
};

export default StaffRequestList;
