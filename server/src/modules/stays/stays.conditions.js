import { and, eq, gte, lt, lte, or } from "drizzle-orm";
import { bookings } from "../../db/schema/bookings.js";

/** Matches the bookings that are in-house on `today`. A past arrival counts, because not every hostel sets the status in_house. */
export function isBookingInHouse(today) {
  return and(
    lte(bookings.arrival, today),
    gte(bookings.departure, today),
    or(
      eq(bookings.status, "in_house"),
      and(eq(bookings.status, "confirmed"), lt(bookings.arrival, today)),
    ),
  );
}
