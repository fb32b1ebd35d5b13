import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import ListRow from "@components/ListRow";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { formatStayRange } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import CheckInStatusBadge from "../CheckIns/CheckInStatusBadge";
import { getArrivalTime } from "./arrivals";
import BookingStatusBadge from "./BookingStatusBadge";

// For a group, the row shows the status that most needs attention.
const CHECK_IN_STATUS_PRIORITY = ["submitted", "rejected", "confirmed"];

export const getBookingName = ({ firstName, surname }) =>
  [firstName, surname].filter(Boolean).join(" ");

const ProgressBadge = ({ booking: { status, guests } }) => {
  const { t } = useTranslation();

  if (status !== "confirmed") {
    return <BookingStatusBadge status={status} />;
  }
  if (guests.length === 0) {
    return <Badge label={t("booking.notInApp")} />;
  }
  return (
    <CheckInStatusBadge
      status={CHECK_IN_STATUS_PRIORITY.find((checkInStatus) =>
        guests.some((guest) => guest.checkInStatus === checkInStatus),
      )}
    />
  );
};

/** @param {{ booking: import("@api/generated/schema").Booking }} props */
const BookingRow = ({ booking, isArrivingToday = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getBookingName(booking);
  const isNarrow = useIsNarrowLayout();
  const subtitle = isArrivingToday
    ? joinDetails([
        getArrivalTime(booking),
        booking.room,
        !isNarrow && t("stay.nights", { count: booking.nightCount }),
      ])
    : `${formatStayRange(booking)}\n${joinDetails([booking.room, booking.reference])}`;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      badge={<ProgressBadge booking={booking} />}
      onPress={() =>
        navigation.navigate(routeNames.bookingDetail, { bookingId: booking.id })
      }
    />
  );
};

export default BookingRow;
