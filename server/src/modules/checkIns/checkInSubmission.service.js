import { eq } from "drizzle-orm";
import isMatch from "lodash-es/isMatch.js";
import { getLocalDate } from "../../calendar.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { checkIns } from "../../db/schema/checkIns.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { ConflictError } from "../../http/errors.js";
import { getStaffRoom, getStayRoom } from "../../realtime/rooms.js";
import { getOwnActiveStay } from "../access/access.rules.js";
import { listStaffUserIds } from "../access/access.service.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { isCheckInOpen } from "../stays/stays.rules.js";
import { assertGuestAge } from "./checkIns.rules.js";
import { loadCheckIn } from "./checkIns.service.js";

export function announceCheckInChange({ realtime }, tx, { hostelId, stayId }) {
  runAfterCommit(tx, () => {
    realtime.invalidateTags(getStayRoom(stayId), ["me", "checkIns"]);
    realtime.invalidateTags(getStaffRoom(hostelId), ["checkIns"]);
  });
}

/** Inserts the stay's check-in or replaces a rejected one. Returns undefined when it is in another status. */
async function saveSubmission({ clock, keyring }, tx, { id, stay, form }) {
  const { birthDate, docNumber, ...plainFields } = form;
  const submission = {
    ...plainFields,
    encryptedBirthDate: keyring.encrypt(birthDate),
    encryptedDocNumber: keyring.encrypt(docNumber),
    status: "submitted",
    rejectReason: null,
    reviewedBy: null,
    submittedAt: clock.now(),
    updatedAt: clock.now(),
  };

  const [savedRow] = await tx
    .insert(checkIns)
    .values({ id, hostelId: stay.hostelId, stayId: stay.id, ...submission })
    .onConflictDoUpdate({
      target: checkIns.stayId,
      set: submission,
      setWhere: eq(checkIns.status, "rejected"),
    })
    .returning({ id: checkIns.id });
  return savedRow;
}

/** Returns the stored check-in when `form` repeats it, as a retry after a timeout does. */
async function getRepeatedSubmission(context, tx, { stayId, form }) {
  const [{ id }] = await tx
    .select({ id: checkIns.id })
    .from(checkIns)
    .where(eq(checkIns.stayId, stayId));
  const checkIn = await loadCheckIn(context, tx, id);
  if (!isMatch(checkIn, form)) {
    throw new ConflictError(
      "CHECK_IN_ALREADY_SUBMITTED",
      `stayId=${stayId} has a check-in with status=${checkIn.status}`,
    );
  }
  return checkIn;
}

export function submitCheckIn(context, { caller, id, stayId, ...form }) {
  const stay = getOwnActiveStay(caller, stayId);
  const { hostelId } = stay;
  const today = getLocalDate(context.clock.now(), stay.timezone);
  if (!isCheckInOpen({ ...stay, today })) {
    throw new ConflictError(
      "CHECK_IN_NOT_OPEN",
      `Check-in for arrival=${stay.arrival} is not open on today=${today}`,
    );
  }
  assertGuestAge({ birthDate: form.birthDate, arrival: stay.arrival });

  return runTransaction(context.db, async (tx) => {
    if (
      await isRepeatedCreate(tx, {
        table: checkIns,
        id,
        ownerCondition: eq(checkIns.stayId, stayId),
      })
    ) {
      const checkIn = await loadCheckIn(context, tx, id);
      // A phone that never got the first response sends its correction under the same id.
      const isCorrection =
        checkIn.status === "rejected" && !isMatch(checkIn, form);
      if (!isCorrection) {
        return checkIn;
      }
    }

    const savedRow = await saveSubmission(context, tx, { id, stay, form });
    if (!savedRow) {
      return getRepeatedSubmission(context, tx, { stayId, form });
    }

    await notifyUsers(context, tx, {
      userIds: await listStaffUserIds(tx, { hostelId }),
      hostelId,
      kind: "staff_task",
      messageKey: "arrival.checkInSubmitted",
      values: { fullName: form.fullName },
      target: { type: "checkInReview", id: savedRow.id },
      subjectUserId: caller.userId,
    });
    announceCheckInChange(context, tx, { hostelId, stayId });
    return loadCheckIn(context, tx, savedRow.id);
  });
}
