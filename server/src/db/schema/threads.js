import { integer, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";
import { foreignId } from "../columns.js";
import { hostels } from "./hostels.js";
import { stays } from "./stays.js";

export const threadKind = pgEnum("thread_kind", [
  "hostel",
  "staff",
  "request",
  "activity",
]);

export const threads = pgTable("threads", {
  // Equals the id of the hostel, stay, request or activity that the thread belongs to.
  id: uuid().primaryKey(),
  kind: threadKind().notNull(),
  hostelId: foreignId(hostels).notNull(),
  // Set for the kinds that are private to a stay: staff and request.
  stayId: foreignId(stays),
  latestSequence: integer().notNull().default(0),
});
