import { expect, test } from "vitest";
import {
  createCampaign,
  createGuestWithPushToken,
  createSentCampaign,
  postCampaignWithdrawal,
} from "../factories/campaigns.js";
import { createOffer } from "../factories/extras.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

test("removes the announcement", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await postCampaignWithdrawal(hostel, await createSentCampaign(hostel));

  const response = await guest.get("/announcements", { stayId: guest.stay.id });
  expect(response.body.items).toEqual([]);
});

test("deletes only the notifications of that campaign", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const { id: offerId } = await createOffer(hostel);
  const campaign = await createSentCampaign(hostel, { offerId });
  await createSentCampaign(hostel, { offerId, title: "Pizza night" });

  await postCampaignWithdrawal(hostel, campaign);

  const response = await guest.get("/notifications");
  expect(response.body.items).toMatchObject([{ title: "Pizza night" }]);
});

test("a phone that was offline does not fetch the push as missed", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);

  await postCampaignWithdrawal(hostel, await createSentCampaign(hostel));

  const response = await guest.get("/notifications/missed");
  expect(response.body.items).toEqual([]);
});

test("keeps the status and the counts", async () => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  const campaign = await createSentCampaign(hostel);

  const response = await postCampaignWithdrawal(hostel, campaign);

  expect(response.body).toMatchObject({ status: "sent", recipientCount: 1 });
});

test("a repeated withdrawal keeps the first withdrawnAt", async () => {
  const hostel = await createHostel(server);
  const campaign = await createSentCampaign(hostel);
  await postCampaignWithdrawal(hostel, campaign);
  await server.advanceTime({ minutes: 5 });

  const response = await postCampaignWithdrawal(hostel, campaign);

  expect(response.body.withdrawnAt).toBe("2030-03-14T15:00:00.000Z");
});

test("refuses a campaign that has not been sent", async () => {
  const hostel = await createHostel(server);
  const campaign = await createCampaign(hostel);

  const response = await postCampaignWithdrawal(hostel, campaign);

  expect(response.status).toBe(409);
  expect(response.body.code).toBe("CAMPAIGN_NOT_SENT");
});
