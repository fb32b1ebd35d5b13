import { eq, getTableColumns } from "drizzle-orm";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { deleteThreads } from "../threads/threads.service.js";
import { getActivityStatus } from "./activities.rules.js";
import { announceActivityUpdate } from "./activities.service.js";
import { notifyActivityClosed } from "./activityNotifications.js";

/** Deletes the activities that the user created. Deleting the user's row ends their other memberships. */
export async function eraseUserData(context, tx, { userId }) {
  const joinedActivities = await tx
    .select(getTableColumns(activities))
    .from(activityMembers)
    .innerJoin(activities, eq(activities.id, activityMembers.activityId))
    .where(eq(activityMembers.userId, userId));
  const createdActivities = joinedActivities.filter(
    ({ creatorId }) => creatorId === userId,
  );

  for (const activity of createdActivities) {
    if (getActivityStatus(activity, context.clock.now()) === "scheduled") {
      // Without the title and the creator, the notification outlives the account.
      await notifyActivityClosed(context, tx, {
        activity: { id: activity.id, hostelId: activity.hostelId },
        actorId: userId,
        messageKey: "community.activityDeleted",
      });
    }
  }

  await tx.delete(activities).where(eq(activities.creatorId, userId));
  await deleteThreads(
    tx,
    createdActivities.map(({ id }) => id),
  );
  joinedActivities.forEach((activity) =>
    announceActivityUpdate(context, tx, activity),
  );
}
