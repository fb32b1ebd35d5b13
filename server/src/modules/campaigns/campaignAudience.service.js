import {
  and,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
} from "drizzle-orm";
import { addDays, getLocalDate } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { checkIns } from "../../db/schema/checkIns.js";
import { stays } from "../../db/schema/stays.js";
import { sessions, users } from "../../db/schema/users.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { isBookingInHouse } from "../stays/stays.conditions.js";

/** `today` is the calendar date in the hostel's time zone. */
const AUDIENCE_CONDITIONS = {
  in_house: isBookingInHouse,
  arriving_today: (today) => eq(bookings.arrival, today),
  departing_tomorrow: (today) => eq(bookings.departure, addDays(today, 1)),
  checked_in: (today) =>
    and(eq(checkIns.status, "confirmed"), gte(bookings.departure, today)),
};

/** Returns the ids of everyone in `audience` now, and of those who accept campaigns, with the count that no push can reach. */
export async function resolveAudience(
  { clock },
  db,
  { hostelId, timezone, audience },
) {
  const now = clock.now();
  const pushSessionQuery = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, users.id),
        isNotNull(sessions.pushToken),
        gt(sessions.expiresAt, now),
      ),
    );

  const members = await db
    .selectDistinct({
      id: users.id,
      campaignsEnabled: users.campaignsEnabled,
      hasPushToken: exists(pushSessionQuery),
    })
    .from(bookings)
    .innerJoin(stays, eq(stays.bookingId, bookings.id))
    .innerJoin(users, eq(users.id, stays.userId))
    .leftJoin(checkIns, eq(checkIns.stayId, stays.id))
    .where(
      and(
        eq(bookings.hostelId, hostelId),
        inArray(bookings.status, ["confirmed", "in_house"]),
        isNull(stays.removedAt),
        AUDIENCE_CONDITIONS[audience](getLocalDate(now, timezone)),
      ),
    );

  const subscribers = members.filter((member) => member.campaignsEnabled);
  const recipients = subscribers.filter((member) => member.hasPushToken);
  return {
    memberIds: members.map(({ id }) => id),
    subscriberIds: subscribers.map(({ id }) => id),
    skippedCount: members.length - recipients.length,
  };
}

export async function countAudience(context, { caller, hostelId, audience }) {
  const { timezone } = assertManagerAccess(caller, hostelId);
  const { memberIds, skippedCount } = await resolveAudience(
    context,
    context.db,
    { hostelId, timezone, audience },
  );
  return { recipientCount: memberIds.length - skippedCount, skippedCount };
}
