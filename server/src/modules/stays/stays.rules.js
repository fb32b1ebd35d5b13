import { addDays } from "../../calendar.js";

const CHECK_IN_LEAD_DAYS = 3;

export function getCheckInOpensOn(arrival) {
  return addDays(arrival, -CHECK_IN_LEAD_DAYS);
}

/** `today` is the calendar date in the hostel's time zone. */
export function isCheckInOpen({ arrival, departure, bookingStatus, today }) {
  const isBookingOpen =
    bookingStatus === "confirmed" || bookingStatus === "in_house";
  return (
    isBookingOpen && today >= getCheckInOpensOn(arrival) && today <= departure
  );
}
