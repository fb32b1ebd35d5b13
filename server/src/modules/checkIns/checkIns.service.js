import { and, eq, isNull, ne } from "drizzle-orm";
import { countFullYears } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { checkIns } from "../../db/schema/checkIns.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { containsBookingSurname } from "../../personNames.js";
import {
  assertStaffAccess,
  assertStayOwnerOrStaffAccess,
} from "../access/access.rules.js";
import { selectPmsSyncStatus } from "../pms/pmsQueue.service.js";
import { bookingSummaryFields, loadStay } from "../stays/stays.service.js";

const listItemFields = {
  id: checkIns.id,
  hostelId: checkIns.hostelId,
  stayId: checkIns.stayId,
  fullName: checkIns.fullName,
  arrivalTime: checkIns.arrivalTime,
  status: checkIns.status,
  rejectReason: checkIns.rejectReason,
  reviewerName: users.displayName,
  pmsSync: selectPmsSyncStatus(checkIns.id),
  submittedAt: checkIns.submittedAt,
  updatedAt: checkIns.updatedAt,
  booking: bookingSummaryFields,
};

const detailFields = {
  ...listItemFields,
  nationality: checkIns.nationality,
  docType: checkIns.docType,
  termsAccepted: checkIns.termsAccepted,
  checkInQrCode: checkIns.checkInQrCode,
  encryptedBirthDate: checkIns.encryptedBirthDate,
  encryptedDocNumber: checkIns.encryptedDocNumber,
  bookingFullName: bookings.fullName,
};

export function selectCheckIns(db, fields) {
  return db
    .select(fields)
    .from(checkIns)
    .innerJoin(stays, eq(stays.id, checkIns.stayId))
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .leftJoin(users, eq(users.id, checkIns.reviewedBy));
}

/** A condition for selectCheckIns. It leaves out removed stays and cancelled bookings. */
export function isListedCheckIn({ hostelId, status }) {
  return and(
    eq(checkIns.hostelId, hostelId),
    eq(checkIns.status, status),
    isNull(stays.removedAt),
    ne(bookings.status, "cancelled"),
  );
}

/** Returns the check-in with its decrypted fields. Does not check access. */
export async function loadCheckIn({ keyring }, tx, checkInId) {
  const [row] = await selectCheckIns(tx, detailFields).where(
    eq(checkIns.id, checkInId),
  );
  if (!row) {
    throw new NotFoundError(
      "CHECK_IN_NOT_FOUND",
      `checkInId=${checkInId} does not exist`,
    );
  }

  const {
    encryptedBirthDate,
    encryptedDocNumber,
    bookingFullName,
    ...checkIn
  } = row;
  const birthDate = keyring.decrypt(encryptedBirthDate);
  return {
    ...checkIn,
    birthDate,
    docNumber: keyring.decrypt(encryptedDocNumber),
    checkInQrCode:
      checkIn.booking.status === "cancelled" ? null : checkIn.checkInQrCode,
    ageOnArrival: countFullYears(birthDate, checkIn.booking.arrival),
    matchesBookingSurname: containsBookingSurname(
      { surname: checkIn.booking.surname, fullName: bookingFullName },
      checkIn.fullName,
    ),
  };
}

export async function getCheckIn(context, { caller, checkInId }) {
  const checkIn = await loadCheckIn(context, context.db, checkInId);
  assertStayOwnerOrStaffAccess(caller, checkIn);
  return checkIn;
}

/** Submitted check-ins are a queue, oldest first. Reviewed ones are a history, newest first. */
export function listCheckIns(
  { db },
  { caller, hostelId, status, cursor, limit },
) {
  assertStaffAccess(caller, hostelId);

  return selectPage(selectCheckIns(db, listItemFields), {
    where: isListedCheckIn({ hostelId, status }),
    sortBy: { updatedAt: checkIns.updatedAt, id: checkIns.id },
    direction: status === "submitted" ? "asc" : "desc",
    cursor,
    limit,
  });
}

export async function findStayByCheckInQrCode(
  context,
  { caller, hostelId, checkInQrCode },
) {
  assertStaffAccess(caller, hostelId);

  const [checkIn] = await context.db
    .select({ stayId: checkIns.stayId })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.hostelId, hostelId),
        eq(checkIns.checkInQrCode, checkInQrCode),
      ),
    );

  const stay = checkIn && (await loadStay(context, checkIn.stayId));
  if (stay?.accessStatus !== "active") {
    throw new NotFoundError(
      "CHECK_IN_QR_CODE_NOT_FOUND",
      `checkInQrCode belongs to no active stay at hostelId=${hostelId}`,
    );
  }
  return stay;
}
