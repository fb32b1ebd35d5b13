import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  buildCampaignFields,
  createCampaign,
  createGuestWithPushToken,
  createSentCampaign,
  listPushedTokens,
  postCampaign,
} from "../factories/campaigns.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { server } from "../support/testServer.js";

const SEND_AT = "2030-03-14T17:00:00-03:00";

test.each([
  ["title", "TOO_LONG", "x".repeat(61)],
  ["body", "TOO_LONG", "x".repeat(181)],
  ["audience", "INVALID", "everyone"],
  ["sendAt", "SEND_AT_IN_PAST", "2030-03-14T11:58:00-03:00"],
  ["sendAt", "SEND_AT_TOO_LATE", "2031-03-15T12:00:00-03:00"],
])("rejects %s with %s", async (field, expectedCode, value) => {
  const response = await postCampaign(await createHostel(server), {
    [field]: value,
  });

  expect(response.status).toBe(422);
  expect(response.body.fields).toEqual({ [field]: [expectedCode] });
});

test("staff cannot create a campaign", async () => {
  const hostel = await createHostel(server);
  const staff = await createStaff(hostel);

  const response = await staff.post(
    "/campaigns",
    buildCampaignFields({ hostelId: hostel.id }),
  );

  expect(response.status).toBe(403);
});

test.each(["get", "put", "delete"])(
  "another hostel's manager cannot %s a campaign",
  async (method) => {
    const campaign = await createCampaign(await createHostel(server));
    const { manager } = await createHostel(server);

    const response = await manager[method](
      `/campaigns/${campaign.id}`,
      buildCampaignFields(),
    );

    expect(response.status).toBe(403);
  },
);

test("a repeated create stores one campaign", async () => {
  const hostel = await createHostel(server);
  const id = randomUUID();

  await Promise.all([
    createCampaign(hostel, { id }),
    createCampaign(hostel, { id }),
  ]);

  const response = await hostel.manager.get("/campaigns", {
    hostelId: hostel.id,
  });
  expect(response.body.items).toHaveLength(1);
});

test("an edited campaign is sent with its new text at its new time", async () => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel, { sendAt: SEND_AT });
  const changes = { title: "Pizza night", sendAt: "2030-03-14T13:00:00-03:00" };

  await hostel.manager.put(
    `/campaigns/${campaign.id}`,
    buildCampaignFields(changes),
  );
  await server.setTime(changes.sendAt);
  await server.runJobs();

  expect(server.pushMessages.at(-1).title).toBe("Pizza night");
});

test("a cancelled campaign is not sent", async () => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel, { sendAt: SEND_AT });

  await hostel.manager.delete(`/campaigns/${campaign.id}`);
  await server.setTime(SEND_AT);
  await server.runJobs();

  expect(listPushedTokens(server, campaign)).toEqual([]);
});

test.each(["put", "delete"])(
  "refuses to %s a sent campaign",
  async (method) => {
    const hostel = await createHostel(server);
    const campaign = await createSentCampaign(hostel);

    const response = await hostel.manager[method](
      `/campaigns/${campaign.id}`,
      buildCampaignFields(),
    );

    expect(response.status).toBe(409);
    expect(response.body.code).toBe("CAMPAIGN_ALREADY_SENT");
  },
);
