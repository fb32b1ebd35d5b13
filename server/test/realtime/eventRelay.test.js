import range from "lodash-es/range.js";
import { expect, onTestFinished, test } from "vitest";
import { getUserRoom } from "../../src/realtime/rooms.js";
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

test("a burst of events reaches a socket on another server in order", async () => {
  const otherServer = await startOtherServer();
  onTestFinished(otherServer.stop);
  const user = await createUser(server);
  const socket = await connectSocket(server, user);

  range(2000).forEach((index) =>
    otherServer.context.realtime.emit(
      getUserRoom(user.id),
      "test:event",
      index,
    ),
  );

  expect(await listReceivedEvents(otherServer, socket, "test:event")).toEqual(
    range(2000),
  );
});

test("a stopping server first publishes its waiting events", async () => {
  const otherServer = await startOtherServer();
  const user = await createUser(server);
  const eventReceived = waitForEvent(
    await connectSocket(server, user),
    "test:event",
  );

  otherServer.context.realtime.emit(getUserRoom(user.id), "test:event", "last");
  await otherServer.stop();

  expect(await eventReceived).toBe("last");
});
