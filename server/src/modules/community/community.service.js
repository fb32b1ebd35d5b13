import { and, countDistinct, eq, sql } from "drizzle-orm";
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

  const [{ guestCount, names }] = await db
    .select({
      guestCount: countDistinct(users.id),
      names: sql`array_agg(distinct ${users.displayName}) filter (where ${users.communityRulesAccepted})`,
    })
    .from(bookings)
    .innerJoin(stays, eq(stays.bookingId, bookings.id))
    .innerJoin(users, eq(users.id, stays.userId))
    .where(
      and(
        eq(bookings.hostelId, hostelId),
        isActiveStay(getLocalDate(clock.now(), timezone)),
      ),
    );

  return { guestCount, sampleNames: names?.slice(0, SAMPLE_NAME_COUNT) ?? [] };
}
