import { eq } from "drizzle-orm";
import { expect } from "vitest";
import { requests } from "../../src/db/schema/requests.js";
import { createMessage } from "../factories/messages.js";
import {
  createRequest,
  postRequest,
  uploadRequestPhoto,
} from "../factories/requests.js";
import { getResponseBody } from "../factories/users.js";
import { server } from "../support/testServer.js";
import { listNotificationTitles, test } from "./chatFixtures.js";

const getRequest = (user, { id }) =>
  getResponseBody(user.get(`/requests/${id}`));

test("a new request is listed as open", async ({ ana }) => {
  await createRequest(ana);

  const response = await ana.get("/requests", { stayId: ana.stay.id });

  expect(response.body.items).toMatchObject([
    { text: "Reading light is broken", status: "open" },
  ]);
});

test("refuses an id that belongs to another thread", async ({
  hostel,
  ana,
}) => {
  const response = await postRequest(ana, { id: hostel.id });

  expect(response.body.code).toBe("ID_CONFLICT");
});

test("only the guest and staff can open a request's photo", async ({
  ana,
  tom,
  mia,
}) => {
  const photoId = await uploadRequestPhoto(ana);
  const { photoUrl } = await createRequest(ana, { photoId });

  expect((await ana.get(photoUrl)).type).toBe("image/jpeg");
  expect((await mia.get(photoUrl)).type).toBe("image/jpeg");
  expect((await tom.get(photoUrl)).status).toBe(404);
  expect((await tom.get(`/images/${photoId}`)).status).toBe(404);
});

test("refuses another guest's photo", async ({ ana, tom }) => {
  const response = await postRequest(tom, {
    photoId: await uploadRequestPhoto(ana),
  });

  expect(response.body.fields).toEqual({ photoId: ["IMAGE_NOT_FOUND"] });
});

test.for(["claim", "release", "resolve"])(
  "a guest cannot %s their request",
  async (action, { ana }) => {
    const { id } = await createRequest(ana);

    const response = await ana.post(`/requests/${id}/${action}`);

    expect(response.status).toBe(403);
  },
);

test("a released request is open again", async ({ ana, mia }) => {
  const { id } = await createRequest(ana);
  await mia.post(`/requests/${id}/claim`);

  const response = await mia.post(`/requests/${id}/release`);

  expect(response.body).toMatchObject({ status: "open", claimedBy: null });
});

test("a release does not reopen a resolved request", async ({ ana, mia }) => {
  const { id } = await createRequest(ana);
  await mia.post(`/requests/${id}/resolve`);

  const response = await mia.post(`/requests/${id}/release`);

  expect(response.body.status).toBe("resolved");
});

test("a resolved request cannot be claimed", async ({ ana, mia }) => {
  const { id } = await createRequest(ana);
  await mia.post(`/requests/${id}/resolve`);

  const response = await mia.post(`/requests/${id}/claim`);

  expect(response.body.code).toBe("REQUEST_ALREADY_RESOLVED");
});

test.for([
  ["claim", "Mia Torres is on it"],
  ["resolve", "Your request is done"],
])(
  "a repeated %s notifies the guest once",
  async ([action, expectedTitle], { ana, mia }) => {
    const { id } = await createRequest(ana);

    await mia.post(`/requests/${id}/${action}`);
    await mia.post(`/requests/${id}/${action}`);

    expect(await listNotificationTitles(ana)).toEqual([expectedTitle]);
  },
);

test("a staff reply claims an open request", async ({ ana, mia }) => {
  const request = await createRequest(ana);

  await createMessage(mia, request.id);

  expect(await getRequest(ana, request)).toMatchObject({
    status: "claimed",
    claimedByName: "Mia Torres",
    unreadCount: 1,
  });
});

test("firstReplyAt keeps the time of the first staff reply", async ({
  ana,
  mia,
}) => {
  const { id } = await createRequest(ana);
  await server.advanceTime({ minutes: 4 });
  await createMessage(mia, id);
  await server.advanceTime({ minutes: 4 });
  await createMessage(mia, id);

  const [row] = await server.db
    .select()
    .from(requests)
    .where(eq(requests.id, id));

  expect(row.firstReplyAt).toEqual(new Date("2030-03-14T15:04:00Z"));
});

test("a guest's reply reopens a resolved request", async ({ ana, mia }) => {
  const request = await createRequest(ana);
  await mia.post(`/requests/${request.id}/resolve`);
  await server.advanceTime({ hours: 1 });

  await createMessage(ana, request.id);

  expect(await getRequest(mia, request)).toMatchObject({
    status: "open",
    openedAt: "2030-03-14T16:00:00.000Z",
  });
});

test("staff reopen a resolved request as its owner", async ({
  hostel,
  ana,
  mia,
}) => {
  const { id } = await createRequest(ana);
  await hostel.manager.post(`/requests/${id}/resolve`);

  const response = await mia.post(`/requests/${id}/reopen`);

  expect(response.body).toMatchObject({
    status: "claimed",
    claimedByName: "Mia Torres",
    resolvedAt: null,
  });
});

test("a second reopen does not take the request from its owner", async ({
  hostel,
  ana,
  mia,
}) => {
  const { id } = await createRequest(ana);
  await mia.post(`/requests/${id}/resolve`);
  await mia.post(`/requests/${id}/reopen`);

  const response = await hostel.manager.post(`/requests/${id}/reopen`);

  expect(response.body.claimedByName).toBe("Mia Torres");
});

test("a guest's reply to a claimed request notifies only its owner", async ({
  hostel,
  ana,
  mia,
}) => {
  const { id } = await createRequest(ana);
  await mia.post(`/requests/${id}/claim`);

  await createMessage(ana, id);

  expect(await listNotificationTitles(mia)).toContain("Message from Ana Lopez");
  expect(await listNotificationTitles(hostel.manager)).not.toContain(
    "Message from Ana Lopez",
  );
});

async function createRequestInEachStatus({ hostel, ana, mia }) {
  const mine = await createRequest(ana, { text: "mine" });
  await mia.post(`/requests/${mine.id}/claim`);
  await server.advanceTime({ minutes: 1 });
  const theirs = await createRequest(ana, { text: "theirs" });
  await hostel.manager.post(`/requests/${theirs.id}/claim`);
  const resolved = await createRequest(ana, { text: "resolved" });
  await mia.post(`/requests/${resolved.id}/resolve`);
  await createRequest(ana, { text: "open" });
}

test.for([
  ["active", ["open", "mine", "theirs"]],
  ["unclaimed", ["open"]],
  ["mine", ["mine"]],
  ["resolved", ["resolved"]],
])(
  "the %s filter lists %j",
  async ([filter, expectedTexts], { hostel, ana, mia }) => {
    await createRequestInEachStatus({ hostel, ana, mia });

    const response = await mia.get("/staff-inbox/requests", {
      hostelId: hostel.id,
      filter,
    });

    expect(response.body.items.map(({ text }) => text)).toEqual(expectedTexts);
  },
);

test("counts the requests of each filter", async ({ hostel, ana, mia }) => {
  await createRequestInEachStatus({ hostel, ana, mia });

  const response = await mia.get("/staff-inbox/counts", {
    hostelId: hostel.id,
  });

  expect(response.body.requestCounts).toEqual({
    active: 3,
    unclaimed: 1,
    mine: 1,
  });
});

test("the dashboard counts unresolved requests", async ({
  hostel,
  ana,
  mia,
}) => {
  await createRequestInEachStatus({ hostel, ana, mia });

  const response = await mia.get("/dashboard", { hostelId: hostel.id });

  expect(response.body.openRequestCount).toBe(3);
});
