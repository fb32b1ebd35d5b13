import { and, eq, lte } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { hostels } from "../../db/schema/hostels.js";
import { orders } from "../../db/schema/orders.js";
import { runTransaction } from "../../db/transaction.js";
import { failPendingOrders } from "./orderStatus.service.js";

/** Fails the pending orders whose service date has passed in their hostel's time zone. */
export async function expireUnpaidOrders(context) {
  const now = context.clock.now();
  // No time zone is more than one day ahead of UTC.
  const candidates = await context.db
    .select({
      id: orders.id,
      serviceDate: orders.serviceDate,
      timezone: hostels.timezone,
    })
    .from(orders)
    .innerJoin(hostels, eq(hostels.id, orders.hostelId))
    .where(
      and(
        eq(orders.status, "pending"),
        lte(orders.serviceDate, getLocalDate(now, "utc")),
      ),
    );

  const expiredOrders = candidates.filter(
    ({ serviceDate, timezone }) => serviceDate < getLocalDate(now, timezone),
  );
  for (const { id } of expiredOrders) {
    await runTransaction(context.db, (tx) =>
      failPendingOrders(context, tx, {
        where: eq(orders.id, id),
        failureReason: "expired",
      }),
    );
  }
}
