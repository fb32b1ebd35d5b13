import { and, eq, inArray } from "drizzle-orm";
import { bookings } from "../../db/schema/bookings.js";
import { stays } from "../../db/schema/stays.js";
import {
  acquireAdvisoryLock,
  runAfterCommit,
  runTransaction,
} from "../../db/transaction.js";
import { ConflictError, ForbiddenError } from "../../http/errors.js";
import { getStaffRoom, getUserRoom } from "../../realtime/rooms.js";
import { listBookingUserIds } from "../access/access.service.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { createThread } from "../threads/threads.service.js";
import {
  findBookingByJoinToken,
  listBookingsByReference,
} from "./bookingLookup.js";
import { loadStay } from "./stays.service.js";

async function insertStay({ clock }, tx, { userId, hostelId, bookingId }) {
  const [stay] = await tx
    .insert(stays)
    .values({ userId, hostelId, bookingId, joinedAt: clock.now() })
    .returning();
  await createThread(tx, {
    id: stay.id,
    kind: "staff",
    hostelId,
    stayId: stay.id,
  });
  return stay;
}

async function restoreStay(tx, stayId) {
  const [stay] = await tx
    .update(stays)
    .set({ removedAt: null })
    .where(eq(stays.id, stayId))
    .returning();
  return stay;
}

async function announceJoin(context, tx, { user, booking, companionUserIds }) {
  await notifyUsers(context, tx, {
    userIds: companionUserIds,
    hostelId: booking.hostelId,
    kind: "stay",
    messageKey: "arrival.companionJoined",
    values: {
      displayName: user.displayName,
      reference: booking.reference,
      context: user.displayName ? undefined : "unnamed",
    },
    target: { type: "booking", id: booking.id },
    subjectUserId: user.id,
  });

  runAfterCommit(tx, () => {
    context.realtime.refreshAccess([user.id]);
    context.realtime.invalidateTags(companionUserIds.map(getUserRoom), ["me"]);
    context.realtime.invalidateTags(getStaffRoom(booking.hostelId), [
      "bookings",
    ]);
  });
}

/** Prefers a stay that staff have not removed. */
async function findExistingStay(tx, { userId, bookingIds }) {
  const userStays = await tx
    .select()
    .from(stays)
    .where(and(inArray(stays.bookingId, bookingIds), eq(stays.userId, userId)));
  return userStays.find((stay) => !stay.removedAt) ?? userStays[0];
}

/** Returns the first `booking` that is below its guest count, with its `companionUserIds`. */
async function getAvailableBooking(tx, bookingIds) {
  for (const bookingId of bookingIds) {
    const [booking] = await tx
      .select()
      .from(bookings)
      .where(eq(bookings.id, bookingId));
    const companionUserIds = await listBookingUserIds(tx, [bookingId]);
    if (companionUserIds.length < (booking.guestCount ?? Infinity)) {
      return { booking, companionUserIds };
    }
  }
  throw new ConflictError(
    "BOOKING_FULL",
    `bookingIds=${bookingIds} reached their guestCount`,
  );
}

async function addGuestToBooking(context, tx, { user, matchingBookings }) {
  const [{ hostelId, isApprovedByStaff }] = matchingBookings;
  const bookingIds = matchingBookings.map(({ id }) => id);

  // Without the lock, concurrent joins would read the same stay count and exceed guestCount.
  await acquireAdvisoryLock(tx, `stays:${hostelId}`);

  const existingStay = await findExistingStay(tx, {
    userId: user.id,
    bookingIds,
  });
  if (existingStay && !existingStay.removedAt) {
    return existingStay;
  }
  if (existingStay && !isApprovedByStaff) {
    throw new ForbiddenError(
      "STAY_REMOVED",
      `Staff removed userId=${user.id}; rejoining needs a joinToken from staff`,
    );
  }

  const { booking, companionUserIds } = await getAvailableBooking(
    tx,
    bookingIds,
  );
  await announceJoin(context, tx, { user, booking, companionUserIds });
  if (existingStay) {
    return restoreStay(tx, existingStay.id);
  }
  return insertStay(context, tx, {
    userId: user.id,
    hostelId,
    bookingId: booking.id,
  });
}

/** Joining a booking again returns the existing stay. */
export async function joinStay(context, { caller, joinToken, ...lookup }) {
  const matchingBookings = joinToken
    ? [await findBookingByJoinToken(context, joinToken)]
    : await listBookingsByReference(context, {
        userId: caller.userId,
        ...lookup,
      });

  const stay = await runTransaction(context.db, (tx) =>
    addGuestToBooking(context, tx, { user: caller.user, matchingBookings }),
  );
  return loadStay(context, stay.id);
}
