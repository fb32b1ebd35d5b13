import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { bookings } from "../../db/schema/bookings.js";
import { alerts } from "../../db/schema/feedback.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { runTransaction } from "../../db/transaction.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { loadStay } from "../stays/stays.service.js";
import { effectiveFollowUpScore } from "./alerts.sql.js";
import { announceFeedbackChange } from "./feedbackChanges.js";

const ALERT_FILTERS = {
  unresolved: isNull(alerts.resolvedAt),
  resolved: isNotNull(alerts.resolvedAt),
};
const NO_EMAIL_DEADLINES = { staffEmailDueAt: null, managerEmailDueAt: null };

const claimers = alias(users, "claimers");

const alertFields = {
  id: alerts.id,
  hostelId: alerts.hostelId,
  stayId: alerts.stayId,
  responseId: alerts.responseId,
  guestName: users.displayName,
  room: bookings.room,
  departure: bookings.departure,
  isRepeat: alerts.isRepeat,
  score: alerts.score,
  comment: alerts.comment,
  status: alerts.status,
  claimedBy: alerts.claimedBy,
  claimerName: claimers.displayName,
  isFollowUpRequested: alerts.isFollowUpRequested,
  followUpScore: effectiveFollowUpScore,
  createdAt: alerts.createdAt,
};

export function selectAlerts(db) {
  return db
    .select(alertFields)
    .from(alerts)
    .innerJoin(stays, eq(stays.id, alerts.stayId))
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .leftJoin(users, eq(users.id, stays.userId))
    .leftJoin(claimers, eq(claimers.id, alerts.claimedBy));
}

async function getAlert({ db }, { caller, alertId }) {
  const [alert] = await selectAlerts(db).where(eq(alerts.id, alertId));
  if (!alert) {
    throw new NotFoundError(
      "ALERT_NOT_FOUND",
      `alertId=${alertId} does not exist`,
    );
  }
  assertStaffAccess(caller, alert.hostelId);
  return alert;
}

export function listAlerts(
  { db },
  { caller, hostelId, filter, stayId, cursor, limit },
) {
  assertStaffAccess(caller, hostelId);

  return selectPage(selectAlerts(db), {
    where: and(
      eq(alerts.hostelId, hostelId),
      ALERT_FILTERS[filter],
      stayId && eq(alerts.stayId, stayId),
    ),
    sortBy: { createdAt: alerts.createdAt, id: alerts.id },
    direction: "desc",
    cursor,
    limit,
  });
}

/** Cancels the staff email, unless the phone is in the background without permission to show a notification. */
export async function acknowledgeAlertReceipt(
  context,
  { caller, alertId, isInForeground },
) {
  await getAlert(context, { caller, alertId });

  if (isInForeground || caller.pushToken) {
    await context.db
      .update(alerts)
      .set({ staffEmailDueAt: null })
      .where(eq(alerts.id, alertId));
  }
}

export async function claimAlert(context, { caller, alertId }) {
  const { hostelId } = await getAlert(context, { caller, alertId });

  // The status condition lets only the first of two concurrent claims update the row.
  await context.db
    .update(alerts)
    .set({ status: "claimed", claimedBy: caller.userId, ...NO_EMAIL_DEADLINES })
    .where(and(eq(alerts.id, alertId), eq(alerts.status, "open")));

  const alert = await getAlert(context, { caller, alertId });
  if (alert.claimedBy !== caller.userId) {
    throw new ConflictError(
      "ALERT_ALREADY_CLAIMED",
      `alertId=${alertId} has claimedBy=${alert.claimedBy}`,
      {
        claimerName: alert.claimerName,
      },
    );
  }
  context.realtime.invalidateTags(getStaffRoom(hostelId), ["alerts"]);
  return alert;
}

/** Reopens the unresolved alerts that `userId` has claimed. Without `hostelId`, in every hostel. */
export async function releaseClaimedAlerts(context, tx, { userId, hostelId }) {
  const releasedAlerts = await tx
    .update(alerts)
    .set({ status: "open", claimedBy: null })
    .where(
      and(
        eq(alerts.claimedBy, userId),
        eq(alerts.status, "claimed"),
        hostelId && eq(alerts.hostelId, hostelId),
      ),
    )
    .returning();

  for (const alert of releasedAlerts) {
    announceFeedbackChange(context, tx, alert);
  }
}

/** Any staff member may resolve an alert, because its owner's shift may have ended. A repeat changes nothing. */
export async function resolveAlert(
  context,
  { caller, alertId, requestFollowUpScore },
) {
  const { hostelId, stayId } = await getAlert(context, { caller, alertId });
  const stay = await loadStay(context, stayId);
  if (
    requestFollowUpScore &&
    (stay.accessStatus !== "active" || !stay.userId)
  ) {
    throw new ConflictError(
      "STAY_NOT_ACTIVE",
      `The guest of stayId=${stayId} can no longer send a follow-up score`,
    );
  }

  await runTransaction(context.db, async (tx) => {
    const { rowCount } = await tx
      .update(alerts)
      .set({
        status: "resolved",
        claimedBy: sql`coalesce(${alerts.claimedBy}, ${caller.userId})`,
        resolvedBy: caller.userId,
        resolvedAt: context.clock.now(),
        isFollowUpRequested: requestFollowUpScore,
        ...NO_EMAIL_DEADLINES,
      })
      .where(and(eq(alerts.id, alertId), isNull(alerts.resolvedAt)));

    if (rowCount > 0 && requestFollowUpScore) {
      await notifyUsers(context, tx, {
        userIds: [stay.userId],
        hostelId,
        kind: "stay",
        messageKey: "feedback.followUpRequested",
        values: { hostelName: stay.hostel.name },
        target: { type: "followUpScore", id: alertId, stayId },
      });
    }
    announceFeedbackChange(context, tx, { hostelId, stayId });
  });
  return getAlert(context, { caller, alertId });
}
