import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { users } from "./users.js";

export const activities = pgTable(
  "activities",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    creatorId: foreignId(users).notNull(),
    title: text().notNull(),
    startsAt: instant().notNull(),
    meetingPoint: text().notNull(),
    cap: integer().notNull(),
    // True once staff have removed the activity.
    hidden: boolean().notNull().default(false),
    // Set when its creator cancels it.
    cancelledAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.hostelId, table.startsAt, table.id),
    index().on(table.creatorId),
  ],
);

export const activityMembers = pgTable(
  "activity_members",
  {
    activityId: foreignId(activities).notNull(),
    userId: foreignId(users).notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.activityId, table.userId] }),
    index().on(table.userId),
  ],
);
