import { expect, test } from "vitest";
import {
  createCampaign,
  createGuestWithPushToken,
  createSentCampaign,
  postCampaign,
} from "../factories/campaigns.js";
import { createDeal, createOffer } from "../factories/extras.js";
import { createHostel } from "../factories/hostels.js";
import { server } from "../support/testServer.js";

const getLatestTarget = () => server.pushMessages.at(-1).data.target;

test.each([
  ["offer", "offerId", createOffer],
  ["deal", "dealId", createDeal],
])("the push targets the linked %s", async (type, field, createContent) => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  const { id } = await createContent(hostel);

  await createSentCampaign(hostel, { [field]: id });

  expect(getLatestTarget()).toMatchObject({ type, id });
});

test("the push targets the announcement when its offer was deleted", async () => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  const offer = await createOffer(hostel);
  const campaign = await createCampaign(hostel, { offerId: offer.id });

  await hostel.manager.delete(`/offers/${offer.id}`);
  await server.runJobs();

  expect(getLatestTarget()).toMatchObject({
    type: "campaign",
    id: campaign.id,
  });
});

test("rejects another hostel's offer", async () => {
  const offer = await createOffer(await createHostel(server));

  const response = await postCampaign(await createHostel(server), {
    offerId: offer.id,
  });

  expect(response.body.fields).toEqual({
    offerId: ["CAMPAIGN_LINK_UNAVAILABLE"],
  });
});

test.each([
  ["is private", { isPrivate: true }],
  ["expires before sendAt", { validUntil: "2030-03-14" }],
])("rejects a deal that %s", async (description, dealFields) => {
  const hostel = await createHostel(server);
  const deal = await createDeal(hostel, dealFields);

  const response = await postCampaign(hostel, {
    dealId: deal.id,
    sendAt: "2030-03-15T09:00:00-03:00",
  });

  expect(response.body.fields).toEqual({
    dealId: ["CAMPAIGN_LINK_UNAVAILABLE"],
  });
});

test("rejects an offer and a deal together", async () => {
  const hostel = await createHostel(server);
  const offer = await createOffer(hostel);
  const deal = await createDeal(hostel);

  const response = await postCampaign(hostel, {
    offerId: offer.id,
    dealId: deal.id,
  });

  expect(response.body.fields).toEqual({ dealId: ["INVALID"] });
});
