import { and, count, eq, gte, isNotNull, sql } from "drizzle-orm";
import { getInstant, getLocalDate } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { hostels } from "../../db/schema/hostels.js";
import { pmsConnections, pmsSyncItems } from "../../db/schema/pms.js";
import { requests } from "../../db/schema/requests.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { BOOKING_FILTERS } from "../bookings/bookings.service.js";
import {
  isListedCheckIn,
  selectCheckIns,
} from "../checkIns/checkIns.service.js";
import { REQUEST_FILTERS } from "../requests/requests.service.js";

function getPmsSummaryFields(db, { hostelId, startOfToday }) {
  const countItems = (condition) =>
    db.$count(
      pmsSyncItems,
      and(eq(pmsSyncItems.hostelId, hostelId), condition),
    );

  return {
    isConnected: isNotNull(pmsConnections.hostelId),
    pendingCount: countItems(eq(pmsSyncItems.status, "pending")),
    failedCount: countItems(eq(pmsSyncItems.status, "failed")),
    syncedTodayCount: countItems(gte(pmsSyncItems.syncedAt, startOfToday)),
  };
}

/** Every staff phone refetches this on most changes, so its counts are subqueries of one statement. */
export async function getDashboard({ db, clock }, { caller, hostelId }) {
  const { timezone } = assertStaffAccess(caller, hostelId);
  const today = getLocalDate(clock.now(), timezone);
  const pendingCheckInCount = selectCheckIns(db, { count: count() }).where(
    isListedCheckIn({ hostelId, status: "submitted" }),
  );

  const [counts] = await db
    .select({
      arrivalCount: db.$count(
        bookings,
        and(
          eq(bookings.hostelId, hostelId),
          BOOKING_FILTERS.arriving_today(today),
        ),
      ),
      pendingCheckInCount: sql`${pendingCheckInCount}`.mapWith(Number),
      openRequestCount: db.$count(
        requests,
        and(eq(requests.hostelId, hostelId), REQUEST_FILTERS.active()),
      ),
      pms: getPmsSummaryFields(db, {
        hostelId,
        startOfToday: getInstant({ date: today, timezone }),
      }),
    })
    .from(hostels)
    .leftJoin(pmsConnections, eq(pmsConnections.hostelId, hostels.id))
    .where(eq(hostels.id, hostelId));
  return { today, ...counts };
}
