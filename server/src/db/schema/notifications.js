import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { users } from "./users.js";

export const notificationKind = pgEnum("notification_kind", [
  "stay",
  "message",
  "order",
  "activity",
  "campaign",
  "staff_task",
  "alert",
]);

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    userId: foreignId(users).notNull(),
    hostelId: foreignId(hostels).notNull(),
    // The user whose name or words the text contains. Deleting that account deletes this row.
    subjectUserId: foreignId(users),
    kind: notificationKind().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().notNull(),
    // Hides the row once the user is no longer staff of the hostel.
    isStaffOnly: boolean().notNull().default(false),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index("notifications_unread_index")
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    index().on(table.subjectUserId),
    index().on(table.createdAt),
  ],
);

export const pushDeliveryStatus = pgEnum("push_delivery_status", [
  "queued",
  "sent",
  "failed",
]);

// One row per notification and phone.
export const pushDeliveries = pgTable(
  "push_deliveries",
  {
    id: primaryId(),
    notificationId: foreignId(notifications).notNull(),
    // No foreign key: a concurrent sign-out must not fail the transaction that notifies.
    sessionId: uuid().notNull(),
    // Groups the deliveries of one bulk send. For a campaign it is the campaign's id.
    broadcastId: uuid(),
    status: pushDeliveryStatus().notNull(),
    acknowledgedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.notificationId, table.sessionId),
    index().on(table.sessionId, table.acknowledgedAt),
    index().on(table.broadcastId, table.status),
  ],
);

export const mutedNotificationKinds = pgTable(
  "muted_notification_kinds",
  {
    userId: foreignId(users).notNull(),
    kind: notificationKind().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);
