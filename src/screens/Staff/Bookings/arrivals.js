import sortBy from "lodash/sortBy";

/** The API's largest page, so that one day's arrivals are sorted together. */
export const ARRIVALS_PAGE_SIZE = 200;

const hasArrived = (booking) => booking.status !== "confirmed";

export const getArrivalTime = ({ guests }) =>
  guests.find((guest) => guest.arrivalTime)?.arrivalTime;

/** Puts the bookings that are expected next first. */
export const sortArrivals = (bookings) =>
  sortBy(bookings, [hasArrived, getArrivalTime, "surname"]);
