import { eq } from "drizzle-orm";
import { activities } from "../../db/schema/activities.js";
import { ForbiddenError } from "../../http/errors.js";
import {
  assertContentAccess,
  assertStaffAccess,
} from "../access/access.rules.js";
import { applyMessageHide } from "../moderation/messageModeration.service.js";
import { findMessage } from "../threads/messages.service.js";
import { announceThreadUpdate } from "../threads/threads.service.js";
import {
  announceActivityUpdate,
  runActivityTransaction,
} from "./activities.service.js";
import { notifyActivityClosed } from "./activityNotifications.js";

const OPEN_STATUSES = ["scheduled", "started"];

async function closeActivity(
  context,
  tx,
  { actorId, activity, changes, messageKey },
) {
  const { id, hostelId, status } = activity;
  await tx.update(activities).set(changes).where(eq(activities.id, id));

  if (OPEN_STATUSES.includes(status)) {
    await notifyActivityClosed(context, tx, {
      activity,
      actorId,
      messageKey,
    });
  }
  announceActivityUpdate(context, tx, activity);
  announceThreadUpdate(context, tx, { id, kind: "activity", hostelId });
}

/** Notifies every member except the creator. */
export function applyActivityCancellation(context, tx, activity) {
  return closeActivity(context, tx, {
    actorId: activity.creatorId,
    activity,
    changes: { cancelledAt: context.clock.now() },
    messageKey: "community.activityCancelled",
  });
}

export function cancelActivity(context, { caller, activityId }) {
  return runActivityTransaction(
    context,
    { caller, activityId, assertAccess: assertContentAccess },
    async (tx, { activity }) => {
      if (activity.creatorId !== caller.userId) {
        throw new ForbiddenError(
          "ACTIVITY_CREATOR_REQUIRED",
          `userId=${caller.userId} did not create activityId=${activityId}`,
        );
      }
      await applyActivityCancellation(context, tx, activity);
    },
  );
}

/** Also hides the activity's card, which resolves the reports about it. */
export function removeActivity(context, { caller, activityId }) {
  return runActivityTransaction(
    context,
    { caller, activityId, assertAccess: assertStaffAccess },
    async (tx, { activity, thread }) => {
      const message = await findMessage(tx, activity.cardMessageId);

      await applyMessageHide(context, tx, { thread, message });
      await closeActivity(context, tx, {
        actorId: caller.userId,
        activity,
        changes: { hidden: true },
        messageKey: "community.activityRemoved",
      });
    },
  );
}
