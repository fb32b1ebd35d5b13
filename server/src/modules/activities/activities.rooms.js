import { and, eq, not } from "drizzle-orm";
import { defineBatchedQuery } from "../../db/batchedQuery.js";
import { equalsAny } from "../../db/conditions.js";
import { selectJsonRows } from "../../db/json.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { getActivityRoom } from "../../realtime/rooms.js";
import { listActiveStays } from "../access/access.rules.js";

const selectJoinedActivities = defineBatchedQuery({
  name: "select_joined_activities",
  parameterTypes: { userId: "uuid", hostelIds: "uuid[]" },
  buildQuery: (db, { userId, hostelIds }) =>
    selectJsonRows(db, { id: activities.id })
      .from(activityMembers)
      .innerJoin(activities, eq(activities.id, activityMembers.activityId))
      .where(
        and(
          eq(activityMembers.userId, userId),
          equalsAny(activities.hostelId, hostelIds),
          not(activities.hidden),
        ),
      ),
});

export async function listRooms({ db }, caller) {
  const rows = await selectJoinedActivities(db, {
    userId: caller.userId,
    hostelIds: listActiveStays(caller).map((stay) => stay.hostelId),
  });
  return rows.map(({ id }) => getActivityRoom(id));
}
