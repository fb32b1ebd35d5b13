import { sql } from "drizzle-orm";
import {
  boolean,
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
import { offers } from "./offers.js";
import { stays } from "./stays.js";
import { users } from "./users.js";

export const dealTrigger = pgEnum("deal_trigger", [
  "manual",
  "on_checkin",
  "on_checkout",
]);

export const deals = pgTable(
  "deals",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    title: text().notNull(),
    discountPct: integer().notNull(),
    // Upper case.
    code: text().notNull(),
    trigger: dealTrigger().notNull().default("manual"),
    validUntil: date().notNull(),
    forFutureBooking: boolean().notNull().default(false),
    // A manual deal that only the stays with a grant can use.
    isPrivate: boolean().notNull().default(false),
    offerId: foreignId(offers),
    maxQuantity: integer(),
    // One order per stay.
    isSingleUse: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    createdBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
    // The row remains for the orders and grants that refer to it.
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.createdBy),
    uniqueIndex()
      .on(table.hostelId, table.code)
      .where(sql`deleted_at is null`),
    index()
      .on(table.hostelId, table.createdAt, table.id)
      .where(sql`deleted_at is null`),
  ],
);

export const dealGrants = pgTable(
  "deal_grants",
  {
    id: primaryId(),
    dealId: foreignId(deals).notNull(),
    stayId: foreignId(stays).notNull(),
    // Null when a trigger granted the deal.
    grantedBy: foreignId(users, "set null"),
    grantedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.stayId, table.dealId),
    index().on(table.dealId),
    index().on(table.grantedBy),
  ],
);
