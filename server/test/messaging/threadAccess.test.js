import { expect } from "vitest";
import { createActivity, joinActivity } from "../factories/activities.js";
import { createHostel } from "../factories/hostels.js";
import {
  createMessage,
  listMessageTexts,
  postMessage,
} from "../factories/messages.js";
import { createRequest } from "../factories/requests.js";
import { joinBooking, setBookingStatus } from "../factories/stays.js";
import {
  connectSocket,
  listReceivedEvents,
  waitForEvent,
} from "../support/sockets.js";
import { server } from "../support/testServer.js";
import { listReceivedTexts, test } from "./chatFixtures.js";

const ACCESS_ENDINGS = {
  removed: (hostel, stay) => hostel.manager.delete(`/stays/${stay.id}`),
  cancelled: (hostel, stay) =>
    setBookingStatus(hostel, stay.bookingId, "cancelled"),
  expired: (hostel, stay) => server.setTime(stay.accessEndsAt),
};

test("a guest's open socket receives the messages of all four thread kinds", async ({
  hostel,
  ana,
  mia,
}) => {
  const activity = await createActivity(mia, { hostelId: hostel.id });
  const socket = await connectSocket(server, ana);
  const request = await createRequest(ana);
  await joinActivity(ana, activity);

  await createMessage(mia, hostel.id, "hostel");
  await createMessage(mia, ana.stay.id, "staff");
  await createMessage(mia, request.id, "request");
  await createMessage(mia, activity.id, "activity");

  expect(await listReceivedTexts(socket)).toEqual([
    "hostel",
    "staff",
    "request",
    "activity",
  ]);
});

test.for(Object.keys(ACCESS_ENDINGS))(
  "the open socket of a guest who is %s receives no community event",
  async (ending, { hostel, ana, mia }) => {
    const activity = await createActivity(mia, { hostelId: hostel.id });
    await joinActivity(ana, activity);
    const socket = await connectSocket(server, ana);
    await Promise.all([
      waitForEvent(socket, "access:update"),
      ACCESS_ENDINGS[ending](hostel, ana.stay),
    ]);

    await createMessage(mia, hostel.id);
    await createMessage(mia, activity.id);
    await mia.delete(`/activities/${activity.id}`);

    expect(await listReceivedTexts(socket)).not.toContain("Hello");
    expect(await listReceivedEvents(server, socket, "message:hide")).toEqual(
      [],
    );
    expect(await listReceivedEvents(server, socket, "thread:update")).toEqual(
      [],
    );
  },
);

test.for(["removed", "expired"])(
  "staff cannot write to a guest who is %s",
  async (ending, { hostel, ana, mia }) => {
    await ACCESS_ENDINGS[ending](hostel, ana.stay);

    const response = await postMessage(mia, ana.stay.id);

    expect(response.body.code).toBe("STAY_NOT_ACTIVE");
  },
);

test.for(["removed", "cancelled"])(
  "a guest who is %s cannot read the hostel thread",
  async (ending, { hostel, ana }) => {
    await ACCESS_ENDINGS[ending](hostel, ana.stay);

    const response = await ana.get(`/threads/${hostel.id}/messages`);

    expect(response.status).toBe(404);
  },
);

test("a cancelled guest can still write to staff", async ({ hostel, ana }) => {
  await ACCESS_ENDINGS.cancelled(hostel, ana.stay);

  const response = await postMessage(ana, ana.stay.id);

  expect(response.status).toBe(201);
});

test("an expired guest reads history only up to the end of their access", async ({
  hostel,
  ana,
  mia,
}) => {
  await createMessage(mia, hostel.id, "before");
  await server.setTime(ana.stay.accessEndsAt);
  await createMessage(mia, hostel.id, "after");

  expect(await listMessageTexts(ana, hostel.id)).toEqual(["before"]);
  expect(await listMessageTexts(ana, hostel.id, { afterSequence: 1 })).toEqual(
    [],
  );
});

test.for(["hostelThreadId", "staffThreadId"])(
  "an expired guest cannot post to their %s",
  async (field, { ana }) => {
    await server.setTime(ana.stay.accessEndsAt);

    const response = await postMessage(ana, ana.stay[field]);

    expect(response.status).toBe(403);
    expect(response.body.code).toBe("STAY_NOT_ACTIVE");
  },
);

test("a companion on the booking receives none of the guest's private messages", async ({
  hostel,
  ana,
  mia,
}) => {
  const companion = await joinBooking(hostel, ana.stay.booking);
  const socket = await connectSocket(server, companion);
  const request = await createRequest(ana);

  await createMessage(mia, ana.stay.id);
  await createMessage(mia, request.id);

  expect(await listReceivedTexts(socket)).toEqual([]);
  expect((await companion.get(`/threads/${ana.stay.id}/messages`)).status).toBe(
    404,
  );
  expect((await companion.get(`/threads/${request.id}/messages`)).status).toBe(
    404,
  );
});

test("another hostel's manager cannot read the hostel thread", async ({
  hostel,
}) => {
  const { manager } = await createHostel(server);

  const response = await manager.get(`/threads/${hostel.id}/messages`);

  expect(response.status).toBe(404);
});

test("the community shows another guest's display name, and not their email, room or stay", async ({
  hostel,
  ana,
  tom,
}) => {
  const socket = await connectSocket(server, tom);
  await createMessage(ana, hostel.id);
  const activity = await createActivity(ana);

  const responses = await Promise.all([
    tom.get(`/threads/${hostel.id}/messages`),
    tom.get(`/activities/${activity.id}`),
    tom.get("/activities", { hostelId: hostel.id }),
    tom.get("/community", { hostelId: hostel.id }),
  ]);
  const events = await listReceivedEvents(server, socket, "message:new");
  const receivedText = JSON.stringify([
    responses.map(({ body }) => body),
    events,
  ]);

  expect(receivedText).toContain("Ana Lopez");
  expect(receivedText).not.toContain(ana.email);
  expect(receivedText).not.toContain("Dorm 4");
  expect(receivedText).not.toContain(ana.stay.id);
});
