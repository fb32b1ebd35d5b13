import { index, pgTable } from "drizzle-orm/pg-core";
import { bytea, foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { stays } from "./stays.js";

export const images = pgTable(
  "images",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    // Set for a guest's private photo, which the public image route never serves.
    stayId: foreignId(stays),
    fullJpeg: bytea().notNull(),
    listJpeg: bytea().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.stayId)],
);
