import { and, eq, not } from "drizzle-orm";
import { equalsAny } from "../../db/conditions.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { getActivityRoom } from "../../realtime/rooms.js";
import { listActiveStays } from "../access/access.rules.js";

export async function listRooms({ db }, caller) {
  const hostelIds = listActiveStays(caller).map((stay) => stay.hostelId);

  const rows = await db
    .select({ id: activities.id })
    .from(activityMembers)
    .innerJoin(activities, eq(activities.id, activityMembers.activityId))
    .where(
      and(
        eq(activityMembers.userId, caller.userId),
        equalsAny(activities.hostelId, hostelIds),
        not(activities.hidden),
      ),
    );
  return rows.map(({ id }) => getActivityRoom(id));
}
