import currencyCodes from "currency-codes";
import { IANAZone } from "luxon";
import { z } from "zod";
import { Id, requiredText, TimeOfDay } from "../../http/schemas.js";
import { ImageUrl } from "../images/images.schemas.js";

export const HostelName = requiredText(80);
export const Timezone = z.string().refine((name) => IANAZone.isValidZone(name));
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
