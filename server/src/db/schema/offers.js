import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { users } from "./users.js";

export const offerKind = pgEnum("offer_kind", [
  "tour",
  "upgrade",
  "late_checkout",
  "other",
]);

export const offers = pgTable(
  "offers",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    kind: offerKind().notNull(),
    title: text().notNull(),
    body: text().notNull().default(""),
    imageUrl: text(),
    priceMinor: integer().notNull(),
    dailyCapacity: integer(),
    active: boolean().notNull().default(true),
    featured: boolean().notNull().default(false),
    createdBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
    // The row remains for the orders that refer to it.
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.createdBy),
    index()
      .on(table.hostelId, table.createdAt, table.id)
      .where(sql`deleted_at is null`),
  ],
);
