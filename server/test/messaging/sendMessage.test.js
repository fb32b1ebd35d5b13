import { randomUUID } from "node:crypto";
import range from "lodash-es/range.js";
import { expect } from "vitest";
import {
  createMessage,
  createMessages,
  listMessageTexts,
  postMessage,
} from "../factories/messages.js";
import { connectSocket } from "../support/sockets.js";
import { server } from "../support/testServer.js";
import {
  listNotificationTitles,
  listReceivedTexts,
  test,
} from "./chatFixtures.js";

test("answers with the stored message and its sequence", async ({
  hostel,
  ana,
}) => {
  const response = await postMessage(ana, hostel.id, { text: " Hi all " });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    text: "Hi all",
    sequence: 1,
    authorName: "Ana Lopez",
    isFromStaff: false,
  });
});

test("one client id sent twice is one message and one event", async ({
  hostel,
  ana,
  tom,
}) => {
  const socket = await connectSocket(server, tom);
  const id = randomUUID();

  await postMessage(ana, hostel.id, { id });
  const repeat = await postMessage(ana, hostel.id, { id });

  expect(repeat.body.sequence).toBe(1);
  expect(await listMessageTexts(tom, hostel.id)).toEqual(["Hello"]);
  expect(await listReceivedTexts(socket)).toEqual(["Hello"]);
});

test("concurrent repeats of one client id notify staff once", async ({
  ana,
  mia,
}) => {
  const id = randomUUID();

  const responses = await Promise.all(
    range(4).map(() => postMessage(ana, ana.stay.id, { id })),
  );

  expect(responses.map(({ body }) => body.sequence)).toEqual([1, 1, 1, 1]);
  expect(await listNotificationTitles(mia)).toEqual(["Message from Ana Lopez"]);
});

test("refuses another caller's client id", async ({ hostel, ana, tom }) => {
  const { id } = await createMessage(ana, hostel.id);

  const response = await postMessage(tom, hostel.id, { id });

  expect(response.body.code).toBe("ID_CONFLICT");
});

test.for([
  ["blank", "  "],
  ["2001-character", "a".repeat(2001)],
  ["NUL", "a\0b"],
])("rejects a %s text", async ([, text], { hostel, ana }) => {
  const response = await postMessage(ana, hostel.id, { text });

  expect(response.status).toBe(422);
});

const reachMessageLimit = (user, threadId) =>
  createMessages(user, threadId, range(120).map(String));

test("limits one account to 120 messages a minute across threads", async ({
  hostel,
  ana,
}) => {
  await reachMessageLimit(ana, hostel.id);

  expect((await postMessage(ana, ana.stay.id)).status).toBe(429);
});

test("one account's limit does not apply to another", async ({
  hostel,
  ana,
  tom,
}) => {
  await reachMessageLimit(ana, hostel.id);

  expect((await postMessage(tom, hostel.id)).status).toBe(201);
});

test("a limited account can send again after a minute", async ({
  hostel,
  ana,
}) => {
  await reachMessageLimit(ana, hostel.id);

  await server.advanceTime({ minutes: 1 });

  expect((await postMessage(ana, hostel.id)).status).toBe(201);
});

test("parallel sends exceed the limit by less than the pool's 10 connections", async ({
  hostel,
  ana,
}) => {
  const responses = await Promise.all(
    range(160).map(() => postMessage(ana, hostel.id)),
  );

  const sentCount = responses.filter(({ status }) => status === 201).length;
  expect(sentCount).toBeGreaterThanOrEqual(120);
  expect(sentCount).toBeLessThan(130);
});

test("notifies the guest of a staff message", async ({ ana, mia }) => {
  await createMessage(mia, ana.stay.id);

  expect(await listNotificationTitles(ana)).toEqual([
    "Mia Torres at reception",
  ]);
});
