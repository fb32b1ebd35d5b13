import { eq } from "drizzle-orm";
import { reports } from "../../../src/db/schema/moderation.js";
import { createActivity, joinActivity } from "../../factories/activities.js";
import {
  createCommunityGuest,
  createMessage,
  hideMessage,
  reportMessage,
} from "../../factories/messages.js";
import { getResponseBody } from "../../factories/users.js";
import {
  buildEmptyRequest,
  buildGuestHostelQuery,
  buildHostelParams,
  defineGuestRequest,
  defineListRequest,
  defineStaffRequest,
} from "./scenario.js";

const addOtherGuest = ({ hostel }) =>
  createCommunityGuest(hostel, { displayName: "Tom Becker" });
const addActivity = ({ guest }) => createActivity(guest);
const addOtherActivity = async (scenario) =>
  createActivity(await addOtherGuest(scenario));
const addMessage = ({ guest, hostelId }) => createMessage(guest, hostelId);
const addOtherMessage = async (scenario) =>
  createMessage(await addOtherGuest(scenario), scenario.hostelId);

async function addJoinedActivity(scenario) {
  return joinActivity(scenario.guest, await addOtherActivity(scenario));
}

async function addHiddenMessage(scenario) {
  const message = await addMessage(scenario);
  await hideMessage(scenario.manager, message);
  return message;
}

async function addReport(scenario) {
  const message = await addOtherMessage(scenario);
  await reportMessage(scenario.guest, message.id);
  const [report] = await scenario.server.db
    .select()
    .from(reports)
    .where(eq(reports.messageId, message.id));
  return report;
}

async function addBlockedUser(scenario) {
  const user = await addOtherGuest(scenario);
  await getResponseBody(scenario.guest.put(`/me/blocks/${user.id}`));
  return user;
}

async function addMutedUser(scenario) {
  const user = await addOtherGuest(scenario);
  await getResponseBody(
    scenario.manager.put(`/hostels/${scenario.hostelId}/mutes/${user.id}`),
  );
  return user;
}

export const communityRequests = {
  getCommunity: buildGuestHostelQuery,

  createActivity: ({ guest, hostelId }) => ({
    user: guest,
    body: {
      hostelId,
      title: "Beach volleyball",
      startsAt: "2030-03-25T20:00:00Z",
      meetingPoint: "Reception",
      cap: 12,
    },
  }),
  listActivities: defineListRequest(addActivity, buildGuestHostelQuery),
  getActivity: defineGuestRequest(addActivity),
  joinActivity: defineGuestRequest(addOtherActivity),
  leaveActivity: defineGuestRequest(addJoinedActivity),
  cancelActivity: defineGuestRequest(addActivity),
  removeActivity: defineStaffRequest(addActivity),

  reportMessage: defineGuestRequest(addOtherMessage, { reason: "spam" }),
  listReports: defineListRequest(addReport),
  dismissReport: defineStaffRequest(addReport),
  hideMessage: defineStaffRequest(addMessage),
  restoreMessage: defineStaffRequest(addHiddenMessage),

  listBlockedUsers: defineListRequest(addBlockedUser, buildEmptyRequest),
  blockUser: defineGuestRequest(addOtherGuest),
  unblockUser: defineGuestRequest(addBlockedUser),
  listMutedUsers: defineListRequest(addMutedUser, buildHostelParams),
  muteUser: ({ hostelId, guest }) => ({
    params: { id: hostelId, userId: guest.id },
  }),
  async unmuteUser(scenario) {
    const user = await addMutedUser(scenario);
    return { params: { id: scenario.hostelId, userId: user.id } };
  },
};
