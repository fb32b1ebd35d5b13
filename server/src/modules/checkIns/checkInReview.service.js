import { and, eq } from "drizzle-orm";
import pick from "lodash-es/pick.js";
import { checkIns } from "../../db/schema/checkIns.js";
import { stays } from "../../db/schema/stays.js";
import { runTransaction } from "../../db/transaction.js";
import { ConflictError } from "../../http/errors.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { grantCheckInDeals } from "../deals/dealGrants.service.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { enqueuePmsEvent } from "../pms/pmsQueue.service.js";
import { generateCheckInQrCode } from "./checkIns.rules.js";
import { loadCheckIn } from "./checkIns.service.js";
import { announceCheckInChange } from "./checkInSubmission.service.js";

const MESSAGE_KEYS = {
  confirmed: "arrival.checkInConfirmed",
  rejected: "arrival.checkInRejected",
};

const PMS_CHECK_IN_FIELDS = [
  "fullName",
  "birthDate",
  "nationality",
  "docType",
  "docNumber",
  "arrivalTime",
  "termsAccepted",
];

async function generateUnusedQrCode(tx, hostelId) {
  const code = generateCheckInQrCode();
  const useCount = await tx.$count(
    checkIns,
    and(eq(checkIns.hostelId, hostelId), eq(checkIns.checkInQrCode, code)),
  );
  return useCount === 0 ? code : generateUnusedQrCode(tx, hostelId);
}

/** Applies `decision` to a submitted check-in and tells the guest. */
async function recordDecision(context, tx, { caller, checkIn, decision }) {
  const { id, hostelId, stayId } = checkIn;
  const [stay] = await tx.select().from(stays).where(eq(stays.id, stayId));
  if (stay.removedAt || checkIn.booking.status === "cancelled") {
    throw new ConflictError(
      "STAY_NOT_ACTIVE",
      `stayId=${stayId} was removed or its booking was cancelled`,
    );
  }

  // The status condition lets only the first of two concurrent reviewers update the row.
  const { rowCount } = await tx
    .update(checkIns)
    .set({
      ...decision,
      reviewedBy: caller.userId,
      updatedAt: context.clock.now(),
    })
    .where(and(eq(checkIns.id, id), eq(checkIns.status, "submitted")));
  if (rowCount === 0) {
    const { status, reviewerName } = await loadCheckIn(context, tx, id);
    throw new ConflictError(
      "CHECK_IN_ALREADY_REVIEWED",
      `checkInId=${id} has status=${status}`,
      { status, reviewerName },
    );
  }

  await notifyUsers(context, tx, {
    userIds: [stay.userId],
    hostelId,
    kind: "stay",
    messageKey: MESSAGE_KEYS[decision.status],
    target: { type: "checkIn", id, stayId },
  });
  announceCheckInChange(context, tx, { hostelId, stayId });
}

export function confirmCheckIn(context, { caller, checkInId }) {
  return runTransaction(context.db, async (tx) => {
    const checkIn = await loadCheckIn(context, tx, checkInId);
    const { hostelId, stayId } = checkIn;
    assertStaffAccess(caller, hostelId);

    const checkInQrCode = await generateUnusedQrCode(tx, hostelId);
    await recordDecision(context, tx, {
      caller,
      checkIn,
      decision: { status: "confirmed", checkInQrCode },
    });

    // A rejection and a new submission may have committed since the first read.
    const confirmedCheckIn = await loadCheckIn(context, tx, checkInId);
    await enqueuePmsEvent(context, tx, {
      hostelId,
      stayId,
      bookingId: checkIn.booking.id,
      eventType: "checkin.confirmed",
      sourceId: checkInId,
      data: { checkInId, ...pick(confirmedCheckIn, PMS_CHECK_IN_FIELDS) },
    });
    await grantCheckInDeals(context, tx, { stayId });
    return loadCheckIn(context, tx, checkInId);
  });
}

export function rejectCheckIn(context, { caller, checkInId, rejectReason }) {
  return runTransaction(context.db, async (tx) => {
    const checkIn = await loadCheckIn(context, tx, checkInId);
    assertStaffAccess(caller, checkIn.hostelId);

    await recordDecision(context, tx, {
      caller,
      checkIn,
      decision: { status: "rejected", rejectReason },
    });
    return loadCheckIn(context, tx, checkInId);
  });
}
