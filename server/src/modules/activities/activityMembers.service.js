import { and, eq } from "drizzle-orm";
import { activityMembers } from "../../db/schema/activities.js";
import { runTransaction } from "../../db/transaction.js";
import { ConflictError } from "../../http/errors.js";
import { assertContentAccess } from "../access/access.rules.js";
import { assertActivityJoinable } from "./activities.rules.js";
import {
  announceActivityUpdate,
  loadActivity,
  loadActivityAccess,
  lockActivity,
} from "./activities.service.js";

/** Joining twice changes nothing. */
export async function joinActivity(context, { caller, activityId }) {
  const { thread, access } = await loadActivityAccess(context, {
    caller,
    activityId,
  });
  assertContentAccess(caller, thread.hostelId);

  await runTransaction(context.db, async (tx) => {
    // Without the lock, concurrent joins would all count the same remaining capacity.
    const activity = await lockActivity(context, tx, {
      caller,
      access,
      activityId,
    });
    if (activity.isMember) {
      return;
    }
    assertActivityJoinable(activity);

    await tx
      .insert(activityMembers)
      .values({
        activityId,
        userId: caller.userId,
        joinedAt: context.clock.now(),
      });
    announceActivityUpdate(context, tx, activity);
  });

  await context.realtime.extendAccess([caller.userId]);
  return loadActivity(context, context.db, { caller, access, activityId });
}

export async function leaveActivity(context, { caller, activityId }) {
  const { access } = await loadActivityAccess(context, { caller, activityId });

  await runTransaction(context.db, async (tx) => {
    const activity = await loadActivity(context, tx, {
      caller,
      access,
      activityId,
    });
    assertContentAccess(caller, activity.hostelId);
    if (activity.creatorId === caller.userId) {
      throw new ConflictError(
        "ACTIVITY_CREATOR_CANNOT_LEAVE",
        `userId=${caller.userId} created activityId=${activityId}`,
      );
    }

    await tx
      .delete(activityMembers)
      .where(
        and(
          eq(activityMembers.activityId, activityId),
          eq(activityMembers.userId, caller.userId),
        ),
      );
    announceActivityUpdate(context, tx, activity);
  });

  context.realtime.refreshAccess([caller.userId]);
}
