import { expect } from "vitest";
import {
  createActivity,
  joinActivity,
  postActivity,
  postActivityMember,
} from "../factories/activities.js";
import {
  createMessages,
  getMessagePage,
  postMessage,
} from "../factories/messages.js";
import { createGuest } from "../factories/stays.js";
import { getResponseBody } from "../factories/users.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { server } from "../support/testServer.js";
import {
  listNotificationTitles,
  listReceivedTexts,
  test,
} from "./chatFixtures.js";

async function listActivityTitles(guest) {
  const { items } = await getResponseBody(
    guest.get("/activities", { hostelId: guest.stay.hostelId }),
  );
  return items.map(({ title }) => title);
}

test("the creator counts toward the cap, so the third guest finds a cap of 2 full", async ({
  hostel,
  ana,
  tom,
}) => {
  const activity = await createActivity(ana, { cap: 2 });
  await joinActivity(tom, activity);

  const response = await postActivityMember(
    await createGuest(hostel),
    activity,
  );

  expect(response.status).toBe(409);
  expect(response.body.code).toBe("ACTIVITY_FULL");
});

test("a member who repeats the join of a full activity succeeds", async ({
  ana,
  tom,
}) => {
  const activity = await createActivity(ana, { cap: 2 });
  await joinActivity(tom, activity);

  expect(await joinActivity(tom, activity)).toMatchObject({
    isMember: true,
    memberCount: 2,
  });
});

test.for([
  [{ cap: 1 }, { cap: ["TOO_SMALL"] }],
  [{ cap: 51 }, { cap: ["TOO_LARGE"] }],
  [
    { startsAt: "2030-03-14T15:00:00Z" },
    { startsAt: ["ACTIVITY_START_IN_PAST"] },
  ],
  [{ startsAt: "2032-01-01T00:00:00Z" }, { startsAt: ["TOO_LARGE"] }],
])("rejects %j", async ([fields, expectedErrors], { ana }) => {
  const response = await postActivity(ana, fields);

  expect(response.body.fields).toEqual(expectedErrors);
});

test("a join emits activity:update to the hostel", async ({
  ana,
  tom,
  mia,
}) => {
  const activity = await createActivity(ana);
  const socket = await connectSocket(server, mia);

  const [event] = await Promise.all([
    waitForEvent(socket, "activity:update"),
    joinActivity(tom, activity),
  ]);

  expect(event).toEqual({ activityId: activity.id });
});

test("a guest who has not joined cannot read the activity's thread", async ({
  ana,
  tom,
}) => {
  const activity = await createActivity(ana);

  const response = await tom.get(`/threads/${activity.id}/messages`);

  expect(response.status).toBe(404);
});

test("a guest who leaves receives no more of the activity's messages", async ({
  ana,
  tom,
}) => {
  const activity = await joinActivity(tom, await createActivity(ana));
  const socket = await connectSocket(server, tom);

  await Promise.all([
    waitForEvent(socket, "access:update"),
    tom.delete(`/activities/${activity.id}/members/me`),
  ]);
  await postMessage(ana, activity.id);

  expect(await listReceivedTexts(socket)).toEqual([]);
});

test("the creator cannot leave", async ({ ana }) => {
  const { id } = await createActivity(ana);

  const response = await ana.delete(`/activities/${id}/members/me`);

  expect(response.body.code).toBe("ACTIVITY_CREATOR_CANNOT_LEAVE");
});

test("an activity cannot be joined once it has started", async ({
  ana,
  tom,
}) => {
  const activity = await createActivity(ana);
  await server.setTime(activity.startsAt);

  const response = await postActivityMember(tom, activity);

  expect(response.body.code).toBe("ACTIVITY_CLOSED");
});

test("several unread messages give a member one notification", async ({
  ana,
  tom,
}) => {
  const activity = await joinActivity(tom, await createActivity(ana));

  await createMessages(ana, activity.id, ["one", "two"]);

  expect(await listNotificationTitles(tom)).toEqual(["Sunset hike"]);
});

test("a cancelled activity is not listed", async ({ ana }) => {
  const { id } = await createActivity(ana);

  await ana.post(`/activities/${id}/cancel`);

  expect(await listActivityTitles(ana)).toEqual([]);
});

test("cancelling notifies every member except the creator", async ({
  ana,
  tom,
}) => {
  const activity = await joinActivity(tom, await createActivity(ana));

  await ana.post(`/activities/${activity.id}/cancel`);

  expect(await listNotificationTitles(tom)).toEqual(["Activity cancelled"]);
  expect(await listNotificationTitles(ana)).toEqual([]);
});

test("a removed guest is not notified of a cancellation", async ({
  ana,
  tom,
  mia,
}) => {
  const activity = await joinActivity(tom, await createActivity(ana));
  await mia.delete(`/stays/${tom.stay.id}`);

  await ana.post(`/activities/${activity.id}/cancel`);

  expect(await listNotificationTitles(tom)).toEqual([]);
});

test("only the creator can cancel", async ({ ana, tom }) => {
  const { id } = await createActivity(ana);

  const response = await tom.post(`/activities/${id}/cancel`);

  expect(response.status).toBe(403);
});

test("a removed activity is gone for guests, with its card and its thread", async ({
  hostel,
  ana,
  mia,
}) => {
  const { id } = await createActivity(ana);

  await mia.delete(`/activities/${id}`);

  expect(await listActivityTitles(ana)).toEqual([]);
  expect((await ana.get(`/activities/${id}`)).status).toBe(404);
  expect((await ana.get(`/threads/${id}/messages`)).status).toBe(404);
  expect((await getMessagePage(ana, hostel.id)).items).toMatchObject([
    { status: "hidden", activityId: null },
  ]);
});

test("removing an activity notifies its members", async ({ ana, mia }) => {
  const { id } = await createActivity(ana);

  await mia.delete(`/activities/${id}`);

  expect(await listNotificationTitles(ana)).toEqual(["Activity removed"]);
});

test("an expired guest sees no activity from after their access", async ({
  hostel,
  ana,
  mia,
}) => {
  const fields = { hostelId: hostel.id, startsAt: "2030-03-25T22:00:00Z" };
  await createActivity(mia, { ...fields, title: "Before" });
  await server.setTime(ana.stay.accessEndsAt);
  await createActivity(mia, { ...fields, title: "After" });

  expect(await listActivityTitles(ana)).toEqual(["Before"]);
});

test.for([
  { hours: 5, isPast: false },
  { hours: 7, isPast: true },
])(
  "$hours hours after the start, isPast is $isPast",
  async ({ hours, isPast }, { ana }) => {
    const { id, startsAt } = await createActivity(ana);
    await server.setTime(startsAt);
    await server.advanceTime({ hours });

    const response = await ana.get(`/activities/${id}`);

    expect(response.body.isPast).toBe(isPast);
  },
);
