import { expect } from "vitest";
import {
  createActivity,
  joinActivity,
  postActivity,
} from "../factories/activities.js";
import {
  createMessage,
  getMessagePage,
  listMessageTexts,
  muteGuest,
  postMessage,
} from "../factories/messages.js";
import { createBooking, joinBooking } from "../factories/stays.js";
import { connectSocket } from "../support/sockets.js";
import { server } from "../support/testServer.js";
import { listReceivedTexts, test } from "./chatFixtures.js";

test("a blocked guest's messages reach neither the blocker's history nor their socket", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const socket = await connectSocket(server, tom);
  await tom.put(`/me/blocks/${ana.id}`);

  await createMessage(ana, hostel.id, "blocked");
  await createMessage(mia, hostel.id, "allowed");

  expect(await listMessageTexts(tom, hostel.id)).toEqual(["allowed"]);
  expect(await listReceivedTexts(socket)).toEqual(["allowed"]);
});

test("a blocked guest's activities are not listed", async ({
  hostel,
  ana,
  tom,
}) => {
  await createActivity(ana);
  await tom.put(`/me/blocks/${ana.id}`);

  const response = await tom.get("/activities", { hostelId: hostel.id });

  expect(response.body.items).toEqual([]);
});

test("a member who blocks the creator still finds the activity, to read its chat or leave", async ({
  hostel,
  ana,
  tom,
}) => {
  await joinActivity(tom, await createActivity(ana));
  await tom.put(`/me/blocks/${ana.id}`);

  const response = await tom.get("/activities", { hostelId: hostel.id });

  expect(response.body.items).toMatchObject([{ isMember: true }]);
});

test("unblocking returns the messages under a new visibilityKey", async ({
  hostel,
  ana,
  tom,
}) => {
  await createMessage(ana, hostel.id);
  await tom.put(`/me/blocks/${ana.id}`);
  const blockedPage = await getMessagePage(tom, hostel.id);

  await tom.delete(`/me/blocks/${ana.id}`);

  const page = await getMessagePage(tom, hostel.id);
  expect(page.items).toMatchObject([{ text: "Hello" }]);
  expect(page.visibilityKey).not.toBe(blockedPage.visibilityKey);
});

test("a muted guest can write to staff but not to the community", async ({
  hostel,
  ana,
  mia,
}) => {
  await muteGuest(mia, ana);

  expect((await postMessage(ana, hostel.id)).body.code).toBe("USER_MUTED");
  expect((await postActivity(ana)).body.code).toBe("USER_MUTED");
  expect((await postMessage(ana, ana.stay.id)).status).toBe(201);
});

test("an unmuted guest can post again", async ({ hostel, ana, mia }) => {
  await muteGuest(mia, ana);

  await mia.delete(`/hostels/${hostel.id}/mutes/${ana.id}`);

  expect((await postMessage(ana, hostel.id)).status).toBe(201);
});

test("a mute is listed with the guest's room, its author and its time", async ({
  hostel,
  mia,
}) => {
  const booking = await createBooking(hostel, { room: "Dorm 7" });
  await muteGuest(mia, await joinBooking(hostel, booking));

  const response = await mia.get(`/hostels/${hostel.id}/mutes`);

  expect(response.body.items).toMatchObject([
    {
      room: "Dorm 7",
      mutedByName: "Mia Torres",
      mutedAt: "2030-03-14T15:00:00.000Z",
    },
  ]);
});

test("a mute outlives its author's account", async ({ hostel, ana, mia }) => {
  await muteGuest(mia, ana);

  await mia.delete("/me");

  const response = await hostel.manager.get(`/hostels/${hostel.id}/mutes`);
  expect(response.body.items).toMatchObject([
    { displayName: "Ana Lopez", mutedByName: null },
  ]);
});
