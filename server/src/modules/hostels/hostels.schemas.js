import currencyCodes from "currency-codes";
import { IANAZone } from "luxon";
import { z } from "zod";
import {
  Email,
  Id,
  Latitude,
  Longitude,
  optionalText,
  requiredText,
  TimeOfDay,
} from "../../http/schemas.js";
import { ImageUrl } from "../images/images.schemas.js";

const MAX_HOUSE_GUIDE_SECTION_COUNT = 20;

export const HostelName = requiredText(80);
// Area/Location or UTC only. PostgreSQL reads "IST" as Israel and Luxon as India.
export const Timezone = z
  .string()
  .regex(/^UTC$|\//)
  .refine((name) => IANAZone.isValidZone(name));
export const Currency = z
  .string()
  .toUpperCase()
  .refine((code) => Boolean(currencyCodes.code(code)));

export const HostelSummary = z
  .object({
    id: Id,
    name: z.string(),
    timezone: z.string(),
    currency: z.string(),
    coverImageUrl: ImageUrl.nullable(),
  })
  .meta({ id: "HostelSummary" });

export const Hostel = z
  .object({
    ...HostelSummary.shape,
    lat: z.number(),
    lng: z.number(),
    reviewUrl: z.string().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    contactEmail: z.string().nullable(),
    checkInTime: TimeOfDay,
    checkOutTime: TimeOfDay,
    hasWifi: z.boolean(),
    wifiName: z.string().nullable().meta({
      description:
        "Null until the check-in is confirmed or the guest is in-house.",
    }),
    wifiPassword: z.string().nullable(),
    houseGuideSections: z.array(
      z.object({ title: z.string(), body: z.string() }),
    ),
    terms: z.string().nullable(),
    pmsConnected: z.boolean(),
  })
  .meta({ id: "Hostel" });

export const HostelSettings = z
  .object({ ...Hostel.shape, isCurrencyLocked: z.boolean() })
  .meta({ id: "HostelSettings" });

/** An absent field keeps its value. Null or blank text clears an optional one. */
export const HostelChanges = z
  .object({
    name: HostelName,
    timezone: Timezone,
    currency: Currency,
    lat: Latitude,
    lng: Longitude,
    coverImageUrl: ImageUrl.nullable(),
    reviewUrl: optionalText(1000).pipe(z.httpUrl().nullish()),
    address: optionalText(200),
    phone: optionalText(40),
    contactEmail: optionalText(254).pipe(Email.nullish()),
    checkInTime: TimeOfDay,
    checkOutTime: TimeOfDay,
    wifiName: optionalText(64),
    wifiPassword: optionalText(64),
    houseGuideSections: z
      .array(z.object({ title: requiredText(60), body: requiredText(2000) }))
      .max(MAX_HOUSE_GUIDE_SECTION_COUNT),
    terms: optionalText(10_000),
  })
  .partial();
