import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { createHttpPmsAdapter } from "../../src/adapters/pmsAdapter.js";
import { runTransaction } from "../../src/db/transaction.js";
import { deliverPmsSyncItem } from "../../src/modules/pms/pmsDelivery.service.js";
import { enqueuePmsEvent } from "../../src/modules/pms/pmsQueue.service.js";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { suspendNextResponse } from "../operations/deployment.js";
import { server } from "../support/testServer.js";

async function queueCheckIn(hostel) {
  await createConfirmedCheckIn(
    hostel,
    await createGuest(hostel, { booking: { reference: "HH1001" } }),
  );
  await server.runJobs();
}

async function queueCheckInWithPmsDown() {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  pms.isDown = true;
  await queueCheckIn(hostel);
  return { hostel, pms };
}

async function runJobsAfter(delaysMinutes) {
  for (const minutes of delaysMinutes) {
    await server.advanceTime({ minutes });
    await server.runJobs();
  }
}

async function getSyncItem(hostel) {
  const { body } = await hostel.manager.get("/pms-sync-items", {
    hostelId: hostel.id,
  });
  return body.items[0];
}

/** Starts the delivery of a check-in, and resolves while the PMS has not answered it. */
async function startSuspendedDelivery() {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  await createConfirmedCheckIn(hostel, await createGuest(hostel));
  const { id: itemId } = await getSyncItem(hostel);
  const deliverItem = () => deliverPmsSyncItem(server.context, { itemId });

  const responseSuspended = suspendNextResponse(pms);
  const delivery = deliverItem();
  const resumeResponse = await responseSuspended;

  function failDelivery() {
    resumeResponse(Promise.reject(new Error("The fake PMS refuses the event")));
    return delivery;
  }
  return { hostel, pms, deliverItem, failDelivery };
}

test("the PMS receives a confirmed check-in as a signed event", async () => {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);

  await queueCheckIn(hostel);

  expect(pms.events).toMatchObject([
    {
      type: "checkin.confirmed",
      data: { reference: "HH1001", pmsBookingId: null, docNumber: "XDB482913" },
    },
  ]);
  expect((await getSyncItem(hostel)).status).toBe("synced");
});

test("an item is still pending 320 minutes after it was queued", async () => {
  const { hostel } = await queueCheckInWithPmsDown();

  await runJobsAfter([1, 5, 15, 60, 239]);

  expect(await getSyncItem(hostel)).toMatchObject({
    status: "pending",
    attemptCount: 5,
  });
});

test("an item fails 321 minutes after it was queued", async () => {
  const { hostel } = await queueCheckInWithPmsDown();

  await runJobsAfter([1, 5, 15, 60, 240]);

  expect(await getSyncItem(hostel)).toMatchObject({
    status: "failed",
    attemptCount: 6,
    lastErrorCode: "PMS_SERVER_ERROR",
  });
});

test("retries keep the webhook-id", async () => {
  const { hostel, pms } = await queueCheckInWithPmsDown();

  await runJobsAfter([1, 5]);

  const { id } = await getSyncItem(hostel);
  expect(pms.attempts).toEqual([id, id, id]);
});

test("a manual retry delivers a failed item", async () => {
  const { hostel, pms } = await queueCheckInWithPmsDown();
  await runJobsAfter([1, 5, 15, 60, 240]);
  pms.isDown = false;

  await hostel.manager.post(
    `/pms-sync-items/${(await getSyncItem(hostel)).id}/retry`,
  );
  await server.runJobs();

  expect((await getSyncItem(hostel)).status).toBe("synced");
});

test("a manual retry leaves a synced item unchanged", async () => {
  const hostel = await createHostel(server);
  await connectFakePms(hostel);
  await queueCheckIn(hostel);
  const { id } = await getSyncItem(hostel);

  const response = await hostel.manager.post(`/pms-sync-items/${id}/retry`);

  expect(response.body.status).toBe("synced");
});

test("an event that is queued twice is sent once", async () => {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  const checkIn = await createConfirmedCheckIn(
    hostel,
    await createGuest(hostel),
  );

  await runTransaction(server.db, (tx) =>
    enqueuePmsEvent(server.context, tx, {
      hostelId: hostel.id,
      bookingId: checkIn.booking.id,
      eventType: "checkin.confirmed",
      sourceId: checkIn.id,
      data: {},
    }),
  );
  await server.runJobs();

  expect(pms.events).toHaveLength(1);
});

test("a second job sends nothing during an attempt", async () => {
  const { pms, deliverItem, failDelivery } = await startSuspendedDelivery();

  await deliverItem();
  await failDelivery();

  expect(pms.attempts).toHaveLength(1);
});

test("a failure after its lease expired does not undo a later success", async () => {
  const { hostel, deliverItem, failDelivery } = await startSuspendedDelivery();
  await server.advanceTime({ seconds: 30 });
  await deliverItem();

  await failDelivery();

  expect((await getSyncItem(hostel)).status).toBe("synced");
});

test("an item uses no attempt while no PMS is connected", async () => {
  const hostel = await createHostel(server);
  await queueCheckIn(hostel);

  await server.advanceTime({ hours: 12 });
  await server.runCronJobs();

  expect(await getSyncItem(hostel)).toMatchObject({
    status: "pending",
    attemptCount: 0,
  });
});

test("waiting items go out when a PMS is connected", async () => {
  const hostel = await createHostel(server);
  await queueCheckIn(hostel);

  const pms = await connectFakePms(hostel);
  await server.runJobs();

  expect(pms.events).toHaveLength(1);
});

test("the cron delivers an item whose job was lost", async () => {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  await createConfirmedCheckIn(hostel, await createGuest(hostel));
  await server.db.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );

  await server.runCronJobs();

  expect(pms.events).toHaveLength(1);
});

test.each(["http", "https"])(
  "the adapter sends nothing over %s to a loopback address that is not listed",
  async (protocol) => {
    const pms = await connectFakePms(await createHostel(server));
    const adapter = createHttpPmsAdapter({ pmsAllowedIps: [] });

    const result = await adapter.sendEvent({
      url: pms.url.replace("http", protocol),
      secret: pms.secret,
      eventId: "event_1",
      event: {},
    });

    expect(result).toEqual({ errorCode: "PMS_URL_NOT_ALLOWED" });
    expect(pms.attempts).toEqual([]);
  },
);
