import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import range from "lodash-es/range.js";
import { expect, onTestFinished, test } from "vitest";
import { stays } from "../../src/db/schema/stays.js";
import { getHostelRoom, getUserRoom } from "../../src/realtime/rooms.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { createUser } from "../factories/users.js";
import {
  connectSocket,
  listReceivedEvents,
  waitForEvent,
} from "../support/sockets.js";
import { startServerWithFakeClock } from "../support/startServerWithFakeClock.js";
import { server } from "../support/testServer.js";

const startOtherServer = () =>
  startServerWithFakeClock({ databaseUrl: server.databaseUrl });

function emitToUser({ context }, user, payloads) {
  payloads.forEach((payload) =>
    context.realtime.emit(getUserRoom(user.id), "test:event", payload),
  );
}

async function connectAcrossServers() {
  const otherServer = await startOtherServer();
  const user = await createUser(server);
  return { otherServer, user, socket: await connectSocket(server, user) };
}

test("a burst of events reaches a socket on another server in order", async () => {
  const { otherServer, user, socket } = await connectAcrossServers();
  onTestFinished(otherServer.stop);

  emitToUser(otherServer, user, range(2000));

  expect(await listReceivedEvents(otherServer, socket, "test:event")).toEqual(
    range(2000),
  );
});

test("identical events each reach a socket on another server", async () => {
  const { otherServer, user, socket } = await connectAcrossServers();
  onTestFinished(otherServer.stop);

  emitToUser(otherServer, user, ["same", "same"]);

  expect(await listReceivedEvents(otherServer, socket, "test:event")).toEqual([
    "same",
    "same",
  ]);
});

test("an event above the NOTIFY size limit reaches a socket on another server", async () => {
  const { otherServer, user, socket } = await connectAcrossServers();
  onTestFinished(otherServer.stop);
  const eventReceived = waitForEvent(socket, "test:event");

  emitToUser(otherServer, user, ["😀".repeat(2000)]);

  expect(await eventReceived).toBe("😀".repeat(2000));
});

test("an access change of 500 users applies on another server before the next event", async () => {
  const otherServer = await startOtherServer();
  onTestFinished(otherServer.stop);
  const { db, clock, realtime } = otherServer.context;
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const socket = await connectSocket(server, guest);
  await db
    .update(stays)
    .set({ removedAt: clock.now() })
    .where(eq(stays.id, guest.stay.id));

  realtime.refreshAccess([...range(499).map(() => randomUUID()), guest.id]);
  realtime.emit(getHostelRoom(hostel.id), "test:event", {});

  expect(await listReceivedEvents(otherServer, socket, "test:event")).toEqual(
    [],
  );
});

test("a stopping server first publishes its waiting events", async () => {
  const { otherServer, user, socket } = await connectAcrossServers();
  const eventReceived = waitForEvent(socket, "test:last");

  emitToUser(otherServer, user, range(2000));
  otherServer.context.realtime.emit(getUserRoom(user.id), "test:last", "last");
  await otherServer.stop();

  expect(await eventReceived).toBe("last");
});

test("an event for an empty room list reaches no socket", async () => {
  const socket = await connectSocket(server, await createUser(server));

  server.context.realtime.emit([], "test:event", {});

  expect(await listReceivedEvents(server, socket, "test:event")).toEqual([]);
});
