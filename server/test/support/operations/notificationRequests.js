import { eq } from "drizzle-orm";
import { campaigns } from "../../../src/db/schema/campaigns.js";
import { sendCampaign } from "../../../src/modules/campaigns/campaignDelivery.service.js";
import { createActivity } from "../../factories/activities.js";
import {
  buildCampaignFields,
  createCampaign,
} from "../../factories/campaigns.js";
import { createOffer } from "../../factories/extras.js";
import { notifyGuest } from "../../factories/notifications.js";
import { getResponseBody } from "../../factories/users.js";
import {
  buildEmptyRequest,
  buildStayQuery,
  defineListRequest,
  defineStaffRequest,
} from "./scenario.js";

const SCHEDULED_FIELDS = buildCampaignFields({
  sendAt: "2030-03-15T15:00:00Z",
});

const addCampaign = ({ hostel }) => createCampaign(hostel, SCHEDULED_FIELDS);
const addNotification = ({ server, guest }) => notifyGuest(server, guest);

async function addSentCampaign({ server, hostel }) {
  const campaign = await createCampaign(hostel);
  await sendCampaign(server.context, { campaignId: campaign.id });
  return campaign;
}

async function addFailedCampaign(scenario) {
  const campaign = await addCampaign(scenario);
  await scenario.server.db
    .update(campaigns)
    .set({ status: "failed" })
    .where(eq(campaigns.id, campaign.id));
  return campaign;
}

async function buildNotificationIdsBody({ guest }) {
  const { items } = await getResponseBody(guest.get("/notifications"));
  return { user: guest, body: { ids: items.map(({ id }) => id) } };
}

export const notificationRequests = {
  createCampaign: ({ hostelId }) => ({
    body: { hostelId, ...SCHEDULED_FIELDS },
  }),
  listCampaigns: defineListRequest(addCampaign),
  getCampaign: defineStaffRequest(addCampaign),
  updateCampaign: defineStaffRequest(addCampaign, {
    ...SCHEDULED_FIELDS,
    title: "Quiz night",
  }),
  cancelCampaign: defineStaffRequest(addCampaign),
  retryCampaign: defineStaffRequest(addFailedCampaign),
  withdrawCampaign: defineStaffRequest(addSentCampaign),
  countCampaignAudience: ({ hostelId }) => ({
    query: { hostelId, audience: "arriving_today" },
  }),
  getCampaignLinkOptions: defineListRequest(({ hostel }) =>
    createOffer(hostel),
  ),
  listAnnouncements: defineListRequest(addSentCampaign, buildStayQuery),

  listNotifications: defineListRequest(addNotification, buildEmptyRequest),
  listMissedNotifications: defineListRequest(
    addNotification,
    buildEmptyRequest,
  ),
  countUnreadNotifications: defineListRequest(
    addNotification,
    buildEmptyRequest,
  ),
  markNotificationsRead: defineListRequest(
    addNotification,
    buildNotificationIdsBody,
  ),
  acknowledgeNotifications: defineListRequest(
    addNotification,
    buildNotificationIdsBody,
  ),
  getNotificationPreferences: buildEmptyRequest,
  updateNotificationPreference: ({ guest }) => ({
    user: guest,
    params: { kind: "message" },
    body: { isEnabled: false },
  }),
  listReminders: defineListRequest(
    ({ guest }) => createActivity(guest),
    buildEmptyRequest,
  ),
};
