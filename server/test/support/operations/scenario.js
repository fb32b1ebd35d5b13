import { randomUUID } from "node:crypto";
import { createCommunityGuest } from "../../factories/messages.js";

/** Adds a guest to `hostel`, a result of createHostel. Returns the argument of every request builder. */
export async function createScenario(hostel, guestFields) {
  const guest = await createCommunityGuest(hostel, {
    pushToken: randomUUID(),
    ...guestFields,
  });

  return {
    server: hostel.server,
    hostel,
    hostelId: hostel.id,
    manager: hostel.manager,
    guest,
    stayId: guest.stay.id,
    bookingId: guest.stay.bookingId,
  };
}

export const buildEmptyRequest = ({ guest }) => ({ user: guest });
export const buildHostelQuery = ({ hostelId }) => ({ query: { hostelId } });
export const buildGuestHostelQuery = ({ guest, hostelId }) => ({
  user: guest,
  query: { hostelId },
});
export const buildHostelParams = ({ hostelId }) => ({
  params: { id: hostelId },
});
export const buildStayQuery = ({ guest, stayId }) => ({
  user: guest,
  query: { stayId },
});

/** Returns a builder for the manager's request about the record that `createRecord(scenario)` returns. */
export function defineStaffRequest(createRecord, body) {
  return async (scenario) => {
    const { id } = await createRecord(scenario);
    return { params: { id }, body };
  };
}

/** Like defineStaffRequest, for a request that the scenario's guest sends. */
export function defineGuestRequest(createRecord, body) {
  return async (scenario) => {
    const { id } = await createRecord(scenario);
    return { user: scenario.guest, params: { id }, body };
  };
}

/** Returns a builder that adds one item to a list before it builds the request for that list. */
export function defineListRequest(createItem, buildRequest = buildHostelQuery) {
  return async (scenario) => {
    await createItem(scenario);
    return buildRequest(scenario);
  };
}
