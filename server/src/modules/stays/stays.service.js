import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { checkIns } from "../../db/schema/checkIns.js";
import { hostels } from "../../db/schema/hostels.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { NotFoundError } from "../../http/errors.js";
import {
  assertStayOwnerOrStaffAccess,
  getAccessEndsAt,
  getAccessStatus,
} from "../access/access.rules.js";
import { hostelSummaryFields } from "../hostels/hostels.service.js";
import { getCheckInOpensOn, isCheckInOpen } from "./stays.rules.js";

export const bookingSummaryFields = {
  id: bookings.id,
  reference: bookings.reference,
  surname: bookings.surname,
  arrival: bookings.arrival,
  departure: bookings.departure,
  nightCount: sql`${bookings.departure} - ${bookings.arrival}`,
  room: bookings.room,
  guestCount: bookings.guestCount,
  status: bookings.status,
};

const stayFields = {
  id: stays.id,
  userId: stays.userId,
  displayName: users.displayName,
  hostelId: stays.hostelId,
  bookingId: stays.bookingId,
  joinedAt: stays.joinedAt,
  removedAt: stays.removedAt,
  hostelThreadId: stays.hostelId,
  staffThreadId: stays.id,
  joinedGuestCount: sql`(
    select count(*)::int from ${stays} as booking_stay
    where booking_stay.booking_id = ${bookings.id}
      and booking_stay.removed_at is null and booking_stay.user_id is not null
  )`,
  hostel: hostelSummaryFields,
  booking: bookingSummaryFields,
  checkIn: {
    id: checkIns.id,
    status: checkIns.status,
    fullName: checkIns.fullName,
    arrivalTime: checkIns.arrivalTime,
    checkInQrCode: checkIns.checkInQrCode,
  },
};

function selectStays(db) {
  return db
    .select(stayFields)
    .from(stays)
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .innerJoin(hostels, eq(hostels.id, stays.hostelId))
    .leftJoin(users, eq(users.id, stays.userId))
    .leftJoin(checkIns, eq(checkIns.stayId, stays.id));
}

function serializeStay({ removedAt, ...stay }, now) {
  const { arrival, departure, status: bookingStatus } = stay.booking;
  const { timezone } = stay.hostel;
  const accessEndsAt = getAccessEndsAt({ departure, timezone });
  const accessStatus = removedAt
    ? "removed"
    : getAccessStatus({ bookingStatus, accessEndsAt, now });
  const checkInQrCode =
    accessStatus === "active" ? stay.checkIn?.checkInQrCode : null;

  return {
    ...stay,
    accessEndsAt,
    accessStatus,
    checkInOpensOn: getCheckInOpensOn(arrival),
    isCheckInOpen: isCheckInOpen({
      arrival,
      departure,
      bookingStatus,
      today: getLocalDate(now, timezone),
    }),
    checkIn: stay.checkIn && { ...stay.checkIn, checkInQrCode },
  };
}

export async function listUserStays({ db, clock }, userId) {
  const rows = await selectStays(db)
    .where(and(eq(stays.userId, userId), isNull(stays.removedAt)))
    .orderBy(desc(bookings.arrival), stays.id);
  return rows.map((row) => serializeStay(row, clock.now()));
}

/** Does not check access. */
export async function loadStay({ db, clock }, stayId) {
  const [row] = await selectStays(db).where(eq(stays.id, stayId));
  if (!row) {
    throw new NotFoundError(
      "STAY_NOT_FOUND",
      `stayId=${stayId} does not exist`,
    );
  }
  return serializeStay(row, clock.now());
}

export async function getStay(context, { caller, stayId }) {
  const stay = await loadStay(context, stayId);
  assertStayOwnerOrStaffAccess(caller, { stayId, hostelId: stay.hostelId });
  return stay;
}
