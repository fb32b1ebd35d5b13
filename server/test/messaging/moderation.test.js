import { expect } from "vitest";
import {
  createActivity,
  joinActivity,
  postActivity,
} from "../factories/activities.js";
import {
  createMessage,
  getMessagePage,
  hideMessage,
  listMessageTexts,
  postMessage,
  reportMessage,
} from "../factories/messages.js";
import { createGuest } from "../factories/stays.js";
import { getResponseBody } from "../factories/users.js";
import { connectSocket, listReceivedEvents } from "../support/sockets.js";
import { server } from "../support/testServer.js";
import { listNotificationTitles, test } from "./chatFixtures.js";

async function listOpenReports(hostel) {
  const { items } = await getResponseBody(
    hostel.manager.get("/reports", { hostelId: hostel.id }),
  );
  return items;
}

test("the community requires the house rules, and the staff chat does not", async ({
  hostel,
}) => {
  const guest = await createGuest(hostel);

  expect((await postMessage(guest, hostel.id)).body.code).toBe(
    "COMMUNITY_RULES_NOT_ACCEPTED",
  );
  expect((await postActivity(guest)).body.code).toBe(
    "COMMUNITY_RULES_NOT_ACCEPTED",
  );
  expect((await postMessage(guest, guest.stay.id)).status).toBe(201);
});

test("the word filter applies to the community and not to the staff chat", async ({
  hostel,
  ana,
}) => {
  expect((await createMessage(ana, hostel.id, "Oh shit")).text).toBe("Oh ****");
  expect((await createActivity(ana, { title: "Oh shit" })).title).toBe(
    "Oh ****",
  );
  expect((await createMessage(ana, ana.stay.id, "Oh shit")).text).toBe(
    "Oh shit",
  );
});

test("a hidden message's text reaches no guest by any call", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const activity = await joinActivity(tom, await createActivity(ana));
  const message = await createMessage(ana, activity.id, "Offensive text");
  await hideMessage(mia, message);

  const bodies = await Promise.all(
    [
      tom.get(`/threads/${activity.id}/messages`),
      tom.get(`/threads/${activity.id}/messages`, { afterSequence: 0 }),
      tom.get(`/activities/${activity.id}`),
      tom.get("/activities", { hostelId: hostel.id }),
      tom.get("/notifications"),
      postMessage(ana, activity.id, { id: message.id }),
    ].map(getResponseBody),
  );

  expect(JSON.stringify(bodies)).not.toContain("Offensive text");
});

test("message:hide names the message and has no text", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const message = await createMessage(ana, hostel.id);
  const socket = await connectSocket(server, tom);

  await hideMessage(mia, message);

  expect(await listReceivedEvents(server, socket, "message:hide")).toEqual([
    { id: message.id, threadId: hostel.id, sequence: 1, changeSequence: 2 },
  ]);
});

test("staff still read a hidden message", async ({ hostel, ana, mia }) => {
  await hideMessage(mia, await createMessage(ana, hostel.id));

  expect(await listMessageTexts(mia, hostel.id)).toEqual(["Hello"]);
});

test("a restored message returns at its original sequence", async ({
  hostel,
  ana,
  mia,
}) => {
  const message = await createMessage(ana, hostel.id);
  await hideMessage(mia, message);

  await mia.post(`/messages/${message.id}/restore`);

  const { items } = await getMessagePage(ana, hostel.id, { afterSequence: 2 });
  expect(items).toMatchObject([
    { text: "Hello", sequence: 1, changeSequence: 3 },
  ]);
});

test.for(["hide", "restore"])(
  "a guest cannot %s a message",
  async (action, { hostel, ana }) => {
    const { id } = await createMessage(ana, hostel.id);

    const response = await ana.post(`/messages/${id}/${action}`);

    expect(response.status).toBe(403);
  },
);

test("a repeated report reaches staff once", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const { id } = await createMessage(ana, hostel.id, "Cheap tickets");

  await reportMessage(tom, id);
  await reportMessage(tom, id);

  expect(await listOpenReports(hostel)).toMatchObject([
    {
      reason: "spam",
      reporterName: "Tom Becker",
      message: { text: "Cheap tickets", authorName: "Ana Lopez" },
    },
  ]);
  expect(await listNotificationTitles(mia)).toEqual(["New report"]);
});

test("an activity is reported through its card", async ({
  hostel,
  ana,
  tom,
}) => {
  const { cardMessageId } = await createActivity(ana);

  await reportMessage(tom, cardMessageId);

  expect(await listOpenReports(hostel)).toMatchObject([
    { activity: { title: "Sunset hike" } },
  ]);
});

test("hiding a message resolves its reports", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const message = await createMessage(ana, hostel.id);
  await reportMessage(tom, message.id);

  await hideMessage(mia, message);

  expect(await listOpenReports(hostel)).toEqual([]);
});

test("dismissing a report keeps the message", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  await reportMessage(tom, (await createMessage(ana, hostel.id)).id);
  const [report] = await listOpenReports(hostel);

  await mia.post(`/reports/${report.id}/dismiss`);

  expect(await listOpenReports(hostel)).toEqual([]);
  expect(await listMessageTexts(tom, hostel.id)).toEqual(["Hello"]);
});
