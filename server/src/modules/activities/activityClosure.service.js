import { eq } from "drizzle-orm";
import { activities } from "../../db/schema/activities.js";
import { runTransaction } from "../../db/transaction.js";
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
  loadActivityAccess,
  lockActivity,
} from "./activities.service.js";
import { notifyActivityClosed } from "./activityNotifications.js";

const OPEN_STATUSES = ["scheduled", "started"];

async function closeActivity(
  context,
  tx,
  { caller, activity, changes, messageKey },
) {
  const { id, hostelId, status } = activity;
  await tx.update(activities).set(changes).where(eq(activities.id, id));

  if (OPEN_STATUSES.includes(status)) {
    await notifyActivityClosed(context, tx, {
      activity,
      actorId: caller.userId,
      messageKey,
    });
  }
  announceActivityUpdate(context, tx, activity);
  announceThreadUpdate(context, tx, { id, kind: "activity", hostelId });
}

export async function cancelActivity(context, { caller, activityId }) {
  const { thread, access } = await loadActivityAccess(context, {
    caller,
    activityId,
  });
  assertContentAccess(caller, thread.hostelId);

  await runTransaction(context.db, async (tx) => {
    const activity = await lockActivity(context, tx, {
      caller,
      access,
      activityId,
    });
    if (activity.creatorId !== caller.userId) {
      throw new ForbiddenError(
        "ACTIVITY_CREATOR_REQUIRED",
        `userId=${caller.userId} did not create activityId=${activityId}`,
      );
    }

    await closeActivity(context, tx, {
      caller,
      activity,
      changes: { cancelledAt: context.clock.now() },
      messageKey: "community.activityCancelled",
    });
  });
}

/** Also hides the activity's card, which resolves the reports about it. */
export async function removeActivity(context, { caller, activityId }) {
  const { thread, access } = await loadActivityAccess(context, {
    caller,
    activityId,
  });
  assertStaffAccess(caller, thread.hostelId);

  await runTransaction(context.db, async (tx) => {
    const activity = await lockActivity(context, tx, {
      caller,
      access,
      activityId,
    });
    const message = await findMessage(tx, activity.cardMessageId);

    await applyMessageHide(context, tx, { thread, message });
    await closeActivity(context, tx, {
      caller,
      activity,
      changes: { hidden: true },
      messageKey: "community.activityRemoved",
    });
  });
}
