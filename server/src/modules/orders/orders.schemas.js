import { z } from "zod";
import {
  orderFailureReason,
  orderStatus,
  paymentStatus,
} from "../../db/schema/orders.js";
import { HostelPageQuery, PageQuery } from "../../http/pagination.js";
import { CalendarDate, Id, Instant } from "../../http/schemas.js";
import { DealCode, StayDeal } from "../deals/deals.schemas.js";
import { HostelSummary } from "../hostels/hostels.schemas.js";
import { ImageUrl } from "../images/images.schemas.js";
import {
  Availability,
  MAX_QUANTITY,
  OfferKind,
  Quantity,
} from "../offers/offers.schemas.js";
import { PmsSyncStatus } from "../pms/pms.schemas.js";
import { BookingSummary } from "../stays/stays.schemas.js";

export const OrderInput = z.object({
  id: Id.optional(),
  stayId: Id,
  offerId: Id,
  quantity: Quantity,
  serviceDate: CalendarDate,
  dealId: Id.nullish(),
  dealCode: DealCode.optional().meta({
    description: "Selects the deal when dealId is absent.",
  }),
});

export const OrderQuery = PageQuery.extend({
  stayId: Id.optional().meta({
    description: "Defaults to all of the caller's stays.",
  }),
});

export const OrderQuoteQuery = z.object({
  stayId: Id,
  offerId: Id,
  quantity: z.coerce.number().int().min(1).max(MAX_QUANTITY),
  serviceDate: CalendarDate.optional(),
});

export const StaffOrderQuery = HostelPageQuery.extend({
  serviceDate: CalendarDate,
});
export const OrderFulfillment = z.object({ isFulfilled: z.boolean() });

export const OrderQuote = z
  .object({
    availability: z.array(Availability),
    serviceDate: CalendarDate.nullable().meta({
      description:
        "The requested date, or else the first that is not sold out.",
    }),
    quantity: z.int(),
    maxQuantity: z.int(),
    currency: z.string(),
    subtotalMinor: z.int(),
    deals: z
      .array(z.object({ ...StayDeal.shape, amountMinor: z.int() }))
      .meta({ description: "The deals that apply, best first." }),
    canPayOnline: z.boolean(),
  })
  .meta({ id: "OrderQuote" });

export const Order = z
  .object({
    id: Id,
    number: z.int(),
    hostelId: Id,
    hostel: HostelSummary,
    stayId: Id,
    offerId: Id,
    offerTitle: z.string(),
    offerKind: OfferKind,
    imageUrl: ImageUrl.nullable(),
    dealId: Id.nullable(),
    dealTitle: z.string().nullable(),
    dealCode: z.string().nullable(),
    quantity: z.int(),
    serviceDate: CalendarDate,
    unitPriceMinor: z.int(),
    subtotalMinor: z.int(),
    discountPct: z.int(),
    amountMinor: z.int(),
    currency: z.string(),
    status: z.enum(orderStatus.enumValues),
    failureReason: z.enum(orderFailureReason.enumValues).nullable(),
    paymentRef: z.string().nullable(),
    latestPayment: z
      .object({
        id: Id,
        status: z.enum(paymentStatus.enumValues),
        submittedAt: Instant.nullable(),
      })
      .nullable(),
    isRefundPending: z.boolean(),
    pmsSync: PmsSyncStatus.nullable().meta({
      description: "Null until the order is paid.",
    }),
    capacityReservedUntil: Instant,
    createdAt: Instant,
    paidAt: Instant.nullable(),
    refundedAt: Instant.nullable(),
    fulfilledAt: Instant.nullable(),
  })
  .meta({ id: "Order" });

export const StaffOrder = z
  .object({
    ...Order.shape,
    guestName: z
      .string()
      .nullable()
      .meta({ description: "Null after the account is deleted." }),
    booking: BookingSummary,
    bookingConflict: z.enum(["cancelled", "moved"]).nullable(),
  })
  .meta({ id: "StaffOrder" });

export const OrderDay = z
  .object({ date: CalendarDate, orderCount: z.int(), conflictCount: z.int() })
  .meta({ id: "OrderDay" });
