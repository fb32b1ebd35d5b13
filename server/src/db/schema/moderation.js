import {
  index,
  pgEnum,
  pgTable,
  primaryKey,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { messages } from "./threads.js";
import { users } from "./users.js";

export const reportReason = pgEnum("report_reason", [
  "harassment",
  "inappropriate",
  "spam",
  "other",
]);
export const reportStatus = pgEnum("report_status", ["open", "resolved"]);

// Holds no copy of the reported text. An activity is reported through its card message.
export const reports = pgTable(
  "reports",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    messageId: foreignId(messages).notNull(),
    reporterId: foreignId(users).notNull(),
    reportedUserId: foreignId(users).notNull(),
    reason: reportReason().notNull(),
    status: reportStatus().notNull().default("open"),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.messageId, table.reporterId),
    index().on(table.hostelId, table.status, table.createdAt, table.id),
    index().on(table.reporterId),
    index().on(table.reportedUserId),
  ],
);

export const userBlocks = pgTable(
  "user_blocks",
  {
    userId: foreignId(users).notNull(),
    blockedUserId: foreignId(users).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index().on(table.blockedUserId),
  ],
);

export const userMutes = pgTable(
  "user_mutes",
  {
    hostelId: foreignId(hostels).notNull(),
    userId: foreignId(users).notNull(),
    mutedBy: foreignId(users, "set null"),
    mutedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.hostelId, table.userId] }),
    index().on(table.userId),
    index().on(table.mutedBy),
  ],
);
