import {
  and,
  between,
  count,
  countDistinct,
  desc,
  eq,
  ne,
  sql,
  sum,
} from "drizzle-orm";
import { bookings } from "../../db/schema/bookings.js";
import { offers } from "../../db/schema/offers.js";
import { orders } from "../../db/schema/orders.js";
import { requests } from "../../db/schema/requests.js";
import { stays } from "../../db/schema/stays.js";
import {
  isListedCheckIn,
  selectCheckIns,
} from "../checkIns/checkIns.service.js";

const BEST_SELLER_COUNT = 5;

const revenueMinor = sql`coalesce(sum(${orders.amountMinor}), 0)`.mapWith(
  Number,
);

function isPaidInPeriod({ hostelId, startAt, endAt }) {
  return and(
    eq(orders.hostelId, hostelId),
    between(orders.paidAt, startAt, endAt),
    eq(orders.status, "paid"),
  );
}

export async function getSalesFigures(db, period) {
  const [figures] = await db
    .select({ revenueMinor, orderCount: count() })
    .from(orders)
    .where(isPaidInPeriod(period));
  return figures;
}

export function listBestSellers(db, period) {
  const quantity = sum(orders.quantity).mapWith(Number);
  // With a join, the planner scans the offers of every hostel.
  const titleQuery = db
    .select({ title: offers.title })
    .from(offers)
    .where(eq(offers.id, orders.offerId));
  const title = sql`${titleQuery}`.as("title");

  return db
    .select({ offerId: orders.offerId, title, quantity, revenueMinor })
    .from(orders)
    .where(isPaidInPeriod(period))
    .groupBy(orders.offerId)
    .orderBy(desc(revenueMinor), desc(quantity), title)
    .limit(BEST_SELLER_COUNT);
}

export async function getCheckInFigures(db, { hostelId, startDate, endDate }) {
  const isArrivalInPeriod = and(
    eq(bookings.hostelId, hostelId),
    between(bookings.arrival, startDate, endDate),
    ne(bookings.status, "cancelled"),
  );

  const arrivalCount = await db.$count(bookings, isArrivalInPeriod);
  const [{ checkedInCount }] = await selectCheckIns(db, {
    checkedInCount: countDistinct(bookings.id),
  }).where(
    and(
      isArrivalInPeriod,
      eq(stays.hostelId, hostelId),
      isListedCheckIn({ hostelId, status: "confirmed" }),
    ),
  );
  return {
    arrivalCount,
    phoneCheckInPct:
      arrivalCount > 0
        ? Math.round((100 * checkedInCount) / arrivalCount)
        : null,
  };
}

export async function getReplyFigures(db, { hostelId, startAt, endAt }) {
  const replySeconds = sql`extract(epoch from ${requests.firstReplyAt} - ${requests.createdAt})`;

  const [figures] = await db
    .select({
      medianFirstReplySeconds: sql`percentile_cont(0.5) within group (order by ${replySeconds})`,
    })
    .from(requests)
    .where(
      and(
        eq(requests.hostelId, hostelId),
        between(requests.createdAt, startAt, endAt),
      ),
    );
  return figures;
}
