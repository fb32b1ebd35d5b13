import { defineBatchedQuery } from "../../db/batchedQuery.js";
import { equalsAny } from "../../db/conditions.js";
import { selectJsonRows } from "../../db/json.js";
import { requests } from "../../db/schema/requests.js";
import { getRequestRoom } from "../../realtime/rooms.js";

const selectStayRequests = defineBatchedQuery({
  name: "select_stay_requests",
  parameterTypes: { stayIds: "uuid[]" },
  buildQuery: (db, { stayIds }) =>
    selectJsonRows(db, { id: requests.id })
      .from(requests)
      .where(equalsAny(requests.stayId, stayIds)),
});

export async function listRooms({ db, clock }, caller) {
  const stayIds = caller.stays
    .filter((stay) => clock.now() < stay.accessEndsAt)
    .map((stay) => stay.id);

  const rows = await selectStayRequests(db, { stayIds });
  return rows.map(({ id }) => getRequestRoom(id));
}
