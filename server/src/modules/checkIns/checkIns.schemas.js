// This entry point omits the 2 MB of translated names.
import countries from "i18n-iso-countries/index.js";
import { z } from "zod";
import { documentType } from "../../db/schema/checkIns.js";
import { HostelPageQuery } from "../../http/pagination.js";
import {
  CalendarDate,
  Id,
  Instant,
  requiredText,
  TimeOfDay,
} from "../../http/schemas.js";
import { PmsSyncStatus } from "../pms/pms.schemas.js";
import { BookingSummary, CheckInStatus } from "../stays/stays.schemas.js";
import { normalizeIdentifier } from "./checkIns.rules.js";

const DocumentType = z.enum(documentType.enumValues);
const CountryCode = z
  .string()
  .length(2)
  .toUpperCase()
  .refine((code) => code in countries.getAlpha2Codes());

export const CheckInInput = z.object({
  id: Id.optional(),
  stayId: Id,
  fullName: requiredText(120),
  birthDate: CalendarDate,
  nationality: CountryCode,
  docType: DocumentType,
  docNumber: z
    .string()
    .max(60)
    .overwrite(normalizeIdentifier)
    .refine((docNumber) => /^[A-Z0-9]{5,20}$/.test(docNumber), {
      error: "DOC_NUMBER_INVALID",
    }),
  arrivalTime: TimeOfDay,
  termsAccepted: z.literal(true, { error: "TERMS_NOT_ACCEPTED" }),
});

export const CheckInRejection = z.object({ rejectReason: requiredText(300) });

export const CheckInQuery = HostelPageQuery.extend({
  status: CheckInStatus.default("submitted"),
});

export const CheckInQrLookup = z.object({
  hostelId: Id,
  checkInQrCode: requiredText(200).overwrite(normalizeIdentifier),
});

export const CheckInListItem = z
  .object({
    id: Id,
    hostelId: Id,
    stayId: Id,
    fullName: z.string(),
    arrivalTime: TimeOfDay,
    status: CheckInStatus,
    rejectReason: z.string().nullable(),
    reviewerName: z.string().nullable(),
    pmsSync: PmsSyncStatus.nullable().meta({
      description: "Null until the check-in is confirmed.",
    }),
    submittedAt: Instant,
    updatedAt: Instant,
    booking: BookingSummary,
  })
  .meta({ id: "CheckInListItem" });

export const CheckIn = z
  .object({
    ...CheckInListItem.shape,
    birthDate: CalendarDate,
    ageOnArrival: z.int(),
    nationality: z.string(),
    docType: DocumentType,
    docNumber: z.string(),
    termsAccepted: z.boolean(),
    matchesBookingSurname: z.boolean(),
    checkInQrCode: z.string().nullable(),
  })
  .meta({ id: "CheckIn" });
