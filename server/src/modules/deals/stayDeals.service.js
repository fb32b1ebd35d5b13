import { and, desc, eq, exists, isNotNull, isNull, not, or } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { equalsAny } from "../../db/conditions.js";
import { bookings } from "../../db/schema/bookings.js";
import { dealGrants, deals } from "../../db/schema/deals.js";
import { hostels } from "../../db/schema/hostels.js";
import { offers } from "../../db/schema/offers.js";
import { orders } from "../../db/schema/orders.js";
import { stays } from "../../db/schema/stays.js";
import { assertStaffAccess, getOwnStay } from "../access/access.rules.js";
import { loadStay } from "../stays/stays.service.js";
import { isDealExpired, isPublicDeal } from "./deals.rules.js";
import { dealFields } from "./deals.service.js";

const stayDealFields = {
  ...dealFields,
  stayId: stays.id,
  hostelName: hostels.name,
  isGranted: isNotNull(dealGrants.id),
};

/** Returns one row for each pair of a stay and an active deal of its hostel, largest discount first. */
export function selectStayDealPairs(db, { fields, where }) {
  return db
    .select({ ...stayDealFields, ...fields })
    .from(stays)
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .innerJoin(hostels, eq(hostels.id, bookings.hostelId))
    .innerJoin(deals, eq(deals.hostelId, bookings.hostelId))
    .leftJoin(offers, eq(offers.id, deals.offerId))
    .leftJoin(
      dealGrants,
      and(eq(dealGrants.stayId, stays.id), eq(dealGrants.dealId, deals.id)),
    )
    .where(
      and(
        where,
        eq(deals.active, true),
        isNull(deals.deletedAt),
        or(isNull(deals.offerId), eq(offers.active, true)),
        isNull(stays.removedAt),
        isNotNull(stays.userId),
      ),
    )
    .orderBy(desc(deals.discountPct), deals.isSingleUse, deals.code);
}

/** Returns the public and granted deals of the stays that match `where`. Includes expired deals. */
export async function listAccessibleDeals(db, where) {
  const stayDeals = await selectStayDealPairs(db, { where });
  return stayDeals.filter((deal) => deal.isGranted || isPublicDeal(deal));
}

/** A granted future-booking deal outlasts its stay. */
export async function listStayDeals({ db, clock }, { caller }) {
  const paidOrders = db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.stayId, stays.id),
        eq(orders.dealId, deals.id),
        eq(orders.status, "paid"),
      ),
    );
  const isUsed = and(eq(deals.isSingleUse, true), exists(paidOrders));
  const stayIds = caller.stays.map((stay) => stay.id);
  const unusedDeals = await listAccessibleDeals(
    db,
    and(equalsAny(stays.id, stayIds), not(isUsed)),
  );

  const items = unusedDeals.filter((deal) => {
    const { accessStatus, timezone } = getOwnStay(caller, deal.stayId);
    const isVisible =
      accessStatus === "active" || (deal.forFutureBooking && deal.isGranted);
    return (
      isVisible && !isDealExpired(deal, getLocalDate(clock.now(), timezone))
    );
  });
  return { items, nextCursor: null };
}

/** A stay that is no longer active cannot order, so it can only receive future-booking deals. */
export async function listGrantableDeals(context, { caller, stayId }) {
  const { hostel, accessStatus } = await loadStay(context, stayId);
  assertStaffAccess(caller, hostel.id);

  const today = getLocalDate(context.clock.now(), hostel.timezone);
  const stayDeals = await selectStayDealPairs(context.db, {
    where: eq(stays.id, stayId),
  });
  const items = stayDeals.filter(
    (deal) =>
      !isDealExpired(deal, today) &&
      (accessStatus === "active" || deal.forFutureBooking),
  );
  return { items, nextCursor: null };
}
