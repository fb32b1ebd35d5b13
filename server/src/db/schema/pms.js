import { sql } from "drizzle-orm";
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { bookings } from "./bookings.js";
import { hostels } from "./hostels.js";
import { stays } from "./stays.js";

export const pmsSyncStatus = pgEnum("pms_sync_status", [
  "pending",
  "synced",
  "failed",
]);
export const pmsEventType = pgEnum("pms_event_type", [
  "checkin.confirmed",
  "order.paid",
  "order.refunded",
  "deal.granted",
  "note.created",
]);

export const pmsConnections = pgTable("pms_connections", {
  hostelId: foreignId(hostels).primaryKey(),
  url: text().notNull(),
  encryptedSecret: text().notNull(),
  lastAttemptAt: instant(),
  // Null when the last attempt succeeded.
  lastErrorCode: text(),
});

export const pmsSyncItems = pgTable(
  "pms_sync_items",
  {
    // Also the webhook-id of every delivery attempt.
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    bookingId: foreignId(bookings).notNull(),
    stayId: foreignId(stays),
    eventType: pmsEventType().notNull(),
    // The check-in, order, deal grant or note that the event reports.
    sourceId: uuid().notNull(),
    // Cleared once the PMS has accepted the event.
    encryptedPayload: text(),
    status: pmsSyncStatus().notNull().default("pending"),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: instant(),
    lastErrorCode: text(),
    createdAt: instant().notNull(),
    syncedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.sourceId, table.eventType),
    index().on(table.hostelId, table.status, table.createdAt, table.id),
    index().on(table.hostelId, table.createdAt, table.id),
    index().on(table.hostelId, table.syncedAt),
    index().on(table.stayId),
    index()
      .on(table.nextAttemptAt)
      .where(sql`status = 'pending'`),
  ],
);
