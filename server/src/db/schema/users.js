import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";

export const users = pgTable("users", {
  id: primaryId(),
  email: text().notNull().unique(),
  // Empty until the user chooses one.
  displayName: text().notNull().default(""),
  locale: text().notNull().default("en"),
  campaignsEnabled: boolean().notNull().default(true),
  communityRulesAccepted: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    userId: foreignId(users).notNull(),
    tokenHash: text().notNull(),
    pushToken: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.tokenHash),
    uniqueIndex().on(table.pushToken),
    index().on(table.userId),
  ],
);

// One row per address, so a new code replaces the previous one.
export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
