import { and, count, eq, gte } from "drizzle-orm";
import { getInstant, getLocalDate } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { pmsConnections, pmsSyncItems } from "../../db/schema/pms.js";
import { requests } from "../../db/schema/requests.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { BOOKING_FILTERS } from "../bookings/bookings.service.js";
import {
  isListedCheckIn,
  selectCheckIns,
} from "../checkIns/checkIns.service.js";
import { REQUEST_FILTERS } from "../requests/requests.service.js";

async function getPmsSummary(db, { hostelId, startOfToday }) {
  const countItems = (status, condition) =>
    db.$count(
      pmsSyncItems,
      and(
        eq(pmsSyncItems.hostelId, hostelId),
        eq(pmsSyncItems.status, status),
        condition,
      ),
    );

  const [connectionCount, pendingCount, failedCount, syncedTodayCount] =
    await Promise.all([
      db.$count(pmsConnections, eq(pmsConnections.hostelId, hostelId)),
      countItems("pending"),
      countItems("failed"),
      countItems("synced", gte(pmsSyncItems.syncedAt, startOfToday)),
    ]);
  return {
    isConnected: connectionCount > 0,
    pendingCount,
    failedCount,
    syncedTodayCount,
  };
}

export async function getDashboard({ db, clock }, { caller, hostelId }) {
  const { timezone } = assertStaffAccess(caller, hostelId);
  const today = getLocalDate(clock.now(), timezone);

  const [arrivalCount, [{ pendingCheckInCount }], openRequestCount, pms] =
    await Promise.all([
      db.$count(
        bookings,
        and(
          eq(bookings.hostelId, hostelId),
          BOOKING_FILTERS.arriving_today(today),
        ),
      ),
      selectCheckIns(db, { pendingCheckInCount: count() }).where(
        isListedCheckIn({ hostelId, status: "submitted" }),
      ),
      db.$count(
        requests,
        and(eq(requests.hostelId, hostelId), REQUEST_FILTERS.active()),
      ),
      getPmsSummary(db, {
        hostelId,
        startOfToday: getInstant({ date: today, timezone }),
      }),
    ]);
  return { today, arrivalCount, pendingCheckInCount, openRequestCount, pms };
}
