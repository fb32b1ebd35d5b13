import { useTranslation } from "react-i18next";
import { useGetStayQuery } from "@api";
import Notice from "@components/Notice";
import PersonHeader from "@components/PersonHeader";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import DetailSkeleton from "@components/states/DetailSkeleton";
import QueryContent from "@components/states/QueryContent";
import { formatStayRange } from "@utils/dates";
import { joinDetails } from "@utils/text";
import BookingStatusBadge from "../Bookings/BookingStatusBadge";
import BookingStatusButton from "../Bookings/BookingStatusButton";
import GuestStayRows from "./GuestStayRows";

/** @param {{ stay: import("@api/generated/schema").Stay }} props */
const GuestDetail = ({ stay }) => {
  const { t } = useTranslation();
  const { booking } = stay;
  const name = stay.displayName ?? t("common.deletedUser");

  return (
    <>
      <PersonHeader
        name={name}
        subtitle={joinDetails([booking.room, formatStayRange(booking)])}
        trailing={<BookingStatusBadge status={booking.status} />}
      />
      {stay.accessStatus === "removed" && (
        <Notice tone="warning" message={t("guestDetail.removed")} />
      )}
      <GuestStayRows stay={stay} name={name} />
    </>
  );
};

const GuestDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const stayQuery = useGetStayQuery({ id: route.params.stayId });

  return (
    <Screen
      title={t("guestDetail.title")}
      footer={
        stayQuery.currentData && (
          <BookingStatusButton booking={stayQuery.currentData.booking} />
        )
      }
    >
      <ScreenScrollView onRefresh={stayQuery.refetch}>
        <QueryContent query={stayQuery} skeleton={<DetailSkeleton />}>
          {(stay) => <GuestDetail stay={stay} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default GuestDetailScreen;
