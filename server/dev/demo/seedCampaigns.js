import { randomUUID } from "node:crypto";
import { addDays, getInstant } from "../../src/calendar.js";
import { sendCampaign } from "../../src/modules/campaigns/campaignDelivery.service.js";
import { createCampaign } from "../../test/factories/campaigns.js";
import { getResponseBody } from "../../test/factories/users.js";

// Priya also arrives today, without a push token.
const GUESTS_WITH_PUSH_TOKEN = ["tom", "lucas", "jonas", "yuna"];
const UNREAD_NOTIFICATION_COUNT = 2;

/** Does not wait for the job, which a live runner could start after the clock has moved on. */
async function publishCampaign(hostel, fields) {
  const { id } = await createCampaign(hostel, fields);
  await sendCampaign(hostel.server.context, { campaignId: id });
}

async function markOlderNotificationsRead(user) {
  const { items } = await getResponseBody(
    user.get("/notifications", { limit: 200 }),
  );
  const ids = items.slice(UNREAD_NOTIFICATION_COUNT).map(({ id }) => id);
  await getResponseBody(user.post("/notifications/read", { ids }));
}

export async function seedCampaigns({
  hostel,
  staff,
  guests,
  today,
  setTimeAgo,
}) {
  for (const name of GUESTS_WITH_PUSH_TOKEN) {
    await getResponseBody(
      guests[name].patch("/me", { pushToken: randomUUID() }),
    );
  }
  const { offers } = await getResponseBody(
    hostel.manager.get("/campaign-link-options", { hostelId: hostel.id }),
  );
  const findOfferId = (pattern) =>
    offers.find(({ title }) => pattern.test(title))?.id;

  await setTimeAgo({ hours: 26 });
  await publishCampaign(hostel, {
    title: "Pancakes on the house",
    body: "Tomorrow from 08:30 in the kitchen, with dulce de leche. First come, first served.",
    audience: "in_house",
  });

  await setTimeAgo({ minutes: 75 });
  await publishCampaign(hostel, {
    title: "Clear skies for the sunset sail",
    body: "There are still a few places on board. Bring a jumper, we bring the mate.",
    audience: "checked_in",
    offerId: findOfferId(/sail/i),
  });

  await setTimeAgo({ minutes: 30 });
  await publishCampaign(hostel, {
    title: "See you soon",
    body: "Arriving before 14:00? Leave your bag with us and go explore.",
    audience: "arriving_today",
  });

  await setTimeAgo({ minutes: 10 });
  await publishCampaign(hostel, {
    title: "Rooftop barbecue tonight",
    body: "Come up at 19:00. The first drink is on us.",
    audience: "in_house",
  });

  await createCampaign(hostel, {
    title: "Sleep in on your last day",
    body: "Keep your bed into the afternoon with a late check-out.",
    audience: "departing_tomorrow",
    offerId: findOfferId(/sleep in/i),
    sendAt: getInstant({
      date: addDays(today, 1),
      time: "17:00",
      timezone: hostel.timezone,
    }),
  });

  for (const user of [hostel.manager, staff, ...Object.values(guests)]) {
    await markOlderNotificationsRead(user);
  }
}
