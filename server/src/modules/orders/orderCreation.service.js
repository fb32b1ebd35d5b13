import { and, eq } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { equalsAny } from "../../db/conditions.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { hostels } from "../../db/schema/hostels.js";
import { orders } from "../../db/schema/orders.js";
import { runTransaction } from "../../db/transaction.js";
import { ConflictError } from "../../http/errors.js";
import { getOwnActiveStay } from "../access/access.rules.js";
import { loadActiveOffer } from "../offers/offerAvailability.service.js";
import {
  assertCapacityAvailable,
  resolveDeal,
} from "./orderEligibility.service.js";
import {
  assertServiceDateInRange,
  calculateAmountMinor,
  getCapacityReservedUntil,
} from "./orders.rules.js";
import { loadOrder, lockStayAndOffer } from "./orders.service.js";
import {
  announceOrderChange,
  failPendingOrders,
  markOrderPaid,
} from "./orderStatus.service.js";

export function assertGatewayConfigured({ paymentGateway }) {
  if (!paymentGateway) {
    throw new ConflictError(
      "PAYMENT_GATEWAY_NOT_CONFIGURED",
      "PAYMENT_GATEWAY_URL is not set",
    );
  }
}

async function insertOrder({ clock }, tx, { input, offer, deal }) {
  const { id, stayId, quantity, serviceDate } = input;
  // This lock waits for a currency change that has not committed yet.
  const [{ currency }] = await tx
    .select({ currency: hostels.currency })
    .from(hostels)
    .where(eq(hostels.id, offer.hostelId))
    .for("key share");

  const [order] = await tx
    .insert(orders)
    .values({
      id,
      stayId,
      quantity,
      serviceDate,
      currency,
      hostelId: offer.hostelId,
      offerId: offer.id,
      offerTitle: offer.title,
      offerKind: offer.kind,
      imageUrl: offer.imageUrl,
      unitPriceMinor: offer.priceMinor,
      dealId: deal?.id,
      dealTitle: deal?.title,
      dealCode: deal?.code,
      discountPct: deal?.discountPct,
      amountMinor: calculateAmountMinor({
        priceMinor: offer.priceMinor,
        quantity,
        discountPct: deal?.discountPct,
      }),
      capacityReservedUntil: getCapacityReservedUntil(clock.now()),
      createdAt: clock.now(),
    })
    .returning();
  return order;
}

/** Reserves the capacity and the deal. An order with a total of zero is paid at once. */
export function createPendingOrder(context, { caller, ...input }) {
  const { id, stayId, offerId, serviceDate } = input;
  const stay = getOwnActiveStay(caller, stayId);
  const today = getLocalDate(context.clock.now(), stay.timezone);
  const ownerCondition = equalsAny(
    orders.stayId,
    caller.stays.map((ownStay) => ownStay.id),
  );

  return runTransaction(context.db, async (tx) => {
    if (await isRepeatedCreate(tx, { table: orders, id, ownerCondition })) {
      return loadOrder(tx, id);
    }

    await lockStayAndOffer(tx, input);
    const offer = await loadActiveOffer(tx, {
      hostelId: stay.hostelId,
      offerId,
    });
    assertServiceDateInRange({ serviceDate, kind: offer.kind, stay, today });
    await assertCapacityAvailable(context, tx, input);
    const deal = await resolveDeal(tx, { order: input, today });

    await failPendingOrders(context, tx, {
      where: and(
        eq(orders.stayId, stayId),
        eq(orders.offerId, offerId),
        eq(orders.serviceDate, serviceDate),
      ),
      failureReason: "replaced",
    });
    const order = await insertOrder(context, tx, { input, offer, deal });
    if (order.amountMinor === 0) {
      await markOrderPaid(context, tx, { order, paymentRef: null });
    } else {
      assertGatewayConfigured(context);
      await announceOrderChange(context, tx, order);
    }
    return loadOrder(tx, order.id);
  });
}

/** Reserves the capacity of a locked order again. Throws when the capacity or the deal is no longer available. */
export async function renewReservation(context, tx, { order, today }) {
  await assertCapacityAvailable(context, tx, order);
  await resolveDeal(tx, { order, today });

  await tx
    .update(orders)
    .set({
      capacityReservedUntil: getCapacityReservedUntil(context.clock.now()),
    })
    .where(eq(orders.id, order.id));
  await announceOrderChange(context, tx, order);
}
