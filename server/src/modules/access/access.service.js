import { and, eq, gt, isNotNull, isNull, sql } from "drizzle-orm";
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
const selectCaller = definePreparedQuery("select_caller", (db) =>
  db
    .select({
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
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.expiresAt, sql.placeholder("now")),
      ),
    ),
);

function addAccessFields(stay, now) {
  const accessEndsAt = getAccessEndsAt(stay);
  const accessStatus = getAccessStatus({
    bookingStatus: stay.bookingStatus,
    accessEndsAt,
    now,
  });
  return {
    ...stay,
    joinedAt: new Date(stay.joinedAt),
    accessEndsAt,
    accessStatus,
  };
}

/** @returns {Promise<import("./access.rules.js").Caller | null>} Null when `token` has no valid session. */
export async function findCaller({ db, clock }, token) {
  const now = clock.now();
  const [row] = await selectCaller(db, { tokenHash: hashToken(token), now });
  if (!row) {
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
