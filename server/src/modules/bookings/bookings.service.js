import { and, eq, gt, inArray, ne, or, sql } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { containsText } from "../../db/conditions.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { bookings } from "../../db/schema/bookings.js";
import { checkIns } from "../../db/schema/checkIns.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { runTransaction } from "../../db/transaction.js";
import { FieldError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { foldName, matchesBookingSurname } from "../../personNames.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { isBookingInHouse } from "../stays/stays.conditions.js";
import { bookingSummaryFields } from "../stays/stays.service.js";
import { propagateBookingChanges } from "./bookingChanges.js";
import { buildSearchName } from "./bookingUpsert.rules.js";
import { lockHostelBookings, upsertBookings } from "./bookingUpsert.service.js";

const guestsSubquery = sql`
  select coalesce(json_agg(json_build_object(
    'stayId', ${stays.id}, 'displayName', ${users.displayName}, 'checkInId', ${checkIns.id},
    'checkInStatus', ${checkIns.status}, 'arrivalTime', ${checkIns.arrivalTime}
  ) order by ${stays.joinedAt}), '[]')
  from ${stays}
  join ${users} on ${users.id} = ${stays.userId}
  left join ${checkIns} on ${checkIns.stayId} = ${stays.id}
  where ${stays.bookingId} = ${bookings.id} and ${stays.removedAt} is null
`;

const bookingFields = {
  ...bookingSummaryFields,
  hostelId: bookings.hostelId,
  pmsBookingId: bookings.pmsBookingId,
  channelReference: bookings.channelReference,
  firstName: bookings.firstName,
  // Nested, because Drizzle drops table names from a top-level field of a select without joins.
  guests: sql`(${guestsSubquery})`,
};

const isNotCancelled = ne(bookings.status, "cancelled");

/** Conditions by filter name. `today` is the calendar date in the hostel's time zone. */
export const BOOKING_FILTERS = {
  arriving_today: (today) => and(eq(bookings.arrival, today), isNotCancelled),
  in_house: isBookingInHouse,
  departing_today: (today) =>
    and(eq(bookings.departure, today), isNotCancelled),
  upcoming: (today) => and(gt(bookings.arrival, today), isNotCancelled),
  all: () => undefined,
};

function matchesSearch(search) {
  return or(
    containsText(bookings.searchName, foldName(search)),
    containsText(bookings.reference, search),
    containsText(bookings.channelReference, search),
    containsText(bookings.room, search),
  );
}

export function listBookings(
  { db, clock },
  { caller, hostelId, filter, search, cursor, limit },
) {
  const { timezone } = assertStaffAccess(caller, hostelId);
  const today = getLocalDate(clock.now(), timezone);

  return selectPage(db.select(bookingFields).from(bookings), {
    where: and(
      eq(bookings.hostelId, hostelId),
      BOOKING_FILTERS[filter](today),
      search ? matchesSearch(search) : undefined,
    ),
    sortBy: { arrival: bookings.arrival, id: bookings.id },
    direction: filter === "upcoming" ? "asc" : "desc",
    cursor,
    limit,
  });
}

async function loadBooking(db, bookingId) {
  const [booking] = await db
    .select(bookingFields)
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  if (!booking) {
    throw new NotFoundError(
      "BOOKING_NOT_FOUND",
      `bookingId=${bookingId} does not exist`,
    );
  }
  return booking;
}

export async function getBooking({ db }, { caller, bookingId }) {
  const booking = await loadBooking(db, bookingId);
  assertStaffAccess(caller, booking.hostelId);
  return booking;
}

/** A mistyped reference must not overwrite another guest's booking. */
async function assertReferenceAvailable(
  tx,
  { hostelId, reference, channelReference, surname },
) {
  const references = [reference, channelReference].filter(Boolean);
  const existingBookings = await tx
    .select({ surname: bookings.surname, fullName: bookings.fullName })
    .from(bookings)
    .where(
      and(
        eq(bookings.hostelId, hostelId),
        or(
          inArray(bookings.reference, references),
          inArray(bookings.channelReference, references),
        ),
      ),
    );

  if (
    !existingBookings.every((booking) =>
      matchesBookingSurname(booking, surname),
    )
  ) {
    throw new FieldError(
      "reference",
      "REFERENCE_IN_USE",
      `reference=${reference} belongs to a booking with another surname`,
    );
  }
}

/** The same reference and surname update the existing booking. */
export function createManualBooking(context, { caller, hostelId, ...row }) {
  assertStaffAccess(caller, hostelId);

  return runTransaction(context.db, async (tx) => {
    const ownerCondition = and(
      eq(bookings.hostelId, hostelId),
      eq(bookings.createdBy, caller.userId),
    );
    if (
      await isRepeatedCreate(tx, {
        table: bookings,
        id: row.id,
        ownerCondition,
      })
    ) {
      return loadBooking(tx, row.id);
    }

    await lockHostelBookings(tx, hostelId);
    await assertReferenceAvailable(tx, { hostelId, ...row });
    const [{ bookingId }] = await upsertBookings(context, tx, {
      hostelId,
      rows: [row],
      createdBy: caller.userId,
    });
    return loadBooking(tx, bookingId);
  });
}

async function updateBooking(context, { caller, bookingId, changes }) {
  const { hostelId } = await getBooking(context, { caller, bookingId });

  return runTransaction(context.db, async (tx) => {
    await lockHostelBookings(tx, hostelId);
    await tx.update(bookings).set(changes).where(eq(bookings.id, bookingId));
    await propagateBookingChanges(context, tx, {
      hostelId,
      bookingIds: [bookingId],
    });
    return loadBooking(tx, bookingId);
  });
}

export function updateBookingStatus(context, { caller, bookingId, status }) {
  return updateBooking(context, { caller, bookingId, changes: { status } });
}

/** Also clears `fullName`, whose trailing words would still match as a surname. */
export function updateBookingName(
  context,
  { caller, bookingId, surname, firstName = null },
) {
  const searchName = buildSearchName({ firstName, surname });
  return updateBooking(context, {
    caller,
    bookingId,
    changes: { surname, firstName, fullName: null, searchName },
  });
}
