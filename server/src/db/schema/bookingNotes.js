import { index, pgTable, text } from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { bookings } from "./bookings.js";
import { hostels } from "./hostels.js";
import { users } from "./users.js";

export const bookingNotes = pgTable(
  "booking_notes",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    bookingId: foreignId(bookings).notNull(),
    authorId: foreignId(users, "set null"),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.bookingId, table.createdAt, table.id),
    index().on(table.authorId),
  ],
);
