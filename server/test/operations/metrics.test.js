import { eq } from "drizzle-orm";
import { afterAll, beforeEach, expect, test } from "vitest";
import { findFreePort } from "../../dev/loopbackServer.js";
import { pmsSyncItems } from "../../src/db/schema/pms.js";
import { createLogger } from "../../src/logger.js";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { createOffer, createPaidOrder } from "../factories/extras.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import {
  createApiClient,
  createUser,
  generateEmail,
} from "../factories/users.js";
import { connectSocket } from "../support/sockets.js";
import { startTestServer } from "../support/startTestServer.js";

const metricsPort = await findFreePort();
const server = await startTestServer({
  settings: { METRICS_PORT: metricsPort },
  dependencies: { logger: createLogger("silent") },
});

beforeEach(server.reset);
afterAll(server.stop);

async function readMetric(series) {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  const lines = (await response.text()).split("\n");
  const sample = lines.find((line) => line.startsWith(`${series} `));
  return sample && Number(sample.slice(series.length));
}

async function enqueueInviteEmail() {
  const { id: hostelId, manager } = await createHostel(server);
  await manager.post("/invites", {
    hostelId,
    email: generateEmail(),
    role: "staff",
  });
}

test("the public port serves no metrics", async () => {
  const response = await createApiClient(server).get("/metrics");

  expect(response.status).toBe(404);
});

test("records latency by operation and status", async () => {
  await createApiClient(server).get("/health");
  await createApiClient(server).get("/health");

  expect(
    await readMetric(
      'topbunk_http_request_duration_seconds_count{operation="getHealth",status="200"}',
    ),
  ).toBe(2);
});

test("counts a socket until it closes", async () => {
  const socket = await connectSocket(server, await createUser(server));
  expect(await readMetric("topbunk_open_sockets")).toBe(1);

  socket.close();

  await expect.poll(() => readMetric("topbunk_open_sockets")).toBe(0);
});

test("the queue age is the wait of the oldest due job", async () => {
  await enqueueInviteEmail();
  await server.advanceTime({ hours: 3 });
  await enqueueInviteEmail();

  const ageSeconds = await readMetric("topbunk_job_queue_age_seconds");

  expect(Math.round(ageSeconds / 3600)).toBe(3);
});

test("the queue age is 0 when every due job has run", async () => {
  await enqueueInviteEmail();
  await server.runJobs();

  expect(await readMetric("topbunk_job_queue_age_seconds")).toBe(0);
});

test("counts the jobs that wait for a retry", async () => {
  server.smtp.isDown = true;
  await enqueueInviteEmail();
  await server.runJobs();

  await expect.poll(() => readMetric("topbunk_retrying_jobs")).toBe(1);
});

test("counts failed PMS sync items, and not pending ones", async () => {
  const hostel = await createHostel(server);
  await connectFakePms(hostel);
  const checkIn = await createConfirmedCheckIn(
    hostel,
    await createGuest(hostel),
  );
  await createConfirmedCheckIn(hostel, await createGuest(hostel));

  await server.db
    .update(pmsSyncItems)
    .set({ status: "failed" })
    .where(eq(pmsSyncItems.sourceId, checkIn.id));

  expect(await readMetric("topbunk_failed_pms_sync_items")).toBe(1);
});

test("counts the refunds that the gateway has not confirmed", async () => {
  const hostel = await createHostel(server);
  const order = await createPaidOrder(server, {
    guest: await createGuest(hostel),
    offer: await createOffer(hostel),
  });

  await hostel.manager.post(`/orders/${order.id}/refund`);

  expect(await readMetric("topbunk_pending_refunds")).toBe(1);
});
