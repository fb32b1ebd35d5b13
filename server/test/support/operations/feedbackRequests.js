import { createConfirmedCheckIn } from "../../factories/checkIns.js";
import {
  createAlert,
  createFeedback,
  createFollowUpRequest,
  getActiveForm,
  postFeedbackForm,
} from "../../factories/feedback.js";
import { createGuest } from "../../factories/stays.js";
import { getResponseBody } from "../../factories/users.js";
import {
  buildHostelQuery,
  buildStayQuery,
  defineGuestRequest,
  defineListRequest,
  defineStaffRequest,
} from "./scenario.js";

const QUESTIONS = [{ id: "kitchen", type: "rating", label: "Kitchen" }];

const addForm = ({ hostel }) =>
  getResponseBody(postFeedbackForm(hostel, { active: false }));
const addResponse = ({ guest }) => createFeedback(guest);
const addAlert = ({ hostel, guest }) => createAlert(hostel, guest);
const addFollowUpRequest = ({ hostel, guest }) =>
  createFollowUpRequest(hostel, guest);

const buildExportFields = (hostelId) => ({
  hostelId,
  kind: "check_ins",
  startDate: "2030-03-01",
  endDate: "2030-03-31",
});

export const feedbackRequests = {
  listFeedbackForms: defineListRequest(addForm),
  createFeedbackForm: ({ hostelId }) => ({
    body: { hostelId, trigger: "checkout", questions: QUESTIONS },
  }),
  updateFeedbackForm: defineStaffRequest(addForm, { questions: QUESTIONS }),
  deleteFeedbackForm: defineStaffRequest(addForm),

  listFeedbackPrompts: buildStayQuery,
  async submitFeedback({ guest, hostelId, stayId }) {
    const form = await getActiveForm(guest, { hostelId });
    return {
      user: guest,
      body: {
        stayId,
        formId: form.id,
        overallScore: 2,
        answers: { cleanliness: 1, improvement: "No hot water." },
      },
    };
  },
  listFeedbackResponses: defineListRequest(async ({ hostel }) =>
    createFeedback(await createGuest(hostel)),
  ),
  getFeedbackResponse: defineGuestRequest(addResponse),
  recordReviewOpen: defineGuestRequest(addResponse),

  listAlerts: defineListRequest(async ({ hostel }) =>
    createAlert(hostel, await createGuest(hostel)),
  ),
  acknowledgeAlertReceipt: defineStaffRequest(addAlert),
  claimAlert: defineStaffRequest(addAlert),
  resolveAlert: defineStaffRequest(addAlert, { requestFollowUpScore: true }),
  submitFollowUpScore: defineGuestRequest(addFollowUpRequest, {
    score: 4,
    comment: "Warm again.",
  }),

  getInsights: buildHostelQuery,
  createExportLink: ({ hostelId }) => ({ body: buildExportFields(hostelId) }),
  async downloadExport({ hostel, hostelId, manager, guest }) {
    await createConfirmedCheckIn(hostel, guest);
    const { path } = await getResponseBody(
      manager.post("/export-links", buildExportFields(hostelId)),
    );
    return { params: { token: path.split("/").at(-1) } };
  },
};
