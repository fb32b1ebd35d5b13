import { sql } from "drizzle-orm";
import {
  check,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { users } from "./users.js";

export const tipCategory = pgEnum("tip_category", [
  "food",
  "music",
  "nightlife",
  "sights",
  "other",
]);

export const tips = pgTable(
  "tips",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    category: tipCategory().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    openingNotes: text(),
    imageUrl: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    createdBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.hostelId, table.createdAt, table.id),
    index().on(table.createdBy),
    check(
      "tips_position_complete",
      sql`(${table.lat} is null) = (${table.lng} is null)`,
    ),
  ],
);
