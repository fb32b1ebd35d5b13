import {
  char,
  doublePrecision,
  jsonb,
  pgTable,
  text,
} from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns.js";

export const hostels = pgTable("hostels", {
  id: primaryId(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: char({ length: 3 }).notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  reviewUrl: text(),
  coverImageUrl: text(),
  address: text(),
  phone: text(),
  contactEmail: text(),
  checkInTime: text().notNull().default("14:00"),
  checkOutTime: text().notNull().default("11:00"),
  wifiName: text(),
  wifiPassword: text(),
  // [{ title, body }]
  houseGuideSections: jsonb().notNull().default([]),
  terms: text(),
  // Set-up steps that a manager completed. The other steps follow from the hostel's data.
  completedSetupSteps: text().array().notNull().default([]),
  skippedSetupSteps: text().array().notNull().default([]),
  createdAt: instant().notNull(),
});
