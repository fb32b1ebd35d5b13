import { createJpeg } from "../../factories/images.js";
import { createMessage } from "../../factories/messages.js";
import {
  createReplyTemplate,
  createRequest,
  uploadRequestPhoto,
} from "../../factories/requests.js";
import { createGuest } from "../../factories/stays.js";
import { getResponseBody } from "../../factories/users.js";
import {
  buildHostelQuery,
  buildStayQuery,
  defineGuestRequest,
  defineListRequest,
  defineStaffRequest,
} from "./scenario.js";

const getStaffThread = ({ guest }) => ({ id: guest.stay.staffThreadId });
const addRequest = ({ guest }) => createRequest(guest);
const addTemplate = ({ hostel }) => createReplyTemplate(hostel, "On our way");

/** Returns the guest's staff thread. */
async function addStaffChatMessage({ guest }) {
  await createMessage(guest, guest.stay.staffThreadId);
  return getStaffThread({ guest });
}

async function addRequestWithPhoto({ guest }) {
  return createRequest(guest, { photoId: await uploadRequestPhoto(guest) });
}

async function addClaimedRequest({ guest, manager }) {
  const request = await createRequest(guest);
  return getResponseBody(manager.post(`/requests/${request.id}/claim`));
}

async function addResolvedRequest({ guest, manager }) {
  const request = await createRequest(guest);
  return getResponseBody(manager.post(`/requests/${request.id}/resolve`));
}

export const inboxRequests = {
  listMessages: defineGuestRequest(addStaffChatMessage),
  sendMessage: defineGuestRequest(getStaffThread, {
    text: "Is there a locker?",
  }),
  markThreadRead: defineStaffRequest(addStaffChatMessage, {
    lastReadSequence: 1,
  }),
  getUnreadCounts: defineListRequest(
    addRequest,
    ({ guest, hostelId, stayId }) => ({
      user: guest,
      query: { hostelId, stayId },
    }),
  ),

  uploadRequestPhoto: async ({ guest, stayId }) => ({
    user: guest,
    body: { stayId },
    file: await createJpeg(),
  }),
  createRequest: ({ guest, stayId }) => ({
    user: guest,
    body: { stayId, category: "housekeeping", text: "A towel, please" },
  }),
  listRequests: defineListRequest(addRequest, buildStayQuery),
  getRequest: defineGuestRequest(addRequest),
  getRequestPhoto: defineGuestRequest(addRequestWithPhoto),

  getStaffInboxCounts: buildHostelQuery,
  listStaffChats: defineListRequest(async ({ hostel }) =>
    addStaffChatMessage({ guest: await createGuest(hostel) }),
  ),
  listChatRecipients: defineListRequest(({ hostel }) => createGuest(hostel)),
  listStaffRequests: defineListRequest(addRequest),
  claimRequest: defineStaffRequest(addRequest),
  releaseRequest: defineStaffRequest(addClaimedRequest),
  resolveRequest: defineStaffRequest(addRequest),
  reopenRequest: defineStaffRequest(addResolvedRequest),

  listReplyTemplates: defineListRequest(addTemplate),
  createReplyTemplate: ({ hostelId }) => ({
    body: { hostelId, text: "We are on it" },
  }),
  deleteReplyTemplate: defineStaffRequest(addTemplate),
};
