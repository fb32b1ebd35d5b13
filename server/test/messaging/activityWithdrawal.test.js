import { expect } from "vitest";
import { createActivity, joinActivity } from "../factories/activities.js";
import {
  createBooking,
  joinBooking,
  setBookingStatus,
} from "../factories/stays.js";
import { getResponseBody } from "../factories/users.js";
import { server } from "../support/testServer.js";
import { test as chatTest } from "./chatFixtures.js";

/** Ana created `activity`, and Tom has joined it. */
const test = chatTest.extend("activity", async ({ ana, tom }) =>
  joinActivity(tom, await createActivity(ana)),
);

const removeGuest = (hostel, guest) =>
  getResponseBody(hostel.manager.delete(`/stays/${guest.stay.id}`));

const fetchActivity = (user, { id }) =>
  getResponseBody(user.get(`/activities/${id}`));

async function listMemberNames(hostel, activity) {
  const { members } = await fetchActivity(hostel.manager, activity);
  return members.map(({ displayName }) => displayName);
}

test("a removed guest leaves a scheduled activity", async ({
  hostel,
  tom,
  activity,
}) => {
  await removeGuest(hostel, tom);

  expect(await listMemberNames(hostel, activity)).toEqual(["Ana Lopez"]);
});

test("a guest whose booking is cancelled leaves a scheduled activity", async ({
  hostel,
  tom,
  activity,
}) => {
  await setBookingStatus(hostel, tom.stay.bookingId, "cancelled");

  expect(await listMemberNames(hostel, activity)).toEqual(["Ana Lopez"]);
});

test("a guest with a second active booking stays a member", async ({
  hostel,
  tom,
  activity,
}) => {
  const { email, displayName } = tom;
  await joinBooking(hostel, await createBooking(hostel), {
    email,
    displayName,
  });

  await setBookingStatus(hostel, tom.stay.bookingId, "cancelled");

  expect(await listMemberNames(hostel, activity)).toEqual([
    "Ana Lopez",
    "Tom Becker",
  ]);
});

test("a started activity keeps a removed guest as a member", async ({
  hostel,
  tom,
  activity,
}) => {
  await server.advanceTime({ hours: 8 });

  await removeGuest(hostel, tom);

  expect(await listMemberNames(hostel, activity)).toEqual([
    "Ana Lopez",
    "Tom Becker",
  ]);
});

test("removing the creator cancels the activity", async ({
  hostel,
  ana,
  tom,
  activity,
}) => {
  await removeGuest(hostel, ana);

  expect((await fetchActivity(tom, activity)).status).toBe("cancelled");
});
