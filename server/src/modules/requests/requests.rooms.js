import { equalsAny } from "../../db/conditions.js";
import { requests } from "../../db/schema/requests.js";
import { getRequestRoom } from "../../realtime/rooms.js";

export async function listRooms({ db, clock }, caller) {
  const stayIds = caller.stays
    .filter((stay) => clock.now() < stay.accessEndsAt)
    .map((stay) => stay.id);

  const rows = await db
    .select({ id: requests.id })
    .from(requests)
    .where(equalsAny(requests.stayId, stayIds));
  return rows.map(({ id }) => getRequestRoom(id));
}
