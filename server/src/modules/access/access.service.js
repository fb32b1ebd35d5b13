import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";
import {
  defineBatchLoader,
  selectArrayPlaceholder,
} from "../../db/batchLoader.js";
import { equalsAny } from "../../db/conditions.js";
import { definePreparedQuery } from "../../db/preparedQuery.js";
import { bookings } from "../../db/schema/bookings.js";
import { hostels } from "../../db/schema/hostels.js";
import { stays } from "../../db/schema/stays.js";
import { memberships } from "../../db/schema/team.js";
import { sessions, users } from "../../db/schema/users.js";
import { hashToken } from "../../keyring.js";
import { getAccessEndsAt, getAccessStatus } from "./access.rules.js";

const membershipsJson = sql`(
  select coalesce(json_agg(json_build_object(
    'hostelId', ${memberships.hostelId}, 'role', ${memberships.role}, 'timezone', ${hostels.timezone}
  )), '[]')
  from ${memberships}
  join ${hostels} on ${hostels.id} = ${memberships.hostelId}
  where ${memberships.userId} = ${users.id}
)`;

const staysJson = sql`(
  select coalesce(json_agg(json_build_object(
    'id', ${stays.id}, 'hostelId', ${stays.hostelId}, 'joinedAt', ${stays.joinedAt},
    'timezone', ${hostels.timezone}, 'bookingId', ${bookings.id}, 'bookingStatus', ${bookings.status},
    'arrival', ${bookings.arrival}, 'departure', ${bookings.departure}
  )), '[]')
  from ${stays}
  join ${bookings} on ${bookings.id} = ${stays.bookingId}
  join ${hostels} on ${hostels.id} = ${stays.hostelId}
  where ${stays.userId} = ${users.id} and ${stays.removedAt} is null
)`;

// Every authenticated request runs this, so the session and its access share one statement.
const selectCallers = definePreparedQuery("select_callers", (db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      userId: sessions.userId,
      sessionId: sessions.id,
      sessionExpiresAt: sessions.expiresAt,
      pushToken: sessions.pushToken,
      user: users,
      memberships: membershipsJson,
      stays: staysJson,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      sql`${sessions.tokenHash} = any(${selectArrayPlaceholder("tokenHashes", "text")})`,
    ),
);

const loadCallerRow = defineBatchLoader(async (db, tokenHashes) => {
  const rows = await selectCallers(db, { tokenHashes });
  return tokenHashes.map((tokenHash) =>
    rows.find((row) => row.tokenHash === tokenHash),
  );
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
  const row = await loadCallerRow(db, hashToken(token));
  const now = clock.now();
  if (!row || row.sessionExpiresAt <= now) {
    return null;
  }
  return { ...row, stays: row.stays.map((stay) => addAccessFields(stay, now)) };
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
