import sortBy from "lodash-es/sortBy.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { loadStay } from "../stays/stays.service.js";
import { EVENT_LOADERS } from "./timelineEvents.js";

const MAX_EVENT_COUNT = 200;

export async function getStayTimeline(context, { caller, stayId }) {
  const stay = await loadStay(context, stayId);
  assertStaffAccess(caller, stay.hostelId);

  const events = [{ type: "joined", id: stayId, occurredAt: stay.joinedAt }];
  for (const [type, listEvents] of Object.entries(EVENT_LOADERS)) {
    const rows = await listEvents(context.db, stay);
    events.push(...rows.map((row) => ({ type, ...row })));
  }
  return {
    events: sortBy(events, "occurredAt").reverse().slice(0, MAX_EVENT_COUNT),
  };
}
