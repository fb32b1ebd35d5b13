import { randomUUID } from "node:crypto";
import { stays } from "../../src/db/schema/stays.js";
import { sessions, users } from "../../src/db/schema/users.js";
import { hashToken } from "../../src/keyring.js";
import { createBooking, createGuest } from "./stays.js";
import { generateEmail, getResponseBody } from "./users.js";

export function buildCampaignFields(fields) {
  return {
    title: "Rooftop barbecue tonight",
    body: "Come up at 19:00. The first drink is on us.",
    audience: "arriving_today",
    ...fields,
  };
}

export function postCampaign(hostel, fields) {
  return hostel.manager.post("/campaigns", {
    hostelId: hostel.id,
    ...buildCampaignFields(fields),
  });
}

export function createCampaign(hostel, fields) {
  return getResponseBody(postCampaign(hostel, fields));
}

export function getCampaign(hostel, { id }) {
  return getResponseBody(hostel.manager.get(`/campaigns/${id}`));
}

export async function createSentCampaign(hostel, fields) {
  const campaign = await createCampaign(hostel, fields);
  await hostel.server.runJobs();
  return getCampaign(hostel, campaign);
}

export function postCampaignWithdrawal(hostel, { id }) {
  return hostel.manager.post(`/campaigns/${id}/withdraw`);
}

export function createGuestWithPushToken(hostel, fields) {
  return createGuest(hostel, { pushToken: randomUUID(), ...fields });
}

/** Returns the token of each push that was recorded for `campaign`. */
export function listPushedTokens(server, campaign) {
  return server.pushMessages
    .filter(({ data }) => data.target.campaignId === campaign.id)
    .map(({ token }) => token);
}

/** Inserts guests who arrive on the default date, without the API, and returns their ids. An id is also that guest's session and push token. */
export async function insertArrivingGuests(hostel, guestCount) {
  const { db, clock } = hostel.server;
  const createdAt = clock.now();
  const booking = await createBooking(hostel);
  const userIds = Array.from({ length: guestCount }, () => randomUUID());
  const sessionRows = userIds.map((userId) => ({
    userId,
    tokenHash: hashToken(userId),
    pushToken: userId,
    createdAt,
    expiresAt: new Date("2031-01-01"),
  }));

  await db
    .insert(users)
    .values(userIds.map((id) => ({ id, email: generateEmail(), createdAt })));
  await db.insert(sessions).values(sessionRows);
  await db.insert(stays).values(
    userIds.map((userId) => ({
      userId,
      hostelId: hostel.id,
      bookingId: booking.id,
      joinedAt: createdAt,
    })),
  );
  return userIds;
}
