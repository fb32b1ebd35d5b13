import { jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { foreignId, instant } from "../columns.js";
import { hostels } from "./hostels.js";

// One row for each set of column names that a hostel has imported, such as its PMS's and an agency's.
export const bookingImportFormats = pgTable(
  "booking_import_formats",
  {
    hostelId: foreignId(hostels).notNull(),
    headerHash: text().notNull(),
    // Only the fields that a manager corrected: { [field]: columnName | null }
    mappingOverrides: jsonb().notNull(),
    lastImportedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.hostelId, table.headerHash] })],
);
