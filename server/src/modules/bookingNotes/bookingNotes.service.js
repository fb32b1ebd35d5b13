import { randomUUID } from "node:crypto";
import { and, eq, isNull } from "drizzle-orm";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { bookingNotes } from "../../db/schema/bookingNotes.js";
import { bookings } from "../../db/schema/bookings.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { runTransaction } from "../../db/transaction.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getStaffRoom, getStayRoom } from "../../realtime/rooms.js";
import { assertStaffAccess } from "../access/access.rules.js";
import {
  enqueuePmsEvent,
  selectPmsSyncStatus,
} from "../pms/pmsQueue.service.js";

function selectNotes(db) {
  return db
    .select({
      id: bookingNotes.id,
      bookingId: bookingNotes.bookingId,
      authorId: bookingNotes.authorId,
      authorName: users.displayName,
      text: bookingNotes.text,
      pmsSync: selectPmsSyncStatus(bookingNotes.id),
      createdAt: bookingNotes.createdAt,
    })
    .from(bookingNotes)
    .leftJoin(users, eq(users.id, bookingNotes.authorId));
}

/** Returns the caller's membership in the booking's hostel. */
async function assertBookingStaffAccess(db, { caller, bookingId }) {
  const [booking] = await db
    .select({ hostelId: bookings.hostelId })
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  if (!booking) {
    throw new NotFoundError(
      "BOOKING_NOT_FOUND",
      `bookingId=${bookingId} does not exist`,
    );
  }
  return assertStaffAccess(caller, booking.hostelId);
}

/** Every guest on the booking may read its notes. */
export async function listBookingNotes(
  { db },
  { caller, bookingId, cursor, limit },
) {
  if (!caller.stays.some((stay) => stay.bookingId === bookingId)) {
    await assertBookingStaffAccess(db, { caller, bookingId });
  }

  return selectPage(selectNotes(db), {
    where: eq(bookingNotes.bookingId, bookingId),
    sortBy: { createdAt: bookingNotes.createdAt, id: bookingNotes.id },
    direction: "desc",
    cursor,
    limit,
  });
}

async function announceNote({ db, realtime }, { hostelId, bookingId }) {
  const bookingStays = await db
    .select({ id: stays.id })
    .from(stays)
    .where(and(eq(stays.bookingId, bookingId), isNull(stays.removedAt)));

  const stayRooms = bookingStays.map(({ id }) => getStayRoom(id));
  realtime.invalidateTags(
    [getStaffRoom(hostelId), ...stayRooms],
    ["bookingNotes"],
  );
}

export async function createBookingNote(
  context,
  { caller, bookingId, id = randomUUID(), text },
) {
  const { db, clock } = context;
  const { hostelId } = await assertBookingStaffAccess(db, {
    caller,
    bookingId,
  });
  const ownerCondition = and(
    eq(bookingNotes.authorId, caller.userId),
    eq(bookingNotes.bookingId, bookingId),
  );

  await runTransaction(db, async (tx) => {
    if (
      await isRepeatedCreate(tx, { table: bookingNotes, id, ownerCondition })
    ) {
      return;
    }

    await tx.insert(bookingNotes).values({
      id,
      hostelId,
      bookingId,
      authorId: caller.userId,
      text,
      createdAt: clock.now(),
    });
    await enqueuePmsEvent(context, tx, {
      hostelId,
      bookingId,
      eventType: "note.created",
      sourceId: id,
      data: { noteId: id, text },
    });
  });

  await announceNote(context, { hostelId, bookingId });
  const [note] = await selectNotes(db).where(eq(bookingNotes.id, id));
  return note;
}
