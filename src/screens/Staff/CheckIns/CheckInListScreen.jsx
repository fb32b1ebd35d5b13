import { useState } from "react";
import { useTranslation } from "react-i18next";
import ScanLine from "lucide-react-native/icons/scan-line";
import { api } from "@api";
import Avatar from "@components/Avatar";
import ChipGroup from "@components/ChipGroup";
import IconButton from "@components/IconButton";
import ListRow from "@components/ListRow";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { usePagedQuery } from "@hooks/usePagedQuery";
import { formatRelativeDate, formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import PmsSyncBadge from "../PmsSync/PmsSyncBadge";

const STATUSES = ["submitted", "confirmed", "rejected"];

/** @param {{ checkIn: import("@api/generated/schema").CheckInListItem }} props */
const CheckInRow = ({ checkIn, onPress }) => {
  const { timezone } = useCurrentHostel();
  const nowMs = useCurrentTime();
  const isNarrow = useIsNarrowLayout();
  const { fullName, arrivalTime, booking, pmsSync, updatedAt } = checkIn;
  const statusProps = pmsSync
    ? { badge: <PmsSyncBadge status={pmsSync} /> }
    : { value: formatTimeAgo(updatedAt, nowMs) };

  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={joinDetails([
        `${formatRelativeDate(booking.arrival, timezone)} ${arrivalTime}`,
        !isNarrow && booking.room,
      ])}
      trailing={null}
      onPress={onPress}
      {...statusProps}
    />
  );
};

const CheckInListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [status, setStatus] = useState("submitted");
  const checkInsQuery = usePagedQuery(api.endpoints.listCheckInsPages, {
    hostelId: useCurrentHostel().id,
    status,
  });
  const statusOptions = STATUSES.map((value) => ({
    value,
    label: t(`checkInStatus.${value}`),
  }));

  return (
    <Screen
      hasLargeTitle
      title={t("checkInList.title")}
      headerActions={
        <IconButton
          icon={ScanLine}
          label={t("checkInQrScanner.title")}
          variant="primary"
          onPress={() => navigation.navigate(routeNames.checkInQrScanner)}
        />
      }
    >
      <ChipGroup
        label={t("common.filter")}
        options={statusOptions}
        value={status}
        onChange={setStatus}
      />
      <QueryList
        query={checkInsQuery}
        emptyState={
          <EmptyState
            image={status === "submitted" ? "allDone" : "emptyInbox"}
            title={t(`checkInList.empty.${status}`)}
            message={t("checkInList.emptyMessage")}
          />
        }
        renderItem={({ item }) => (
          <CheckInRow
            checkIn={item}
            onPress={() =>
              navigation.navigate(routeNames.checkInReview, {
                checkInId: item.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
};

export default CheckInListScreen;
