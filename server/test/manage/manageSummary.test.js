import { beforeEach, expect, test } from "vitest";
import {
  importBookings,
  readImportFixture,
} from "../factories/bookingImports.js";
import { createCampaign, createSentCampaign } from "../factories/campaigns.js";
import {
  createDeal,
  createOffer,
  createPaidOrder,
  createPendingOrder,
} from "../factories/extras.js";
import { createFeedback } from "../factories/feedback.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { createTip } from "../factories/tips.js";
import { getResponseBody } from "../factories/users.js";
import { server } from "../support/testServer.js";

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
});

const getSummary = () =>
  getResponseBody(
    hostel.manager.get("/manage-summary", { hostelId: hostel.id }),
  );

test("only paid orders for today are counted", async () => {
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel);
  await createPaidOrder(server, { guest, offer, serviceDate: "2030-03-14" });
  await createPaidOrder(server, { guest, offer, serviceDate: "2030-03-15" });
  await createPendingOrder(guest, offer, { serviceDate: "2030-03-14" });

  expect((await getSummary()).todayOrderCount).toBe(1);
});

test("deleted content is not counted", async () => {
  const offer = await createOffer(hostel);
  await hostel.manager.delete(`/offers/${offer.id}`);
  await createDeal(hostel);
  await createTip(hostel);

  expect((await getSummary()).contentCounts).toEqual({
    offers: 0,
    deals: 1,
    tips: 1,
    forms: 2,
  });
});

test("scores of 5 and 4 average 4.5", async () => {
  await createFeedback(await createGuest(hostel), { overallScore: 5 });
  await createFeedback(await createGuest(hostel), { overallScore: 4 });

  expect((await getSummary()).feedback).toEqual({
    responseCount: 2,
    averageScore: 4.5,
  });
});

test("feedback from 30 days ago is not counted", async () => {
  await createFeedback(await createGuest(hostel), { overallScore: 5 });

  await server.advanceTime({ days: 30 });

  expect((await getSummary()).feedback).toEqual({
    responseCount: 0,
    averageScore: null,
  });
});

test("the next campaign is the earliest one that is still scheduled", async () => {
  await createSentCampaign(hostel);
  await createCampaign(hostel, { sendAt: "2030-03-15T20:00:00Z" });
  await createCampaign(hostel, { sendAt: "2030-03-14T20:00:00Z" });

  expect((await getSummary()).campaigns).toEqual({
    scheduledCount: 2,
    nextSendAt: "2030-03-14T20:00:00.000Z",
  });
});

test("an import sets lastImportedAt", async () => {
  await importBookings(hostel, readImportFixture("cloudbeds-style.csv"));

  expect((await getSummary()).lastImportedAt).toBe("2030-03-14T15:00:00.000Z");
});
