import { and, eq, lte } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { joinTokens } from "../../db/schema/stays.js";
import { NotFoundError } from "../../http/errors.js";
import { generateToken, hashToken } from "../../keyring.js";
import { findMembership, listActiveStays } from "../access/access.rules.js";

const JOIN_TOKEN_DURATION = { minutes: 10 };
const JOIN_TOKENS_PER_USER = {
  name: "joinTokensPerUser",
  maxCount: 300,
  windowSeconds: 3600,
};

/** Staff, or a guest with an active stay on the booking, may create a token. */
export async function createJoinToken(
  { db, clock, rateLimiter },
  { caller, bookingId },
) {
  const [booking] = await db
    .select({ hostelId: bookings.hostelId })
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  const isBookingGuest = listActiveStays(caller).some(
    (stay) => stay.bookingId === bookingId,
  );
  if (!isBookingGuest && !findMembership(caller, booking?.hostelId)) {
    throw new NotFoundError(
      "BOOKING_NOT_FOUND",
      `userId=${caller.userId} has no access to bookingId=${bookingId}`,
    );
  }
  await rateLimiter.consume(JOIN_TOKENS_PER_USER, caller.userId);

  const joinToken = generateToken();
  const expiresAt = addDuration(clock.now(), JOIN_TOKEN_DURATION);
  await db
    .delete(joinTokens)
    .where(
      and(
        eq(joinTokens.bookingId, bookingId),
        lte(joinTokens.expiresAt, clock.now()),
      ),
    );
  await db.insert(joinTokens).values({
    tokenHash: hashToken(joinToken),
    bookingId,
    createdBy: caller.userId,
    expiresAt,
  });
  return { joinToken, url: `topbunk://join/${joinToken}`, expiresAt };
}
