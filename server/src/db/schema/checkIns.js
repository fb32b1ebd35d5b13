import {
  boolean,
  char,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { stays } from "./stays.js";
import { users } from "./users.js";

// A draft exists only on the phone.
export const checkInStatus = pgEnum("check_in_status", [
  "submitted",
  "confirmed",
  "rejected",
]);
export const documentType = pgEnum("document_type", ["passport", "id_card"]);

export const checkIns = pgTable(
  "check_ins",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    stayId: foreignId(stays).notNull(),
    fullName: text().notNull(),
    encryptedBirthDate: text().notNull(),
    nationality: char({ length: 2 }).notNull(),
    docType: documentType().notNull(),
    encryptedDocNumber: text().notNull(),
    arrivalTime: text().notNull(),
    termsAccepted: boolean().notNull(),
    status: checkInStatus().notNull(),
    rejectReason: text(),
    checkInQrCode: text(),
    reviewedBy: foreignId(users, "set null"),
    submittedAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.stayId),
    index().on(table.reviewedBy),
    uniqueIndex().on(table.hostelId, table.checkInQrCode),
    index().on(table.hostelId, table.status, table.updatedAt, table.id),
  ],
);
