import { beforeEach, expect, test } from "vitest";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { buildPmsBooking, createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

let hostel;
let pms;

beforeEach(async () => {
  hostel = await createHostel(server);
  pms = await connectFakePms(hostel);
});

const getStatus = () => hostel.manager.get(`/hostels/${hostel.id}/pms`);
const testConnection = () =>
  hostel.manager.post(`/hostels/${hostel.id}/pms/test`);
const disconnectPms = () => hostel.manager.delete(`/hostels/${hostel.id}/pms`);

test("the status has both addresses and no secret", async () => {
  expect((await getStatus()).body).toEqual({
    connection: { url: pms.url, lastAttemptAt: null, lastErrorCode: null },
    webhookUrl: `${server.url}/webhooks/pms/${hostel.id}`,
  });
});

test("the test sends a signed connection.test event", async () => {
  const { body } = await testConnection();

  expect(body).toEqual({ errorCode: null });
  expect(pms.events).toMatchObject([
    { type: "connection.test", data: { hostelId: hostel.id } },
  ]);
});

test("a failed test is kept as the last error", async () => {
  pms.isDown = true;

  await testConnection();

  expect((await getStatus()).body.connection).toMatchObject({
    lastAttemptAt: "2030-03-14T15:00:00.000Z",
    lastErrorCode: "PMS_SERVER_ERROR",
  });
});

test("a disconnected hostel has nothing to test", async () => {
  await disconnectPms();

  expect((await testConnection()).body.code).toBe("PMS_NOT_CONNECTED");
});

test("disconnecting revokes the secret", async () => {
  await disconnectPms();

  await expect(pms.sendBookings([buildPmsBooking()])).rejects.toMatchObject({
    status: 403,
  });
});

test("an item that was queued before disconnecting goes to the next connection", async () => {
  await createConfirmedCheckIn(hostel, await createGuest(hostel));
  await disconnectPms();
  await server.runJobs();

  const nextPms = await connectFakePms(hostel);
  await server.runJobs();

  expect(nextPms.events).toMatchObject([{ type: "checkin.confirmed" }]);
});
