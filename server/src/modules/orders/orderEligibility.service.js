import { and, eq, isNotNull, ne, or } from "drizzle-orm";
import { orders } from "../../db/schema/orders.js";
import { stays } from "../../db/schema/stays.js";
import { ConflictError, FieldError } from "../../http/errors.js";
import { findDealErrorCode } from "../deals/deals.rules.js";
import { listAccessibleDeals } from "../deals/stayDeals.service.js";
import { loadCapacity } from "../offers/offerAvailability.service.js";
import { getAvailability } from "../offers/offers.rules.js";

/** Call it after locking the offer: only a later statement sees the orders that committed during the wait. */
export async function getRemainingCapacity(
  context,
  tx,
  { stayId, offerId, serviceDate },
) {
  const capacity = await loadCapacity(context, tx, {
    offerId,
    stayId,
    firstDate: serviceDate,
    lastDate: serviceDate,
  });
  return getAvailability(capacity, serviceDate).remainingCapacity ?? Infinity;
}

export async function assertCapacityAvailable(context, tx, order) {
  const remainingCapacity = await getRemainingCapacity(context, tx, order);
  if (order.quantity > remainingCapacity) {
    throw new ConflictError(
      "CAPACITY_EXCEEDED",
      `quantity=${order.quantity} exceeds remainingCapacity=${remainingCapacity} on serviceDate=${order.serviceDate}`,
      { remainingCapacity },
    );
  }
}

/** Leaves out the pending order for `offerId` and `serviceDate`, which a new order replaces. */
async function listReservedDealIds(db, { stayId, offerId, serviceDate }) {
  const isOtherPendingOrder = and(
    eq(orders.status, "pending"),
    or(ne(orders.offerId, offerId), ne(orders.serviceDate, serviceDate)),
  );
  const rows = await db
    .select({ dealId: orders.dealId })
    .from(orders)
    .where(
      and(
        eq(orders.stayId, stayId),
        isNotNull(orders.dealId),
        or(eq(orders.status, "paid"), isOtherPendingOrder),
      ),
    );
  return rows.map((row) => row.dealId);
}

/** Returns `{ deal, errorCode }` for each deal of the order's stay, best first. `errorCode` is null when the deal applies. */
export async function evaluateDeals(db, { order, today }) {
  const { stayId, offerId, quantity } = order;
  const stayDeals = await listAccessibleDeals(db, eq(stays.id, stayId));
  const reservedDealIds = await listReservedDealIds(db, order);

  return stayDeals.map((deal) => {
    const isUsed = deal.isSingleUse && reservedDealIds.includes(deal.id);
    const errorCode = isUsed
      ? "DEAL_ALREADY_USED"
      : findDealErrorCode(deal, { offerId, quantity, today });
    return { deal, errorCode };
  });
}

/** Returns the deal that the order names by `dealId` or `dealCode`, if any. Throws unless that deal applies. */
export async function resolveDeal(db, { order, today }) {
  const { dealId, dealCode } = order;
  if (!dealId && !dealCode) {
    return undefined;
  }

  const evaluations = await evaluateDeals(db, { order, today });
  const evaluation = evaluations.find(({ deal }) =>
    dealId ? deal.id === dealId : deal.code === dealCode,
  );
  const field = dealId ? "dealId" : "dealCode";
  const message = `${field}=${order[field]} does not apply to the order`;
  if (!evaluation) {
    throw new FieldError(field, "DEAL_NOT_FOUND", message);
  }

  const { deal, errorCode } = evaluation;
  if (errorCode === "DEAL_ALREADY_USED") {
    throw new ConflictError(errorCode, message);
  }
  if (errorCode) {
    throw new FieldError(field, errorCode, message, {
      offerTitle: deal.offerTitle,
      maxQuantity: deal.maxQuantity,
    });
  }
  return deal;
}
