import range from "lodash-es/range.js";
import { expect, onTestFinished } from "vitest";
import { createHostel, createStaff } from "../factories/hostels.js";
import {
  createCommunityGuest,
  createMessage,
  createMessages,
  getMessagePage,
  hideMessage,
} from "../factories/messages.js";
import { startProductionProcess } from "../support/productionProcess.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { server } from "../support/testServer.js";
import { test } from "./chatFixtures.js";

/** Follows `nextCursor` to the end, as the app does. */
async function fetchChanges(user, threadId, afterSequence) {
  const items = [];
  let page;
  do {
    page = await getMessagePage(user, threadId, {
      afterSequence,
      cursor: page?.nextCursor,
    });
    items.push(...page.items);
  } while (page.nextCursor);
  return { items, latestSequence: page.latestSequence };
}

/** Runs `action` while the guest's socket is closed, and returns the changes that they fetch after reconnecting. */
async function listMissedChanges(guest, threadId, action) {
  const socket = await connectSocket(server, guest);
  const { latestSequence } = await getMessagePage(guest, threadId);

  socket.disconnect();
  await action();
  await waitForEvent(socket.connect(), "access:update");

  const { items } = await fetchChanges(guest, threadId, latestSequence);
  return items;
}

test("a reconnect yields three missed messages and one hide, once and in order", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const [, spam] = await createMessages(tom, hostel.id, ["seen", "spam"]);

  const changes = await listMissedChanges(ana, hostel.id, async () => {
    await createMessages(tom, hostel.id, ["one", "two", "three"]);
    await hideMessage(mia, spam);
  });

  expect(changes).toMatchObject([
    { sequence: 3, text: "one" },
    { sequence: 4, text: "two" },
    { sequence: 5, text: "three" },
    { sequence: 2, text: null, status: "hidden" },
  ]);
});

test("a message sent and hidden during a disconnect arrives once, without its text", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const changes = await listMissedChanges(ana, hostel.id, async () => {
    await hideMessage(mia, await createMessage(tom, hostel.id));
  });

  expect(changes).toMatchObject([
    { sequence: 1, changeSequence: 2, text: null },
  ]);
});

test("a reconnect yields more than a page of missed messages in order", async ({
  hostel,
  ana,
  tom,
}) => {
  const texts = range(110).map(String);

  const changes = await listMissedChanges(ana, hostel.id, () =>
    createMessages(tom, hostel.id, texts),
  );

  expect(changes.map(({ text }) => text)).toEqual(texts);
});

test("a cursor that advances during concurrent sends skips no message", async ({
  hostel,
  ana,
}) => {
  const senders = await Promise.all(
    range(8).map(() => createCommunityGuest(hostel)),
  );
  const sends = Promise.all(
    senders.map((sender) =>
      createMessages(sender, hostel.id, range(10).map(String)),
    ),
  );

  const sequences = [];
  let cursor = 0;
  while (cursor < 80) {
    const { items, latestSequence } = await fetchChanges(
      ana,
      hostel.id,
      cursor,
    );
    sequences.push(...items.map(({ sequence }) => sequence));
    cursor = latestSequence;
  }
  await sends;

  expect(sequences).toEqual(range(1, 81));
});

test(
  "a message reaches a socket on another server process",
  { timeout: 60_000 },
  async () => {
    // The child process reads the system clock, so the sessions must be valid at the real time.
    await server.setTime(new Date());
    const hostel = await createHostel(server);
    const otherProcess = await startProductionProcess({
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.smtp.url,
      JOB_CONCURRENCY: "0",
    });
    onTestFinished(() => otherProcess.stop());
    const socket = await connectSocket(otherProcess, await createStaff(hostel));

    const [message] = await Promise.all([
      waitForEvent(socket, "message:new"),
      createMessage(hostel.manager, hostel.id, "Across"),
    ]);

    expect(message.text).toBe("Across");
  },
);
