import { and, eq, getTableColumns, not } from "drizzle-orm";
import { equalsAny } from "../../db/conditions.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import {
  buildMemberAccessCondition,
  isScheduledActivity,
} from "./activities.conditions.js";
import { applyActivityCancellation } from "./activityClosure.service.js";
import { removeMember } from "./activityMembers.service.js";

/**
 * Removes those of `userIds` who have lost access to the hostel from its scheduled activities.
 * A creator cannot leave, so their activity is cancelled.
 */
export async function withdrawFormerGuests(context, tx, { hostelId, userIds }) {
  if (userIds.length === 0) {
    return;
  }

  const hasHostelAccess = await buildMemberAccessCondition(
    context,
    tx,
    hostelId,
  );
  const rows = await tx
    .select({
      userId: activityMembers.userId,
      activity: getTableColumns(activities),
    })
    .from(activityMembers)
    .innerJoin(activities, eq(activities.id, activityMembers.activityId))
    .where(
      and(
        equalsAny(activityMembers.userId, userIds),
        not(hasHostelAccess),
        eq(activities.hostelId, hostelId),
        isScheduledActivity(context.clock.now()),
      ),
    )
    .orderBy(activities.id)
    .for("no key update", { of: activities });

  for (const { userId, activity } of rows) {
    if (userId === activity.creatorId) {
      await applyActivityCancellation(context, tx, {
        ...activity,
        status: "scheduled",
      });
    } else {
      await removeMember(context, tx, { activity, userId });
    }
  }
}
