import { z } from "zod";
import { offerKind } from "../../db/schema/offers.js";
import { HostelPageQuery } from "../../http/pagination.js";
import {
  CalendarDate,
  Id,
  Instant,
  optionalText,
  requiredText,
} from "../../http/schemas.js";
import { ImageUrl } from "../images/images.schemas.js";

const MAX_PRICE_MINOR = 1_000_000_000;
const MAX_DAILY_CAPACITY = 9999;
export const MAX_QUANTITY = 50;

export const OfferKind = z.enum(offerKind.enumValues);
export const Quantity = z.int().min(1).max(MAX_QUANTITY);

const OfferFields = z.object({
  kind: OfferKind,
  title: requiredText(80),
  body: optionalText(2000)
    .transform((text) => text ?? "")
    .optional(),
  imageUrl: ImageUrl.nullish(),
  priceMinor: z.int().min(0).max(MAX_PRICE_MINOR),
  dailyCapacity: z.int().min(1).max(MAX_DAILY_CAPACITY).nullish(),
  active: z.boolean().optional(),
  featured: z.boolean().optional(),
});

export const OfferInput = OfferFields.extend({
  id: Id.optional(),
  hostelId: Id,
});
export const OfferChanges = OfferFields.partial();

export const OfferQuery = HostelPageQuery.extend({
  cursor: Id.optional(),
  stayId: Id.optional().meta({
    description: "Defaults to the caller's active stay at the hostel.",
  }),
});

export const Offer = z
  .object({
    id: Id,
    hostelId: Id,
    kind: OfferKind,
    title: z.string(),
    body: z.string(),
    imageUrl: ImageUrl.nullable(),
    priceMinor: z.int(),
    dailyCapacity: z.int().nullable(),
    active: z.boolean(),
    featured: z.boolean(),
  })
  .meta({ id: "Offer" });

export const ManagedOffer = z
  .object({ ...Offer.shape, createdAt: Instant })
  .meta({ id: "ManagedOffer" });

export const Availability = z.object({
  date: CalendarDate,
  remainingCapacity: z
    .int()
    .nullable()
    .meta({ description: "Null for an offer with no dailyCapacity." }),
});

export const OfferListItem = z
  .object({
    ...Offer.shape,
    firstServiceDate: CalendarDate.nullable().meta({
      description:
        "The first date that the stay can order for. Null when it has none.",
    }),
    nextAvailability: Availability.nullable().meta({
      description: "The first of the stay's dates that is not sold out.",
    }),
  })
  .meta({ id: "OfferListItem" });
