import { useTranslation } from "react-i18next";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import {
  useGetStayQuery,
  useGetStayTimelineQuery,
  useListAlertsQuery,
} from "@api";
import IconButton from "@components/IconButton";
import Notice from "@components/Notice";
import PersonHeader from "@components/PersonHeader";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import { useCurrentHostel, useMe } from "@hooks/useAccount";
import { useRefreshAll } from "@hooks/useRefreshAll";
import ScoreBadge from "@screens/common/Feedback/ScoreBadge";
import { formatStayRange } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import AlertButtons from "../Alerts/AlertButtons";
import { getAlertStatusText } from "../Alerts/alertStatusText";
import BookingStatusBadge from "../Bookings/BookingStatusBadge";
import BookingStatusButton from "../Bookings/BookingStatusButton";
import GuestActions from "./GuestActions";
import GuestBookingStatus from "./GuestBookingStatus";
import GuestDetailSkeleton from "./GuestDetailSkeleton";
import GuestStayRows from "./GuestStayRows";
import GuestTimeline from "./GuestTimeline";

/** @param {{ stay: import("@api/generated/schema").Stay }} props */
const GuestDetail = ({ stay, alert, timelineQuery }) => {
  const { t } = useTranslation();
  const userId = useMe().user.id;
  const { booking } = stay;
  const name = stay.displayName ?? t("common.deletedUser");
  const latestScore = timelineQuery.currentData?.events.find(
    (event) => event.score,
  )?.score;

  return (
    <>
      <PersonHeader
        name={name}
        subtitle={joinDetails([booking.room, formatStayRange(booking)])}
        trailing={
          latestScore ? (
            <ScoreBadge score={latestScore} />
          ) : (
            <BookingStatusBadge status={booking.status} />
          )
        }
      />
      {stay.accessStatus === "removed" && (
        <Notice tone="warning" message={t("guestDetail.removed")} />
      )}
      {alert?.status === "claimed" && alert.claimedBy !== userId && (
        <Notice message={getAlertStatusText(alert, { userId })} />
      )}
      <GuestActions stay={stay} />
      {alert && <GuestBookingStatus booking={booking} />}
      <GuestTimeline stay={stay} timelineQuery={timelineQuery} />
      <GuestStayRows stay={stay} name={name} />
    </>
  );
};

const GuestFooter = ({ stay, alert }) =>
  alert ? (
    <AlertButtons alert={alert} stay={stay} />
  ) : (
    <BookingStatusButton booking={stay.booking} />
  );

const GuestDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { stayId } = route.params;
  const stayQuery = useGetStayQuery({ id: stayId });
  const timelineQuery = useGetStayTimelineQuery({ id: stayId });
  const alertsQuery = useListAlertsQuery({
    hostelId: useCurrentHostel().id,
    stayId,
  });
  const refreshAll = useRefreshAll();
  const stay = getVisibleData(stayQuery);
  const alert = alertsQuery.currentData?.items[0];

  const joinQrButton = stay && stay.booking.status !== "cancelled" && (
    <IconButton
      icon={QrCodeIcon}
      label={t("booking.showJoinQr")}
      onPress={() =>
        navigation.navigate(routeNames.joinQr, {
          bookingId: stay.bookingId,
          reference: stay.booking.reference,
        })
      }
    />
  );

  return (
    <Screen
      title={t("guestDetail.title")}
      headerActions={joinQrButton}
      footer={
        stay &&
        !alertsQuery.isLoading && <GuestFooter stay={stay} alert={alert} />
      }
    >
      <ScreenScrollView onRefresh={refreshAll}>
        <QueryContent query={stayQuery} skeleton={<GuestDetailSkeleton />}>
          {() => (
            <GuestDetail
              stay={stay}
              alert={alert}
              timelineQuery={timelineQuery}
            />
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default GuestDetailScreen;
