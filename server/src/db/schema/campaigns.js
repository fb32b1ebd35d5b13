import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { deals } from "./deals.js";
import { hostels } from "./hostels.js";
import { offers } from "./offers.js";
import { users } from "./users.js";

export const campaignAudience = pgEnum("campaign_audience", [
  "in_house",
  "arriving_today",
  "departing_tomorrow",
  "checked_in",
]);
export const campaignStatus = pgEnum("campaign_status", [
  "scheduled",
  "sent",
  "failed",
]);

export const campaigns = pgTable(
  "campaigns",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    audience: campaignAudience().notNull(),
    offerId: foreignId(offers, "set null"),
    dealId: foreignId(deals, "set null"),
    sendAt: instant().notNull(),
    // Stays "scheduled" until the last push has been attempted.
    status: campaignStatus().notNull().default("scheduled"),
    // Set when the audience is resolved. The campaign can no longer change.
    startedAt: instant(),
    // Set when a manager removes the announcement from the guests' apps.
    withdrawnAt: instant(),
    audienceCount: integer().notNull().default(0),
    skippedCount: integer().notNull().default(0),
    failedCount: integer().notNull().default(0),
    createdBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.hostelId, table.sendAt, table.id),
    index().on(table.status, table.sendAt),
    index().on(table.createdBy),
  ],
);

// The audience at send time, including the guests who were skipped. They all see the announcement.
export const campaignAudienceMembers = pgTable(
  "campaign_audience_members",
  {
    userId: foreignId(users).notNull(),
    campaignId: foreignId(campaigns).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.campaignId] }),
    index().on(table.campaignId),
  ],
);
