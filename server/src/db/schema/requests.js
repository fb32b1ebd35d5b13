import { index, pgEnum, pgTable, text } from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { images } from "./images.js";
import { stays } from "./stays.js";
import { users } from "./users.js";

export const requestCategory = pgEnum("request_category", [
  "housekeeping",
  "maintenance",
  "info",
  "other",
]);
// The staff queue sorts by this order.
export const requestStatus = pgEnum("request_status", [
  "open",
  "claimed",
  "resolved",
]);

export const requests = pgTable(
  "requests",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    stayId: foreignId(stays).notNull(),
    category: requestCategory().notNull(),
    text: text().notNull(),
    photoId: foreignId(images, "set null"),
    status: requestStatus().notNull().default("open"),
    claimedBy: foreignId(users, "set null"),
    resolvedBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
    // When the request was created or last reopened. Waiting time counts from here.
    openedAt: instant().notNull(),
    // When staff first wrote in the request's thread.
    firstReplyAt: instant(),
    resolvedAt: instant(),
  },
  (table) => [
    index().on(table.hostelId, table.status, table.openedAt, table.id),
    index().on(table.hostelId, table.createdAt),
    index().on(table.stayId, table.createdAt, table.id),
    index().on(table.claimedBy),
    index().on(table.resolvedBy),
    index().on(table.photoId),
  ],
);

export const replyTemplates = pgTable(
  "reply_templates",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    text: text().notNull(),
    createdBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.hostelId, table.createdAt, table.id)],
);
