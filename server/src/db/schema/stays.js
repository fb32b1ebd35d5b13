import { index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { bookings } from "./bookings.js";
import { hostels } from "./hostels.js";
import { users } from "./users.js";

export const stays = pgTable(
  "stays",
  {
    id: primaryId(),
    // Null after the account is deleted.
    userId: foreignId(users, "set null"),
    hostelId: foreignId(hostels).notNull(),
    bookingId: foreignId(bookings).notNull(),
    joinedAt: instant().notNull(),
    removedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.bookingId, table.userId),
    index().on(table.userId),
    index().on(table.hostelId),
  ],
);

export const joinTokens = pgTable(
  "join_tokens",
  {
    tokenHash: text().primaryKey(),
    bookingId: foreignId(bookings).notNull(),
    createdBy: foreignId(users).notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.bookingId), index().on(table.createdBy)],
);
