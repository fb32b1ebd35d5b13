import { and, desc, eq, exists, getTableColumns, sql } from "drizzle-orm";
import { equalsAny } from "../../db/conditions.js";
import { hostels } from "../../db/schema/hostels.js";
import { offers } from "../../db/schema/offers.js";
import { orders, payments } from "../../db/schema/orders.js";
import { stays } from "../../db/schema/stays.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import {
  assertStayOwnerOrStaffAccess,
  getOwnStay,
} from "../access/access.rules.js";
import { hostelSummaryFields } from "../hostels/hostels.service.js";
import { selectPmsSyncStatus } from "../pms/pmsQueue.service.js";

/** Selects the fields of the Order schema, and `extraFields`. */
export function selectOrders(db, extraFields) {
  const isOrderPayment = eq(payments.orderId, orders.id);
  const latestPayment = db
    .select({
      id: payments.id,
      status: payments.status,
      submittedAt: payments.submittedAt,
    })
    .from(payments)
    .where(isOrderPayment)
    .orderBy(desc(payments.attemptNumber))
    .limit(1)
    .as("latest_payment");
  const pendingRefunds = db
    .select()
    .from(payments)
    .where(
      and(
        isOrderPayment,
        eq(payments.hasSettledOrder, true),
        eq(payments.status, "refund_pending"),
      ),
    );

  return db
    .select({
      ...getTableColumns(orders),
      subtotalMinor:
        sql`${orders.unitPriceMinor}::bigint * ${orders.quantity}`.mapWith(
          Number,
        ),
      hostel: hostelSummaryFields,
      latestPayment: {
        id: latestPayment.id,
        status: latestPayment.status,
        submittedAt: latestPayment.submittedAt,
      },
      isRefundPending: exists(pendingRefunds),
      pmsSync: selectPmsSyncStatus(orders.id),
      ...extraFields,
    })
    .from(orders)
    .innerJoin(hostels, eq(hostels.id, orders.hostelId))
    .leftJoinLateral(latestPayment, sql`true`);
}

/** Does not check access. `selectRows` is selectOrders or a query that extends it. */
export async function loadOrder(db, orderId, selectRows = selectOrders) {
  const [order] = await selectRows(db).where(eq(orders.id, orderId));
  if (!order) {
    throw new NotFoundError(
      "ORDER_NOT_FOUND",
      `orderId=${orderId} does not exist`,
    );
  }
  return order;
}

function lockRow(tx, table, id) {
  return tx
    .select({ id: table.id })
    .from(table)
    .where(eq(table.id, id))
    .for("no key update");
}

/**
 * The stay lock serializes the use of single-use deals, and the offer lock the capacity count.
 * Every transaction locks the stay, then the offer, then the order. Another sequence can deadlock.
 */
export async function lockStayAndOffer(tx, { stayId, offerId }) {
  await lockRow(tx, stays, stayId);
  await lockRow(tx, offers, offerId);
}

/** Returns the order as it is once locked. The lock also covers the status of its payments. */
export async function lockOrder(tx, orderId) {
  await lockStayAndOffer(tx, await loadOrder(tx, orderId));
  await lockRow(tx, orders, orderId);
  return loadOrder(tx, orderId);
}

export async function getOrder({ db }, { caller, orderId }) {
  const order = await loadOrder(db, orderId);
  assertStayOwnerOrStaffAccess(caller, order);
  return order;
}

/** Leaves out the orders that a newer one replaced. */
export function listOrders({ db }, { caller, stayId, cursor, limit }) {
  const listedStays = stayId ? [getOwnStay(caller, stayId)] : caller.stays;
  const stayIds = listedStays.map((stay) => stay.id);

  return selectPage(selectOrders(db), {
    where: and(
      equalsAny(orders.stayId, stayIds),
      sql`${orders.failureReason} is distinct from 'replaced'`,
    ),
    sortBy: { number: orders.number },
    direction: "desc",
    cursor,
    limit,
  });
}
