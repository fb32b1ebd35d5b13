import { createStaff } from "../../factories/hostels.js";
import { createJpeg, uploadImage } from "../../factories/images.js";
import { createTip } from "../../factories/tips.js";
import { generateEmail, getResponseBody } from "../../factories/users.js";
import {
  buildGuestHostelQuery,
  buildHostelParams,
  buildHostelQuery,
  defineGuestRequest,
  defineListRequest,
  defineStaffRequest,
} from "./scenario.js";

const getOwnHostel = ({ hostel }) => hostel;
const addTip = ({ hostel }) => createTip(hostel);
const buildInviteFields = (hostelId) => ({
  hostelId,
  email: generateEmail(),
  role: "staff",
});
const addInvite = ({ manager, hostelId }) =>
  getResponseBody(manager.post("/invites", buildInviteFields(hostelId)));

async function buildTeamMemberParams({ hostel }) {
  const member = await createStaff(hostel);
  return { params: { id: hostel.id, userId: member.id } };
}

export const hostelRequests = {
  getHostel: defineGuestRequest(getOwnHostel),
  getHostelSummary: defineGuestRequest(getOwnHostel),
  getPoster: buildHostelParams,
  getHostelSettings: buildHostelParams,
  updateHostel: defineStaffRequest(getOwnHostel, {
    houseGuideSections: [{ title: "Kitchen", body: "Open until 23:00." }],
  }),
  getManageSummary: buildHostelQuery,
  getSetupChecklist: buildHostelParams,
  completeSetupStep: ({ hostelId }) => ({
    params: { id: hostelId, stepName: "poster" },
  }),
  skipSetupStep: ({ hostelId }) => ({
    params: { id: hostelId, stepName: "team" },
  }),

  uploadImage: async ({ hostelId }) => ({
    body: { hostelId },
    file: await createJpeg(),
  }),
  async getImage({ hostel }) {
    const imageUrl = await uploadImage(hostel, await createJpeg());
    return { params: { id: imageUrl.split("/").at(-1) } };
  },

  listTips: defineListRequest(addTip, buildGuestHostelQuery),
  createTip: ({ hostelId }) => ({
    body: {
      hostelId,
      category: "food",
      title: "Mercado del Puerto",
      body: "Grills under an iron roof.",
      lat: -34.9057,
      lng: -56.2117,
    },
  }),
  updateTip: defineStaffRequest(addTip, { title: "Plaza Matriz" }),
  deleteTip: defineStaffRequest(addTip),

  createInvite: ({ hostelId }) => ({ body: buildInviteFields(hostelId) }),
  listInvites: defineListRequest(addInvite),
  revokeInvite: defineStaffRequest(addInvite),
  listTeamMembers: defineListRequest(({ hostel }) => createStaff(hostel)),
  updateTeamMember: async (scenario) => ({
    ...(await buildTeamMemberParams(scenario)),
    body: { role: "manager" },
  }),
  removeTeamMember: buildTeamMemberParams,
};
