import { expect, test } from "vitest";
import { getHostelRoom } from "../../src/realtime/rooms.js";
import { createSubmittedCheckIn } from "../factories/checkIns.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest, setBookingStatus } from "../factories/stays.js";
import {
  connectSocket,
  listReceivedEvents,
  openSocket,
  waitForEvent,
} from "../support/sockets.js";
import { server } from "../support/testServer.js";

async function createConnectedGuest() {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  return { hostel, guest, socket: await connectSocket(server, guest) };
}

async function receivesHostelEvents(hostel, socket) {
  server.context.realtime.emit(getHostelRoom(hostel.id), "test:event", {});
  const events = await listReceivedEvents(server, socket, "test:event");
  return events.length > 0;
}

test("refuses a socket with an unknown token", async () => {
  const error = await waitForEvent(
    openSocket(server, "unknown"),
    "connect_error",
  );

  expect(error.message).toBe("UNAUTHENTICATED");
});

test("a guest with an active stay receives hostel events", async () => {
  const { hostel, socket } = await createConnectedGuest();

  expect(await receivesHostelEvents(hostel, socket)).toBe(true);
});

test("a removed guest's open socket leaves the hostel room", async () => {
  const { hostel, guest, socket } = await createConnectedGuest();

  await Promise.all([
    waitForEvent(socket, "access:update"),
    hostel.manager.delete(`/stays/${guest.stay.id}`),
  ]);

  expect(await receivesHostelEvents(hostel, socket)).toBe(false);
});

test("a cancelled guest's open socket leaves the hostel room", async () => {
  const { hostel, guest, socket } = await createConnectedGuest();

  await Promise.all([
    waitForEvent(socket, "access:update"),
    setBookingStatus(hostel, guest.stay.bookingId, "cancelled"),
  ]);

  expect(await receivesHostelEvents(hostel, socket)).toBe(false);
});

test("an open socket leaves the hostel room when access expires", async () => {
  const { hostel, guest, socket } = await createConnectedGuest();

  await Promise.all([
    waitForEvent(socket, "access:update"),
    server.setTime(guest.stay.accessEndsAt),
  ]);

  expect(await receivesHostelEvents(hostel, socket)).toBe(false);
});

test("signing out disconnects the session's socket", async () => {
  const { guest, socket } = await createConnectedGuest();

  const [reason] = await Promise.all([
    waitForEvent(socket, "disconnect"),
    guest.delete("/auth/session"),
  ]);

  expect(reason).toBe("io server disconnect");
});

test("a submitted check-in invalidates the staff's check-in cache", async () => {
  const hostel = await createHostel(server);
  const staffSocket = await connectSocket(server, hostel.manager);

  await createSubmittedCheckIn(await createGuest(hostel));

  expect(
    await listReceivedEvents(server, staffSocket, "cache:invalidate"),
  ).toContainEqual({ tags: ["checkIns"] });
});
