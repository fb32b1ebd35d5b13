import { expect, test } from "vitest";
import {
  createCampaign,
  createGuestWithPushToken,
  createSentCampaign,
  listPushedTokens,
} from "../factories/campaigns.js";
import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../factories/checkIns.js";
import { createHostel } from "../factories/hostels.js";
import {
  createBooking,
  createGuest,
  setBookingStatus,
} from "../factories/stays.js";
import { getResponseBody, signIn } from "../factories/users.js";
import { server } from "../support/testServer.js";

// The default booking runs from 14 to 17 March, in a hostel at UTC-3.
test.each([
  ["arriving_today", "2030-03-13T23:59:59-03:00", 0],
  ["arriving_today", "2030-03-14T00:00:00-03:00", 1],
  ["arriving_today", "2030-03-14T23:59:59-03:00", 1],
  ["arriving_today", "2030-03-15T00:00:00-03:00", 0],
  ["in_house", "2030-03-14T23:59:59-03:00", 0],
  ["in_house", "2030-03-15T00:00:00-03:00", 1],
  ["in_house", "2030-03-17T23:59:59-03:00", 1],
  ["in_house", "2030-03-18T00:00:00-03:00", 0],
  ["departing_tomorrow", "2030-03-15T23:59:59-03:00", 0],
  ["departing_tomorrow", "2030-03-16T00:00:00-03:00", 1],
  ["departing_tomorrow", "2030-03-16T23:59:59-03:00", 1],
  ["departing_tomorrow", "2030-03-17T00:00:00-03:00", 0],
  ["checked_in", "2030-03-17T23:59:59-03:00", 1],
  ["checked_in", "2030-03-18T00:00:00-03:00", 0],
])("%s at %s has recipientCount %i", async (audience, time, expectedCount) => {
  const hostel = await createHostel(server);
  await createConfirmedCheckIn(hostel, await createGuestWithPushToken(hostel));
  await server.setTime(time);

  const campaign = await createSentCampaign(hostel, { audience });

  expect(campaign).toMatchObject({
    status: "sent",
    recipientCount: expectedCount,
  });
});

test("in_house includes today's arrival once it is marked arrived", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  await setBookingStatus(hostel, guest.stay.bookingId, "in_house");

  const campaign = await createSentCampaign(hostel, { audience: "in_house" });

  expect(campaign.recipientCount).toBe(1);
});

test("checked_in excludes a check-in that is only submitted", async () => {
  const hostel = await createHostel(server);
  await createSubmittedCheckIn(await createGuestWithPushToken(hostel));

  const campaign = await createSentCampaign(hostel, { audience: "checked_in" });

  expect(campaign.recipientCount).toBe(0);
});

test.each(["cancelled", "checked_out"])(
  "excludes a %s booking",
  async (status) => {
    const hostel = await createHostel(server);
    const guest = await createGuestWithPushToken(hostel);
    await setBookingStatus(hostel, guest.stay.bookingId, status);

    expect(await createSentCampaign(hostel)).toMatchObject({
      recipientCount: 0,
      skippedCount: 0,
    });
  },
);

test("excludes a stay that staff removed", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  await hostel.manager.delete(`/stays/${guest.stay.id}`);

  const campaign = await createSentCampaign(hostel);

  expect(campaign.recipientCount).toBe(0);
});

test("excludes the guests of another hostel", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  await createGuestWithPushToken(await createHostel(server));

  const campaign = await createSentCampaign(hostel);

  expect(listPushedTokens(server, campaign)).toEqual([guest.pushToken]);
});

test("skips and counts guests without a token or with campaigns off", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  await createGuest(hostel);
  await createGuestWithPushToken(hostel, { campaignsEnabled: false });

  const campaign = await createSentCampaign(hostel);

  expect(campaign).toMatchObject({ recipientCount: 1, skippedCount: 2 });
  expect(listPushedTokens(server, campaign)).toEqual([guest.pushToken]);
});

test("a guest with two bookings gets one push", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  const { reference, surname } = await createBooking(hostel);
  await getResponseBody(guest.post("/stays/join", { reference, surname }));

  const campaign = await createSentCampaign(hostel);

  expect(listPushedTokens(server, campaign)).toEqual([guest.pushToken]);
  expect(campaign.recipientCount).toBe(1);
});

test("a guest with two phones counts once", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  const secondPhone = await signIn(server, guest.email);
  await secondPhone.patch("/me", { pushToken: "second-phone" });

  const campaign = await createSentCampaign(hostel);

  expect(listPushedTokens(server, campaign)).toHaveLength(2);
  expect(campaign.recipientCount).toBe(1);
});

test("includes a guest who joins after scheduling", async () => {
  const hostel = await createHostel(server);
  const campaign = await createCampaign(hostel, {
    sendAt: "2030-03-14T17:00:00-03:00",
  });
  const guest = await createGuestWithPushToken(hostel);

  await server.setTime(campaign.sendAt);
  await server.runJobs();

  expect(listPushedTokens(server, campaign)).toEqual([guest.pushToken]);
});

test("counts the audience before sending", async () => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  await createGuest(hostel);

  const response = await hostel.manager.get("/campaign-audience", {
    hostelId: hostel.id,
    audience: "arriving_today",
  });

  expect(response.body).toEqual({ recipientCount: 1, skippedCount: 1 });
});
