import { and, eq, exists, gt, isNull, not, or } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { bookings } from "../../db/schema/bookings.js";
import { hostels } from "../../db/schema/hostels.js";
import { stays } from "../../db/schema/stays.js";
import { memberships } from "../../db/schema/team.js";
import { isActiveStay } from "../threads/threads.sql.js";

/** The SQL form of the status "scheduled". */
export function isScheduledActivity(now) {
  return and(
    gt(activities.startsAt, now),
    not(activities.hidden),
    isNull(activities.cancelledAt),
  );
}

/** Matches the activity members who have an active stay or a staff membership in `hostelId`. */
export async function buildMemberAccessCondition({ clock }, tx, hostelId) {
  const [{ timezone }] = await tx
    .select({ timezone: hostels.timezone })
    .from(hostels)
    .where(eq(hostels.id, hostelId));

  const activeStays = tx
    .select({ id: stays.id })
    .from(stays)
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .where(
      and(
        eq(stays.userId, activityMembers.userId),
        eq(stays.hostelId, hostelId),
        isActiveStay(getLocalDate(clock.now(), timezone)),
      ),
    );
  const staffMemberships = tx
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, activityMembers.userId),
        eq(memberships.hostelId, hostelId),
      ),
    );
  return or(exists(activeStays), exists(staffMemberships));
}
