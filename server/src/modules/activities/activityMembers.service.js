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
  runActivityTransaction,
} from "./activities.service.js";

async function addMember(context, tx, { activity, userId }) {
  assertActivityJoinable(activity);

  await tx
    .insert(activityMembers)
    .values({ activityId: activity.id, userId, joinedAt: context.clock.now() });
  announceActivityUpdate(context, tx, activity);
}

export async function removeMember(context, tx, { activity, userId }) {
  await tx
    .delete(activityMembers)
    .where(
      and(
        eq(activityMembers.activityId, activity.id),
        eq(activityMembers.userId, userId),
      ),
    );
  announceActivityUpdate(context, tx, activity);
}

/** Joining twice changes nothing. */
export async function joinActivity(context, { caller, activityId }) {
  // Without the row lock, concurrent joins would all count the same remaining capacity.
  const joinedActivity = await runActivityTransaction(
    context,
    { caller, activityId, assertAccess: assertContentAccess },
    async (tx, { activity, access }) => {
      if (!activity.isMember) {
        await addMember(context, tx, { activity, userId: caller.userId });
      }
      return loadActivity(context, tx, { caller, access, activityId });
    },
  );

  await context.realtime.extendAccess([caller.userId]);
  return joinedActivity;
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

    await removeMember(context, tx, { activity, userId: caller.userId });
  });

  context.realtime.refreshAccess([caller.userId]);
}
