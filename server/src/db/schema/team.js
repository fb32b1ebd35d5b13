import {
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { users } from "./users.js";

// The guest role is not stored: it follows from holding a stay.
export const staffRole = pgEnum("staff_role", ["staff", "manager"]);

export const memberships = pgTable(
  "memberships",
  {
    userId: foreignId(users).notNull(),
    hostelId: foreignId(hostels).notNull(),
    role: staffRole().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.hostelId] }),
    index().on(table.hostelId),
  ],
);

export const invites = pgTable(
  "invites",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    email: text().notNull(),
    role: staffRole().notNull(),
    createdBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    acceptedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.email, table.hostelId),
    index().on(table.hostelId, table.createdAt, table.id),
  ],
);
