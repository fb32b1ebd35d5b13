import { eq } from "drizzle-orm";
import { expect } from "vitest";
import { images } from "../../src/db/schema/images.js";
import { createActivity, joinActivity } from "../factories/activities.js";
import {
  createMessage,
  createMessages,
  getMessagePage,
  listMessageTexts,
} from "../factories/messages.js";
import { createRequest, uploadRequestPhoto } from "../factories/requests.js";
import { getResponseBody } from "../factories/users.js";
import { server } from "../support/testServer.js";
import { listNotificationTitles, test } from "./chatFixtures.js";

const deleteAccount = (user) => getResponseBody(user.delete("/me"));

test("a deleted account's messages arrive as erased changes", async ({
  hostel,
  ana,
  tom,
}) => {
  await createMessages(ana, hostel.id, ["one", "two"]);
  await createMessage(tom, hostel.id);

  await deleteAccount(ana);

  const { items } = await getMessagePage(tom, hostel.id, { afterSequence: 3 });
  expect(items).toMatchObject([
    {
      sequence: 1,
      changeSequence: 4,
      status: "erased",
      text: null,
      authorName: null,
    },
    {
      sequence: 2,
      changeSequence: 5,
      status: "erased",
      text: null,
      authorName: null,
    },
  ]);
});

test("deleting a guest's account erases what staff wrote to them", async ({
  ana,
  mia,
}) => {
  await createMessage(mia, ana.stay.id, "Ana, we found your passport");

  await deleteAccount(ana);

  expect(await listMessageTexts(mia, ana.stay.id)).toEqual([null]);
});

test("deleting an account deletes its requests and their photos", async ({
  ana,
  mia,
}) => {
  const photoId = await uploadRequestPhoto(ana);
  const { id } = await createRequest(ana, { photoId });

  await deleteAccount(ana);

  expect((await mia.get(`/threads/${id}/messages`)).status).toBe(404);
  expect(await server.db.$count(images, eq(images.id, photoId))).toBe(0);
});

test("deleting a staff account releases its claims", async ({ ana, mia }) => {
  const { id } = await createRequest(ana);
  await mia.post(`/requests/${id}/claim`);

  await deleteAccount(mia);

  expect((await ana.get(`/requests/${id}`)).body.status).toBe("open");
});

test("deleting an account deletes its activities and notifies their members", async ({
  ana,
  tom,
}) => {
  const { id } = await joinActivity(tom, await createActivity(ana));

  await deleteAccount(ana);

  expect((await tom.get(`/activities/${id}`)).status).toBe(404);
  expect(await listNotificationTitles(tom)).toEqual(["Activity cancelled"]);
});
