import { and, count, eq, sql } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import {
  assertContentAccess,
  findActiveStay,
  findMembership,
} from "../access/access.rules.js";
import { isActiveStay } from "../threads/threads.sql.js";

const SAMPLE_NAME_COUNT = 3;

/** `sampleNames` holds only guests who chose to take part by accepting the community rules. */
export async function getCommunity({ db, clock }, { caller, hostelId }) {
  assertContentAccess(caller, hostelId);
  const { timezone } =
    findMembership(caller, hostelId) ?? findActiveStay(caller, hostelId);

  const guests = db.$with("guests").as(
    db
      .selectDistinct({ userId: stays.userId })
      .from(bookings)
      .innerJoin(stays, eq(stays.bookingId, bookings.id))
      .where(
        and(
          eq(bookings.hostelId, hostelId),
          isActiveStay(getLocalDate(clock.now(), timezone)),
        ),
      ),
  );
  // Unsorted, so that the limit ends the join before it has read every guest's user row.
  const sampleNames = db
    .select({ displayName: users.displayName })
    .from(guests)
    .innerJoin(users, eq(users.id, guests.userId))
    .where(users.communityRulesAccepted)
    .limit(SAMPLE_NAME_COUNT);

  const [community] = await db
    .with(guests)
    .select({ guestCount: count(), sampleNames: sql`array${sampleNames}` })
    .from(guests);
  return community;
}
