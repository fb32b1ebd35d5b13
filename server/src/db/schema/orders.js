import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  char,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { deals } from "./deals.js";
import { hostels } from "./hostels.js";
import { offerKind, offers } from "./offers.js";
import { stays } from "./stays.js";

export const orderStatus = pgEnum("order_status", [
  "pending",
  "paid",
  "failed",
  "refunded",
]);
export const orderFailureReason = pgEnum("order_failure_reason", [
  "cancelled",
  "replaced",
  "expired",
  "unavailable",
]);
export const paymentStatus = pgEnum("payment_status", [
  "pending",
  "declined",
  "succeeded",
  "refund_pending",
  "refunded",
]);

export const orders = pgTable(
  "orders",
  {
    id: primaryId(),
    // Shown on the receipt.
    number: integer().generatedAlwaysAsIdentity({ startWith: 1001 }),
    hostelId: foreignId(hostels).notNull(),
    stayId: foreignId(stays).notNull(),
    offerId: foreignId(offers).notNull(),
    dealId: foreignId(deals),
    // Copies, so that editing or deleting the offer or the deal changes no receipt.
    offerTitle: text().notNull(),
    offerKind: offerKind().notNull(),
    imageUrl: text(),
    unitPriceMinor: integer().notNull(),
    dealTitle: text(),
    dealCode: text(),
    discountPct: integer().notNull().default(0),
    currency: char({ length: 3 }).notNull(),

    quantity: integer().notNull(),
    serviceDate: date().notNull(),
    amountMinor: bigint({ mode: "number" }).notNull(),
    status: orderStatus().notNull().default("pending"),
    failureReason: orderFailureReason(),
    paymentRef: text(),
    // A pending order counts toward the offer's dailyCapacity until this instant.
    capacityReservedUntil: instant().notNull(),
    createdAt: instant().notNull(),
    paidAt: instant(),
    refundedAt: instant(),
    fulfilledAt: instant(),
  },
  (table) => [
    index().on(table.offerId, table.serviceDate),
    index().on(table.stayId, table.number),
    index().on(table.dealId),
    index().on(
      table.hostelId,
      table.serviceDate,
      table.offerTitle,
      table.offerId,
      table.number,
    ),
    index().on(table.hostelId, table.paidAt),
    index()
      .on(table.serviceDate)
      .where(sql`status = 'pending'`),
  ],
);

// One row per payment attempt.
export const payments = pgTable(
  "payments",
  {
    id: primaryId(),
    orderId: foreignId(orders).notNull(),
    attemptNumber: integer().notNull(),
    amountMinor: bigint({ mode: "number" }).notNull(),
    currency: char({ length: 3 }).notNull(),
    status: paymentStatus().notNull().default("pending"),
    // True for the one payment that made its order paid.
    hasSettledOrder: boolean().notNull().default(false),
    paymentRef: text(),
    checkoutUrl: text(),
    // Applies while the status is refund_pending.
    nextRefundAttemptAt: instant(),
    createdAt: instant().notNull(),
    // When the guest completed the checkout page, as reported by the app. It never decides a status.
    submittedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.orderId, table.attemptNumber),
    uniqueIndex()
      .on(table.orderId)
      .where(sql`has_settled_order`),
    index()
      .on(table.nextRefundAttemptAt)
      .where(sql`status = 'refund_pending'`),
  ],
);
