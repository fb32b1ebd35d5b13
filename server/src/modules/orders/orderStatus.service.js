import { and, eq, isNotNull } from "drizzle-orm";
import pick from "lodash-es/pick.js";
import { offers } from "../../db/schema/offers.js";
import { orders } from "../../db/schema/orders.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { ConflictError } from "../../http/errors.js";
import { enqueueJob } from "../../jobs/jobQueue.js";
import { formatMoney } from "../../money.js";
import {
  getHostelRoom,
  getStaffRoom,
  getStayRoom,
} from "../../realtime/rooms.js";
import { getOwnStay } from "../access/access.rules.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { enqueuePmsEvent } from "../pms/pmsQueue.service.js";
import { loadOrder } from "./orders.service.js";

const PMS_ORDER_FIELDS = [
  "number",
  "offerId",
  "offerTitle",
  "offerKind",
  "quantity",
  "serviceDate",
  "unitPriceMinor",
  "dealId",
  "dealTitle",
  "dealCode",
  "discountPct",
  "amountMinor",
  "currency",
  "paymentRef",
];

/** Makes the guest and staff refetch the order. For an offer with a capacity, all guests refetch availability. */
export async function announceOrderChange(
  { realtime },
  tx,
  { hostelId, stayId, offerId },
) {
  const isLimitedOffer = and(
    eq(offers.id, offerId),
    isNotNull(offers.dailyCapacity),
  );
  const hasCapacity = (await tx.$count(offers, isLimitedOffer)) > 0;

  runAfterCommit(tx, () => {
    realtime.invalidateTags(
      [getStayRoom(stayId), getStaffRoom(hostelId)],
      ["orders"],
    );
    if (hasCapacity) {
      realtime.invalidateTags(getHostelRoom(hostelId), ["availability"]);
    }
  });
}

/** Returns undefined after the account is deleted. */
export async function findOrderUser(db, order) {
  const [user] = await db
    .select({ id: users.id, email: users.email, locale: users.locale })
    .from(stays)
    .innerJoin(users, eq(users.id, stays.userId))
    .where(eq(stays.id, order.stayId));
  return user;
}

export async function notifyOrderUser(context, tx, { order, messageKey }) {
  const { id, hostelId, stayId, offerTitle, amountMinor, currency } = order;
  const user = await findOrderUser(tx, order);
  if (!user) {
    return;
  }

  await notifyUsers(context, tx, {
    userIds: [user.id],
    hostelId,
    kind: "order",
    messageKey,
    values: {
      offerTitle,
      amount: formatMoney({ amountMinor, currency, locale: user.locale }),
      context: amountMinor === 0 ? "free" : undefined,
    },
    target: { type: "order", id, stayId },
  });
}

async function changeSettlement(
  context,
  tx,
  { orderId, changes, eventType, messageKey },
) {
  const [order] = await tx
    .update(orders)
    .set(changes)
    .where(eq(orders.id, orderId))
    .returning();
  const [stay] = await tx
    .select()
    .from(stays)
    .where(eq(stays.id, order.stayId));

  await enqueuePmsEvent(context, tx, {
    hostelId: order.hostelId,
    bookingId: stay.bookingId,
    stayId: stay.id,
    eventType,
    sourceId: orderId,
    data: { orderId, ...pick(order, PMS_ORDER_FIELDS) },
  });
  await notifyOrderUser(context, tx, { order, messageKey });
  await announceOrderChange(context, tx, order);
}

/** The caller holds the order's locks and has checked its capacity. */
export async function markOrderPaid(context, tx, { order, paymentRef }) {
  await changeSettlement(context, tx, {
    orderId: order.id,
    changes: { status: "paid", paymentRef, paidAt: context.clock.now() },
    eventType: "order.paid",
    messageKey: "extras.orderPaid",
  });
  await enqueueJob(context, tx, {
    name: "sendReceiptEmail",
    payload: { orderId: order.id },
  });
}

export function markOrderRefunded(context, tx, order) {
  return changeSettlement(context, tx, {
    orderId: order.id,
    changes: { status: "refunded", refundedAt: context.clock.now() },
    eventType: "order.refunded",
    messageKey: "extras.orderRefunded",
  });
}

/** Frees the capacity and the deal of each pending order that matches `where`. */
export async function failPendingOrders(context, tx, { where, failureReason }) {
  const failedOrders = await tx
    .update(orders)
    .set({ status: "failed", failureReason })
    .where(and(where, eq(orders.status, "pending")))
    .returning();
  for (const order of failedOrders) {
    await announceOrderChange(context, tx, order);
  }
}

export function assertOrderStatus(order, expectedStatus) {
  if (order.status !== expectedStatus) {
    throw new ConflictError(
      "ORDER_STATUS_CONFLICT",
      `orderId=${order.id} has status=${order.status}, expected ${expectedStatus}`,
    );
  }
}

/** Cancelling a failed order again returns it unchanged. */
export function cancelUnpaidOrder(context, { caller, orderId }) {
  return runTransaction(context.db, async (tx) => {
    const { stayId } = await loadOrder(tx, orderId);
    getOwnStay(caller, stayId);

    await failPendingOrders(context, tx, {
      where: eq(orders.id, orderId),
      failureReason: "cancelled",
    });
    const order = await loadOrder(tx, orderId);
    assertOrderStatus(order, "failed");
    return order;
  });
}
