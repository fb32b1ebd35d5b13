import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { users } from "./users.js";

export const bookingStatus = pgEnum("booking_status", [
  "confirmed",
  "in_house",
  "checked_out",
  "cancelled",
]);

export const bookings = pgTable(
  "bookings",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    pmsBookingId: text(),
    reference: text().notNull(),
    channelReference: text(),
    surname: text().notNull(),
    firstName: text(),
    // Set only when the source has one name column that does not mark the surname.
    fullName: text(),
    // The folded first name and surname, for search.
    searchName: text().notNull(),
    arrival: date().notNull(),
    departure: date().notNull(),
    room: text(),
    guestCount: integer(),
    status: bookingStatus().notNull(),
    // Timestamp of the newest PMS event applied to this row.
    pmsUpdatedAt: instant(),
    // Set for a manual booking.
    createdBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.hostelId, table.pmsBookingId),
    index().on(table.createdBy),
    index().on(table.reference),
    index().on(table.channelReference),
    index().on(table.hostelId, table.arrival, table.id),
    index().on(table.hostelId, table.departure),
  ],
);
