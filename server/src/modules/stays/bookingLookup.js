import { and, eq, gt, isNotNull, ne, or } from "drizzle-orm";
import { bookings } from "../../db/schema/bookings.js";
import { hostels } from "../../db/schema/hostels.js";
import { joinTokens } from "../../db/schema/stays.js";
import { memberships } from "../../db/schema/team.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { hashToken } from "../../keyring.js";
import { matchesBookingSurname } from "../../personNames.js";
import { getAccessEndsAt } from "../access/access.rules.js";

const FAILURES_PER_USER = {
  name: "joinFailuresPerUser",
  maxCount: 5,
  windowSeconds: 86_400,
  lockSeconds: 900,
  errorCode: "JOIN_LOCKED",
};
// The next two limits stop brute force from many accounts.
// maxCount is high, because a group shares a reference and a hostel's guests share an IP address.
const FAILURES_PER_REFERENCE = {
  name: "joinFailuresPerReference",
  maxCount: 60,
  windowSeconds: 3600,
};
const FAILURES_PER_IP = {
  name: "joinFailuresPerIp",
  maxCount: 1500,
  windowSeconds: 3600,
};

const joinableBookingFields = {
  id: bookings.id,
  hostelId: bookings.hostelId,
  hostelName: hostels.name,
  timezone: hostels.timezone,
  surname: bookings.surname,
  fullName: bookings.fullName,
  departure: bookings.departure,
};

export async function findBookingByJoinToken({ db, clock }, joinToken) {
  const [booking] = await db
    .select({
      ...joinableBookingFields,
      isApprovedByStaff: isNotNull(memberships.role),
    })
    .from(joinTokens)
    .innerJoin(bookings, eq(bookings.id, joinTokens.bookingId))
    .innerJoin(hostels, eq(hostels.id, bookings.hostelId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, joinTokens.createdBy),
        eq(memberships.hostelId, hostels.id),
      ),
    )
    .where(
      and(
        eq(joinTokens.tokenHash, hashToken(joinToken)),
        gt(joinTokens.expiresAt, clock.now()),
        ne(bookings.status, "cancelled"),
      ),
    );

  if (!booking || getAccessEndsAt(booking) <= clock.now()) {
    throw new NotFoundError(
      "BOOKING_NOT_FOUND",
      "joinToken is unknown or expired, or its booking has ended",
    );
  }
  return booking;
}

async function listMatchingBookings(
  { db, clock },
  { reference, surname, hostelId },
) {
  const candidates = await db
    .select(joinableBookingFields)
    .from(bookings)
    .innerJoin(hostels, eq(hostels.id, bookings.hostelId))
    .where(
      and(
        or(
          eq(bookings.reference, reference),
          eq(bookings.channelReference, reference),
        ),
        ne(bookings.status, "cancelled"),
        hostelId && eq(bookings.hostelId, hostelId),
      ),
    )
    .orderBy(bookings.arrival, bookings.id);

  return candidates.filter(
    (booking) =>
      matchesBookingSurname(booking, surname) &&
      getAccessEndsAt(booking) > clock.now(),
  );
}

function assertSingleHostel(matchingBookings) {
  const hostelNamesById = new Map(
    matchingBookings.map((booking) => [booking.hostelId, booking.hostelName]),
  );
  if (hostelNamesById.size > 1) {
    throw new ConflictError(
      "HOSTEL_AMBIGUOUS",
      `reference and surname match in ${hostelNamesById.size} hostels; pass hostelId`,
      {
        hostels: [...hostelNamesById].map(([id, name]) => ({ id, name })),
      },
    );
  }
}

/** Only a failure counts, so a group can join at once. Past a limit, a match gets the same error as a failure. */
async function applySharedLimits(
  { rateLimiter },
  { reference, ipAddress, isFailure },
) {
  const applyLimit = isFailure
    ? rateLimiter.consume
    : rateLimiter.assertBelowLimit;
  await applyLimit(FAILURES_PER_REFERENCE, reference);
  await applyLimit(FAILURES_PER_IP, ipAddress);
}

/** Returns at least one booking. One agency number can cover several bookings of a hostel. */
export async function listBookingsByReference(
  context,
  { userId, ipAddress, reference, surname, hostelId },
) {
  const { rateLimiter } = context;

  // Each attempt counts as a failure before the lookup, so parallel requests cannot exceed the limit.
  const remainingAttemptCount = await rateLimiter.consume(
    FAILURES_PER_USER,
    userId,
  );
  const matchingBookings = await listMatchingBookings(context, {
    reference,
    surname,
    hostelId,
  });
  const isFailure = matchingBookings.length === 0;

  try {
    await applySharedLimits(context, { reference, ipAddress, isFailure });
  } catch (error) {
    await rateLimiter.refund(FAILURES_PER_USER, userId);
    throw error;
  }

  if (isFailure) {
    if (remainingAttemptCount === 0) {
      await rateLimiter.lock(FAILURES_PER_USER, userId);
    }
    throw new NotFoundError(
      "BOOKING_NOT_FOUND",
      "No current booking matches reference and surname",
      { remainingAttemptCount },
    );
  }

  await rateLimiter.refund(FAILURES_PER_USER, userId);
  assertSingleHostel(matchingBookings);
  return matchingBookings;
}
