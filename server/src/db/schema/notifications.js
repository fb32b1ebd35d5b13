import { index, jsonb, pgEnum, pgTable, text } from "drizzle-orm/pg-core";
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
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.subjectUserId),
  ],
);
