import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import {
  notifications,
  pushDeliveries,
} from "../../src/db/schema/notifications.js";
import { users } from "../../src/db/schema/users.js";
import { runTransaction } from "../../src/db/transaction.js";
import { sendCampaign } from "../../src/modules/campaigns/campaignDelivery.service.js";
import {
  createCampaign,
  createGuestWithPushToken,
  createSentCampaign,
  getCampaign,
  insertArrivingGuests,
  listPushedTokens,
  postCampaignWithdrawal,
} from "../factories/campaigns.js";
import { createHostel } from "../factories/hostels.js";
import { sendDuringWrite } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

const { pushSender } = server.context;

function runSendJob(campaign, send = pushSender.send) {
  return sendCampaign(
    { ...server.context, pushSender: { send } },
    { campaignId: campaign.id },
  );
}

function createFailingSend(failingToken) {
  return async (token, ...message) => {
    if (token === failingToken) {
      throw new Error("The token is not registered");
    }
    await pushSender.send(token, ...message);
  };
}

/** Runs the job as a process that is killed after it has passed its first batch to `send`. */
function runUntilFirstBatch(campaign, send) {
  return new Promise((resolve) => {
    runSendJob(campaign, (...message) => {
      send(...message);
      resolve();
      return new Promise(() => {});
    });
  });
}

test("sends nothing before sendAt", async () => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel, {
    sendAt: "2030-03-14T17:00:00-03:00",
  });

  await server.setTime("2030-03-14T16:59:59-03:00");
  await runSendJob(campaign);

  expect(listPushedTokens(server, campaign)).toEqual([]);
});

test("a job that runs before sendAt on a lagging clock runs again without the cron", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel);
  server.clock.setTime("2030-03-14T11:59:30-03:00");
  await server.runJobs();

  await server.setTime(campaign.sendAt);
  await server.runJobs();

  expect(listPushedTokens(server, campaign)).toEqual([guest.pushToken]);
});

test("two job runners send each recipient one notification", async () => {
  const hostel = await createHostel(server);
  const pushTokens = await insertArrivingGuests(hostel, 350);
  const campaign = await createCampaign(hostel);

  await Promise.all([runSendJob(campaign), runSendJob(campaign)]);

  expect(listPushedTokens(server, campaign).sort()).toEqual(pushTokens.sort());
  expect(
    await server.db.$count(
      notifications,
      eq(notifications.hostelId, hostel.id),
    ),
  ).toBe(350);
});

test("a runner skips the deliveries that another runner is claiming", async () => {
  const hostel = await createHostel(server);
  await insertArrivingGuests(hostel, 101);
  const campaign = await createCampaign(hostel);
  await runUntilFirstBatch(campaign, () => {});

  await runTransaction(server.db, async (tx) => {
    await tx
      .update(pushDeliveries)
      .set({ status: "sent" })
      .where(eq(pushDeliveries.broadcastId, campaign.id));
    await runSendJob(campaign);
  });

  expect(listPushedTokens(server, campaign)).toEqual([]);
});

test("a restart halfway sends each recipient one notification", async () => {
  const hostel = await createHostel(server);
  const pushTokens = await insertArrivingGuests(hostel, 200);
  const campaign = await createCampaign(hostel);
  await runUntilFirstBatch(campaign, pushSender.send);
  expect(listPushedTokens(server, campaign)).toHaveLength(100);

  // The killed process's job is lost.
  await server.reset();
  await server.runCronJobs();

  expect(listPushedTokens(server, campaign).sort()).toEqual(pushTokens.sort());
  expect(await getCampaign(hostel, campaign)).toMatchObject({
    status: "sent",
    recipientCount: 200,
  });
});

test("a push that is lost with a killed process is listed as missed", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);

  await runUntilFirstBatch(await createCampaign(hostel), () => {});

  const response = await guest.get("/notifications/missed");
  expect(response.body.items).toMatchObject([
    { title: "Rooftop barbecue tonight" },
  ]);
});

test("a repeated job does not send a campaign again", async () => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  const campaign = await createSentCampaign(hostel);

  await runSendJob(campaign);

  expect(listPushedTokens(server, campaign)).toHaveLength(1);
});

test("an account that is deleted during the send does not stop the rest", async () => {
  const hostel = await createHostel(server);
  const [deletedUserId, otherToken] = await insertArrivingGuests(hostel, 2);
  const campaign = await createCampaign(hostel);

  await sendDuringWrite(server, {
    write: (tx) => tx.delete(users).where(eq(users.id, deletedUserId)),
    // Like an HTTP request, a thenable starts only when it is awaited.
    request: { then: (...handlers) => runSendJob(campaign).then(...handlers) },
  });

  expect(listPushedTokens(server, campaign)).toEqual([otherToken]);
});

test("one failing token does not stop the rest", async () => {
  const hostel = await createHostel(server);
  const [failingToken, ...otherTokens] = await insertArrivingGuests(
    hostel,
    150,
  );
  const campaign = await createCampaign(hostel);

  await runSendJob(campaign, createFailingSend(failingToken));

  expect(listPushedTokens(server, campaign).sort()).toEqual(otherTokens.sort());
  expect(await getCampaign(hostel, campaign)).toMatchObject({
    status: "sent",
    recipientCount: 149,
    failedCount: 1,
  });
});

test("a campaign fails when every push fails", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel);

  await runSendJob(campaign, createFailingSend(guest.pushToken));

  expect(await getCampaign(hostel, campaign)).toMatchObject({
    status: "failed",
    recipientCount: 0,
    failedCount: 1,
  });
});

test("a retry sends the failed pushes", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel);
  await runSendJob(campaign, createFailingSend(guest.pushToken));

  await hostel.manager.post(`/campaigns/${campaign.id}/retry`);
  await server.runJobs();

  expect(listPushedTokens(server, campaign)).toEqual([guest.pushToken]);
  expect(await getCampaign(hostel, campaign)).toMatchObject({
    status: "sent",
    recipientCount: 1,
    failedCount: 0,
  });
});

test("a campaign that is over two hours late fails without sending", async () => {
  const hostel = await createHostel(server);
  await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel);

  await server.advanceTime({ minutes: 121 });
  await server.runJobs();

  expect(listPushedTokens(server, campaign)).toEqual([]);
  expect(await getCampaign(hostel, campaign)).toMatchObject({
    status: "failed",
  });
});

test("a retry sends a campaign that was too late", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel);
  await server.advanceTime({ hours: 3 });
  await server.runJobs();

  await hostel.manager.post(`/campaigns/${campaign.id}/retry`);
  await server.runJobs();

  expect(listPushedTokens(server, campaign)).toEqual([guest.pushToken]);
});

test("refuses to retry a sent campaign", async () => {
  const hostel = await createHostel(server);
  const campaign = await createSentCampaign(hostel);

  const response = await hostel.manager.post(`/campaigns/${campaign.id}/retry`);

  expect(response.status).toBe(409);
  expect(response.body.code).toBe("CAMPAIGN_NOT_FAILED");
});

test("refuses to retry a withdrawn campaign", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuestWithPushToken(hostel);
  const campaign = await createCampaign(hostel);
  await runSendJob(campaign, createFailingSend(guest.pushToken));
  await postCampaignWithdrawal(hostel, campaign);

  const response = await hostel.manager.post(`/campaigns/${campaign.id}/retry`);

  expect(response.status).toBe(409);
  expect(response.body.code).toBe("CAMPAIGN_WITHDRAWN");
});
