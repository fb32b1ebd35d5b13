import { date, index, pgEnum, pgTable, text } from "drizzle-orm/pg-core";
import { foreignId, instant } from "../columns.js";
import { hostels } from "./hostels.js";
import { sessions } from "./users.js";

export const exportKind = pgEnum("export_kind", [
  "orders",
  "feedback",
  "check_ins",
]);

export const exportLinks = pgTable(
  "export_links",
  {
    tokenHash: text().primaryKey(),
    // Signing out deletes the session and its links.
    sessionId: foreignId(sessions).notNull(),
    hostelId: foreignId(hostels).notNull(),
    kind: exportKind().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.expiresAt)],
);
