import { z } from "zod";
import { dealTrigger } from "../../db/schema/deals.js";
import { CalendarDate, Id, Instant, requiredText } from "../../http/schemas.js";
import { Quantity } from "../offers/offers.schemas.js";

const DealTrigger = z.enum(dealTrigger.enumValues);

export const DealCode = requiredText(32)
  .toUpperCase()
  .refine((code) => /^[A-Z0-9_-]*$/.test(code), { error: "DEAL_CODE_INVALID" });

const DealFields = z.object({
  title: requiredText(80),
  discountPct: z.int().min(1).max(100),
  code: DealCode,
  validUntil: CalendarDate,
  trigger: DealTrigger.optional(),
  forFutureBooking: z.boolean().optional(),
  isPrivate: z.boolean().optional(),
  offerId: Id.nullish(),
  maxQuantity: Quantity.nullish(),
  isSingleUse: z.boolean().optional(),
  active: z.boolean().optional(),
});

export const DealInput = DealFields.extend({ id: Id.optional(), hostelId: Id });
export const DealChanges = DealFields.partial();
export const DealGrantInput = z.object({
  id: Id.optional(),
  stayId: Id,
  dealId: Id,
});

export const Deal = z
  .object({
    id: Id,
    hostelId: Id,
    title: z.string(),
    discountPct: z.int(),
    code: z.string(),
    trigger: DealTrigger,
    validUntil: CalendarDate,
    forFutureBooking: z.boolean(),
    isPrivate: z.boolean(),
    offerId: Id.nullable(),
    offerTitle: z.string().nullable(),
    maxQuantity: z.int().nullable(),
    isSingleUse: z.boolean(),
    active: z.boolean(),
    createdAt: Instant,
  })
  .meta({ id: "Deal" });

export const StayDeal = z
  .object({
    ...Deal.shape,
    stayId: Id,
    hostelName: z.string(),
    isGranted: z.boolean(),
  })
  .meta({ id: "StayDeal" });

export const DealGrant = z
  .object({
    id: Id,
    dealId: Id,
    stayId: Id,
    grantedBy: Id.nullable(),
    grantedAt: Instant,
  })
  .meta({ id: "DealGrant" });
