import { sql } from "drizzle-orm";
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
  // The identity that created the account. Sign-in looks up platformIdentities, which can hold several.
  authSubject: text()
    .notNull()
    .default(sql`'email:' || gen_random_uuid()`),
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

// The sessions that an account had when it was deleted. A row identifies nobody and grants no access.
export const deletedAccountSessions = pgTable("deleted_account_sessions", {
  tokenHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

// One row per address, so a new code replaces the previous one.
export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const platformIdentities = pgTable(
  "platform_identities",
  {
    // "<provider>:<sub claim>"
    authSubject: text().primaryKey(),
    userId: foreignId(users).notNull(),
    // Apple only. Its sole use is the revocation at account deletion.
    encryptedRefreshToken: text(),
  },
  (table) => [index().on(table.userId)],
);

// An identity whose provider does not vouch for `email`. It is linked once the email code is entered.
export const pendingIdentities = pgTable(
  "pending_identities",
  {
    linkTokenHash: text().primaryKey(),
    email: text().notNull(),
    authSubject: text().notNull(),
    encryptedRefreshToken: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

// Refresh tokens of deleted accounts, kept until Apple confirms their revocation.
export const appleTokenRevocations = pgTable("apple_token_revocations", {
  id: primaryId(),
  encryptedRefreshToken: text().notNull(),
  expiresAt: instant().notNull(),
});
