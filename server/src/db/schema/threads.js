import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { activities } from "./activities.js";
import { hostels } from "./hostels.js";
import { stays } from "./stays.js";
import { users } from "./users.js";

export const threadKind = pgEnum("thread_kind", [
  "hostel",
  "staff",
  "request",
  "activity",
]);
export const messageStatus = pgEnum("message_status", [
  "visible",
  "hidden",
  "erased",
]);

export const threads = pgTable(
  "threads",
  {
    // Equals the id of the hostel, stay, request or activity that the thread belongs to.
    id: uuid().primaryKey(),
    kind: threadKind().notNull(),
    hostelId: foreignId(hostels).notNull(),
    // Set for the kinds that are private to a stay: staff and request.
    stayId: foreignId(stays),
    // The counter behind both `sequence` and `changeSequence` of the thread's messages.
    latestSequence: integer().notNull().default(0),
    lastMessageAt: instant(),
  },
  (table) => [
    index().on(table.hostelId, table.kind, table.lastMessageAt, table.id),
    index().on(table.stayId),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: primaryId(),
    threadId: foreignId(threads).notNull(),
    // The fixed position in the thread.
    sequence: integer().notNull(),
    // Starts equal to `sequence`. A hide, restore or erasure advances it.
    changeSequence: integer().notNull(),
    authorId: foreignId(users, "set null"),
    isFromStaff: boolean().notNull(),
    // Null for an activity card and after erasure.
    text: text(),
    // Set for the card that announces an activity in the hostel thread.
    activityId: foreignId(activities, "set null"),
    status: messageStatus().notNull().default("visible"),
    // Never decreases as `sequence` increases.
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.threadId, table.sequence),
    uniqueIndex().on(table.threadId, table.changeSequence),
    index().on(table.threadId, table.createdAt, table.sequence),
    index().on(table.authorId, table.createdAt),
    index()
      .on(table.activityId)
      .where(sql`activity_id is not null`),
  ],
);

export const readReceipts = pgTable(
  "read_receipts",
  {
    threadId: foreignId(threads).notNull(),
    // A user's id. In a private thread all staff share one receipt, under the hostel's id.
    readerId: uuid().notNull(),
    lastReadSequence: integer().notNull(),
    readAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.readerId] }),
    // Keeps a hostel's receipts on a few index pages, for its count of unread chats.
    index("read_receipts_reader_index").on(
      table.readerId,
      table.threadId,
      table.lastReadSequence,
    ),
  ],
);
