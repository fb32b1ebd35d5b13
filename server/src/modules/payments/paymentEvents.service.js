import { and, eq } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { deals } from "../../db/schema/deals.js";
import { orders } from "../../db/schema/orders.js";
import { runTransaction } from "../../db/transaction.js";
import { FieldError } from "../../http/errors.js";
import { getServiceDateRange } from "../offers/offers.rules.js";
import { getRemainingCapacity } from "../orders/orderEligibility.service.js";
import { lockOrder } from "../orders/orders.service.js";
import {
  announceOrderChange,
  failPendingOrders,
  markOrderPaid,
  markOrderRefunded,
  notifyOrderUser,
} from "../orders/orderStatus.service.js";
import { loadStay } from "../stays/stays.service.js";
import { loadPayment, updatePayment } from "./payments.service.js";
import { startRefund } from "./refunds.service.js";

async function isSingleUseDealSpent(tx, { stayId, dealId }) {
  const paidOrders = await tx
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(deals, eq(deals.id, orders.dealId))
    .where(
      and(
        eq(orders.stayId, stayId),
        eq(orders.status, "paid"),
        eq(deals.id, dealId),
        eq(deals.isSingleUse, true),
      ),
    );
  return paidOrders.length > 0;
}

/** An event can arrive after the reservation expired or the booking changed, so the order is checked again. */
async function canSettleOrder(context, tx, order) {
  const { accessStatus, booking, hostel } = await loadStay(
    { ...context, db: tx },
    order.stayId,
  );
  const { firstDate, lastDate } = getServiceDateRange({
    kind: order.offerKind,
    stay: booking,
    today: getLocalDate(context.clock.now(), hostel.timezone),
  });

  return (
    order.status === "pending" &&
    accessStatus === "active" &&
    order.serviceDate >= firstDate &&
    order.serviceDate <= lastDate &&
    order.quantity <= (await getRemainingCapacity(context, tx, order)) &&
    !(await isSingleUseDealSpent(tx, order))
  );
}

async function applySuccess(context, tx, { order, payment, paymentRef }) {
  // A success after a decline counts, because the card was charged.
  if (payment.status !== "pending" && payment.status !== "declined") {
    return;
  }

  const hasSettledOrder = await canSettleOrder(context, tx, order);
  await updatePayment(tx, payment.id, {
    status: "succeeded",
    paymentRef,
    hasSettledOrder,
  });
  if (hasSettledOrder) {
    await markOrderPaid(context, tx, { order, paymentRef });
    return;
  }

  await startRefund(context, tx, payment.id);
  await failPendingOrders(context, tx, {
    where: eq(orders.id, order.id),
    failureReason: "unavailable",
  });
  const messageKey = order.paidAt
    ? "extras.duplicatePaymentRefunded"
    : "extras.latePaymentRefunded";
  await notifyOrderUser(context, tx, { order, messageKey });
}

async function applyDecline(context, tx, { order, payment }) {
  if (payment.status !== "pending") {
    return;
  }

  await updatePayment(tx, payment.id, { status: "declined" });
  if (order.status === "pending" && order.latestPayment.id === payment.id) {
    await notifyOrderUser(context, tx, {
      order,
      messageKey: "extras.paymentDeclined",
    });
    await announceOrderChange(context, tx, order);
  }
}

async function applyRefund(context, tx, { order, payment }) {
  await updatePayment(tx, payment.id, {
    status: "refunded",
    nextRefundAttemptAt: null,
  });
  if (payment.hasSettledOrder && order.status === "paid") {
    await markOrderRefunded(context, tx, order);
  } else {
    await announceOrderChange(context, tx, order);
  }
}

const EVENT_HANDLERS = {
  "payment.succeeded": applySuccess,
  "payment.declined": applyDecline,
  "payment.refunded": applyRefund,
};

function assertEventMatchesPayment({ logger }, { data, payment }) {
  const field = ["amountMinor", "currency"].find(
    (name) => data[name] !== payment[name],
  );
  if (field) {
    const message = `${field}=${data[field]} differs from ${payment[field]} of paymentId=${payment.id}`;
    logger.warn(
      { paymentId: payment.id, field },
      "Payment event differs from its payment",
    );
    throw new FieldError(`data.${field}`, "PAYMENT_MISMATCH", message);
  }
}

/** Events can be repeated, late or out of order. The payment's status, read under the order's lock, decides the effect. */
export async function applyPaymentEvent(context, { type, data }) {
  const { paymentId, paymentRef } = data;
  const unlockedPayment = await loadPayment(context.db, paymentId);
  assertEventMatchesPayment(context, { data, payment: unlockedPayment });

  await runTransaction(context.db, async (tx) => {
    const order = await lockOrder(tx, unlockedPayment.orderId);
    const payment = await loadPayment(tx, paymentId);
    await EVENT_HANDLERS[type](context, tx, { order, payment, paymentRef });
  });
}
