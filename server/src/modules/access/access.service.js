import { and, eq, getTableColumns, isNotNull, isNull, sql } from "drizzle-orm";
import { defineBatchedQuery } from "../../db/batchedQuery.js";
import { equalsAny } from "../../db/conditions.js";
import {
  buildJsonArray,
  buildJsonObject,
  selectJsonRows,
} from "../../db/json.js";
import { bookings } from "../../db/schema/bookings.js";
import { hostels } from "../../db/schema/hostels.js";
import { stays } from "../../db/schema/stays.js";
import { memberships } from "../../db/schema/team.js";
import { sessions, users } from "../../db/schema/users.js";
import { hashToken } from "../../keyring.js";
import { getAccessEndsAt, getAccessStatus } from "./access.rules.js";

const selectTimezone = (hostelId) =>
  sql`(select ${hostels.timezone} from ${hostels} where ${hostels.id} = ${hostelId} limit 1)`;

function selectUserMemberships(db) {
  return selectJsonRows(db, {
    hostelId: memberships.hostelId,
    role: memberships.role,
    timezone: selectTimezone(memberships.hostelId),
  })
    .from(memberships)
    .where(eq(memberships.userId, users.id));
}

function selectUserStays(db) {
  return selectJsonRows(db, {
    id: stays.id,
    hostelId: stays.hostelId,
    joinedAt: stays.joinedAt,
    timezone: selectTimezone(stays.hostelId),
    bookingId: bookings.id,
    bookingStatus: bookings.status,
    arrival: bookings.arrival,
    departure: bookings.departure,
  })
    .from(stays)
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .where(and(eq(stays.userId, users.id), isNull(stays.removedAt)));
}

// Every authenticated request runs this, so the session and its access share one statement.
const selectCaller = defineBatchedQuery({
  name: "select_caller",
  parameterTypes: { tokenHash: "text" },
  buildQuery: (db, { tokenHash }) =>
    selectJsonRows(db, {
      tokenHash: sessions.tokenHash,
      userId: sessions.userId,
      sessionId: sessions.id,
      sessionExpiresAt: sessions.expiresAt,
      pushToken: sessions.pushToken,
      user: buildJsonObject(getTableColumns(users)),
      memberships: buildJsonArray(selectUserMemberships(db)),
      stays: buildJsonArray(selectUserStays(db)),
    })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, tokenHash)),
});

function addAccessFields(stay, now) {
  const accessEndsAt = getAccessEndsAt(stay);
  const accessStatus = getAccessStatus({
    bookingStatus: stay.bookingStatus,
    accessEndsAt,
    now,
  });
  return {
    accessEndsAt,
    accessStatus,
    ...stay,
    joinedAt: new Date(stay.joinedAt),
  };
}

/** @returns {Promise<import("./access.rules.js").Caller | null>} Null when `token` has no valid session. */
export async function findCaller({ db, clock }, token) {
  const [row] = await selectCaller(db, { tokenHash: hashToken(token) });
  if (!row) {
    return null;
  }

  const now = clock.now();
  const caller = {
    ...row,
    sessionExpiresAt: new Date(row.sessionExpiresAt),
    stays: row.stays.map((stay) => addAccessFields(stay, now)),
  };
  return now < caller.sessionExpiresAt ? caller : null;
}

/** Returns the ids of the hostel's staff and managers, or only of those with `role`. */
export async function listStaffUserIds(db, { hostelId, role }) {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.hostelId, hostelId),
        role && eq(memberships.role, role),
      ),
    );
  return rows.map((row) => row.userId);
}

export async function listBookingUserIds(db, bookingIds) {
  const rows = await db
    .selectDistinct({ userId: stays.userId })
    .from(stays)
    .where(
      and(
        equalsAny(stays.bookingId, bookingIds),
        isNull(stays.removedAt),
        isNotNull(stays.userId),
      ),
    );
  return rows.map((row) => row.userId);
}
