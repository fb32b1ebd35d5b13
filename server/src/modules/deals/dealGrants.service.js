import { and, eq, gte, isNull, lte, ne, or } from "drizzle-orm";
import { addDays, getInstant, getLocalDate } from "../../calendar.js";
import { equalsAny } from "../../db/conditions.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { bookings } from "../../db/schema/bookings.js";
import { dealGrants, deals } from "../../db/schema/deals.js";
import { hostels } from "../../db/schema/hostels.js";
import { stays } from "../../db/schema/stays.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { enqueueJob } from "../../jobs/jobQueue.js";
import { getStaffRoom, getStayRoom } from "../../realtime/rooms.js";
import { getAccessEndsAt } from "../access/access.rules.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { enqueuePmsEvent } from "../pms/pmsQueue.service.js";
import { publicDealCondition } from "./deals.conditions.js";
import { isDealExpired } from "./deals.rules.js";
import {
  listGrantableDeals,
  selectStayDealPairs,
} from "./stayDeals.service.js";

async function propagateGrant(context, tx, { deal, grantId }) {
  const {
    id: dealId,
    hostelId,
    stayId,
    title,
    code,
    discountPct,
    validUntil,
  } = deal;
  const [stay] = await tx.select().from(stays).where(eq(stays.id, stayId));

  await notifyUsers(context, tx, {
    userIds: [stay.userId],
    hostelId,
    kind: "order",
    messageKey: deal.forFutureBooking
      ? "extras.futureBookingDealGranted"
      : "extras.dealGranted",
    values: { title, code, discountPct },
    target: { type: "deal", id: dealId, stayId },
  });
  runAfterCommit(tx, () =>
    context.realtime.invalidateTags(
      [getStayRoom(stayId), getStaffRoom(hostelId)],
      ["deals"],
    ),
  );

  if (deal.forFutureBooking) {
    await enqueueJob(context, tx, {
      name: "sendDealEmail",
      payload: { grantId },
    });
    await enqueuePmsEvent(context, tx, {
      hostelId,
      stayId,
      bookingId: stay.bookingId,
      eventType: "deal.granted",
      sourceId: grantId,
      data: { dealId, title, code, discountPct, validUntil },
    });
  }
}

/** `deal` is a row of selectStayDealPairs. Returns undefined when its stay already has the grant. */
async function insertGrant(context, tx, { id, deal, grantedBy }) {
  const [grant] = await tx
    .insert(dealGrants)
    .values({
      id,
      dealId: deal.id,
      stayId: deal.stayId,
      grantedBy,
      grantedAt: context.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (grant) {
    await propagateGrant(context, tx, { deal, grantId: grant.id });
  }
  return grant;
}

export async function grantDeal(context, { caller, id, stayId, dealId }) {
  const { items } = await listGrantableDeals(context, { caller, stayId });
  const deal = items.find((item) => item.id === dealId);
  if (!deal) {
    throw new NotFoundError(
      "DEAL_NOT_FOUND",
      `dealId=${dealId} cannot be granted to stayId=${stayId}`,
    );
  }

  return runTransaction(context.db, async (tx) => {
    const ownerCondition = eq(dealGrants.grantedBy, caller.userId);
    if (await isRepeatedCreate(tx, { table: dealGrants, id, ownerCondition })) {
      const [firstGrant] = await tx
        .select()
        .from(dealGrants)
        .where(eq(dealGrants.id, id));
      return firstGrant;
    }

    const grant = await insertGrant(context, tx, {
      id,
      deal,
      grantedBy: caller.userId,
    });
    if (!grant) {
      throw new ConflictError(
        "DEAL_ALREADY_GRANTED",
        `stayId=${stayId} already has dealId=${dealId}`,
      );
    }
    return grant;
  });
}

async function listUngrantedDeals({ clock }, tx, where) {
  const stayDeals = await selectStayDealPairs(tx, {
    fields: {
      timezone: hostels.timezone,
      checkOutTime: hostels.checkOutTime,
      departure: bookings.departure,
      bookingStatus: bookings.status,
    },
    where: and(where, isNull(dealGrants.id), ne(bookings.status, "cancelled")),
  });
  return stayDeals.filter(
    (deal) => !isDealExpired(deal, getLocalDate(clock.now(), deal.timezone)),
  );
}

export async function grantCheckInDeals(context, tx, { stayId }) {
  const where = and(eq(stays.id, stayId), eq(deals.trigger, "on_checkin"));
  for (const deal of await listUngrantedDeals(context, tx, where)) {
    await insertGrant(context, tx, { deal });
  }
}

function isCheckOutGrantDue(
  { bookingStatus, departure, checkOutTime, timezone },
  now,
) {
  const checkOutAt = getInstant({
    date: departure,
    time: checkOutTime,
    timezone,
  });
  const hasCheckedOut = bookingStatus === "checked_out" || now >= checkOutAt;
  return hasCheckedOut && now < getAccessEndsAt({ departure, timezone });
}

/**
 * Grants to the checked-out stays of `bookingIds`, or of all bookings.
 * A public future-booking deal is granted too, because only a grant outlasts the stay.
 */
export async function grantCheckOutDeals(context, tx, { bookingIds } = {}) {
  const now = context.clock.now();
  // The SQL date range covers every time zone. isCheckOutGrantDue applies the exact one.
  const utcDate = getLocalDate(now, "utc");
  const isPublicFutureBookingDeal = and(
    publicDealCondition,
    eq(deals.forFutureBooking, true),
  );

  const candidates = await listUngrantedDeals(
    context,
    tx,
    and(
      bookingIds && equalsAny(bookings.id, bookingIds),
      or(eq(deals.trigger, "on_checkout"), isPublicFutureBookingDeal),
      gte(bookings.departure, addDays(utcDate, -2)),
      or(
        eq(bookings.status, "checked_out"),
        lte(bookings.departure, addDays(utcDate, 1)),
      ),
    ),
  );
  for (const deal of candidates.filter((row) => isCheckOutGrantDue(row, now))) {
    await insertGrant(context, tx, { deal });
  }
}
