import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import sortBy from "lodash-es/sortBy.js";
import { expect } from "vitest";
import { activities, activityMembers } from "../../src/db/schema/activities.js";
import { requests } from "../../src/db/schema/requests.js";
import {
  createActivity,
  joinActivity,
  postActivity,
  postActivityMember,
} from "../factories/activities.js";
import { getMessagePage, postMessage } from "../factories/messages.js";
import { createRequest, postRequest } from "../factories/requests.js";
import {
  sendConcurrently,
  sendDuringWrite,
} from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";
import { listNotificationTitles, test } from "./chatFixtures.js";

test("two concurrent joins with a remaining capacity of 1 admit the first", async ({
  ana,
  tom,
  mia,
}) => {
  const activity = await createActivity(ana, { cap: 2 });

  const responses = await sendConcurrently(server, {
    tables: [activityMembers],
    requests: [tom, mia].map((user) => postActivityMember(user, activity)),
  });

  expect(responses.map(({ status }) => status)).toEqual([201, 409]);
});

test("a join during a cancellation is refused", async ({ ana, tom }) => {
  const activity = await createActivity(ana);

  const [, joinResponse] = await sendConcurrently(server, {
    tables: [activities, activityMembers],
    requests: [
      ana.post(`/activities/${activity.id}/cancel`),
      postActivityMember(tom, activity),
    ],
  });

  expect(joinResponse.body.code).toBe("ACTIVITY_CLOSED");
});

test("removing the creator during their cancellation notifies a member once", async ({
  ana,
  tom,
  mia,
}) => {
  const { id } = await joinActivity(tom, await createActivity(ana));

  await sendConcurrently(server, {
    tables: [activities],
    requests: [
      ana.post(`/activities/${id}/cancel`),
      mia.delete(`/stays/${ana.stay.id}`),
    ],
  });

  expect(await listNotificationTitles(tom)).toEqual(["Activity cancelled"]);
});

test("an activity sent twice with one id is created once", async ({
  hostel,
  ana,
}) => {
  const id = randomUUID();

  const responses = await sendConcurrently(server, {
    tables: [activities],
    requests: [postActivity(ana, { id }), postActivity(ana, { id })],
  });

  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  expect((await getMessagePage(ana, hostel.id)).items).toMatchObject([
    { activityId: id },
  ]);
});

test("a request sent twice with one id is created once", async ({
  ana,
  mia,
}) => {
  const id = randomUUID();

  const responses = await sendConcurrently(server, {
    tables: [requests],
    requests: [postRequest(ana, { id }), postRequest(ana, { id })],
  });

  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  expect(await listNotificationTitles(mia)).toEqual([
    "New request from Ana Lopez",
  ]);
});

test("two concurrent claims give one owner, and the other is told who", async ({
  hostel,
  ana,
  mia,
}) => {
  const path = `/requests/${(await createRequest(ana)).id}/claim`;

  const responses = await sendConcurrently(server, {
    tables: [requests],
    requests: [mia.post(path), hostel.manager.post(path)],
  });

  const [success, conflict] = sortBy(responses, "status");
  expect(success.status).toBe(200);
  expect(conflict.body).toMatchObject({
    code: "REQUEST_ALREADY_CLAIMED",
    details: { claimedByName: success.body.claimedByName },
  });
});

test("a staff reply during a claim keeps that claim's owner", async ({
  hostel,
  ana,
  mia,
}) => {
  const { id } = await createRequest(ana);

  await sendDuringWrite(server, {
    write: (tx) =>
      tx
        .update(requests)
        .set({ status: "claimed", claimedBy: mia.id })
        .where(eq(requests.id, id)),
    request: postMessage(hostel.manager, id),
  });

  const response = await ana.get(`/requests/${id}`);
  expect(response.body.claimedByName).toBe("Mia Torres");
});
