import { expect, test } from "vitest";
import { createCampaign, createSentCampaign } from "../factories/campaigns.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

async function listAnnouncementTitles(guest) {
  const response = await guest.get("/announcements", { stayId: guest.stay.id });
  return response.body.items.map(({ title }) => title);
}

test("a skipped guest still sees the announcement", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel, { campaignsEnabled: false });

  await createSentCampaign(hostel);

  expect(await listAnnouncementTitles(guest)).toEqual([
    "Rooftop barbecue tonight",
  ]);
});

test("a guest outside the audience does not see the announcement", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await createSentCampaign(hostel, { audience: "departing_tomorrow" });

  expect(await listAnnouncementTitles(guest)).toEqual([]);
});

test("a scheduled campaign is not an announcement yet", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await createCampaign(hostel, { sendAt: "2030-03-14T17:00:00-03:00" });

  expect(await listAnnouncementTitles(guest)).toEqual([]);
});

test("a guest cannot read the announcements of another stay", async () => {
  const hostel = await createHostel(server);
  const { stay } = await createGuest(hostel);
  const otherGuest = await createGuest(hostel);

  const response = await otherGuest.get("/announcements", { stayId: stay.id });

  expect(response.status).toBe(404);
});
