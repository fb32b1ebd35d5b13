import { expect } from "vitest";
import { createActivity } from "../factories/activities.js";
import {
  createMessage,
  createMessages,
  getMessagePage,
  hideMessage,
  markRead,
} from "../factories/messages.js";
import { createRequest } from "../factories/requests.js";
import { getResponseBody } from "../factories/users.js";
import { server } from "../support/testServer.js";
import { test } from "./chatFixtures.js";

async function getUnreadCountsByKind({ get, stay }) {
  const { threads } = await getResponseBody(
    get("/unread-counts", { hostelId: stay.hostelId, stayId: stay.id }),
  );
  return Object.fromEntries(
    threads.map(({ kind, unreadCount }) => [kind, unreadCount]),
  );
}

test("counts other people's messages in each thread as unread", async ({
  hostel,
  ana,
  mia,
}) => {
  const request = await createRequest(ana);
  const activity = await createActivity(ana);
  await createMessage(ana, ana.stay.id);
  await createMessages(mia, hostel.id, ["one", "two"]);
  await createMessage(mia, request.id);
  await createMessage(mia, activity.id);

  expect(await getUnreadCountsByKind(ana)).toEqual({
    hostel: 2,
    staff: 0,
    request: 1,
    activity: 1,
  });
});

test("a hidden message is not unread", async ({ hostel, ana, mia }) => {
  await hideMessage(mia, await createMessage(mia, hostel.id));

  expect(await getUnreadCountsByKind(ana)).toMatchObject({ hostel: 0 });
});

test("a read receipt never moves backwards", async ({ hostel, ana, mia }) => {
  const [first, second] = await createMessages(mia, hostel.id, [
    "one",
    "two",
    "three",
  ]);

  await markRead(ana, second);
  await markRead(ana, first);

  expect(await getUnreadCountsByKind(ana)).toMatchObject({ hostel: 1 });
});

test("a read receipt does not cover messages that do not exist yet", async ({
  hostel,
  ana,
  mia,
}) => {
  await markRead(ana, { threadId: hostel.id, sequence: 1000 });

  await createMessage(mia, hostel.id);

  expect(await getUnreadCountsByKind(ana)).toMatchObject({ hostel: 1 });
});

test("a page holds the caller's own lastReadSequence", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const [first, second] = await createMessages(mia, hostel.id, ["one", "two"]);
  await markRead(ana, first);
  await markRead(tom, second);

  expect((await getMessagePage(ana, hostel.id)).lastReadSequence).toBe(1);
});

test("staff share the lastReadSequence of a private thread", async ({
  hostel,
  ana,
  mia,
}) => {
  await markRead(mia, await createMessage(ana, ana.stay.id));

  const page = await getMessagePage(hostel.manager, ana.stay.id);

  expect(page.lastReadSequence).toBe(1);
});

test("the staff's receipt is not the guest's lastReadSequence", async ({
  ana,
  mia,
}) => {
  await markRead(mia, await createMessage(mia, ana.stay.id));

  expect((await getMessagePage(ana, ana.stay.id)).lastReadSequence).toBe(0);
});

test("the guest sees when staff read their message", async ({ ana, mia }) => {
  await markRead(mia, await createMessage(ana, ana.stay.id));

  const { recipientReceipt } = await getMessagePage(ana, ana.stay.id);

  expect(recipientReceipt).toEqual({
    lastReadSequence: 1,
    readAt: "2030-03-14T15:00:00.000Z",
  });
});

test("a chat that one staff member has read is read for the team", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  await createMessage(tom, tom.stay.id);
  await markRead(mia, await createMessage(ana, ana.stay.id));

  const response = await hostel.manager.get("/staff-inbox/counts", {
    hostelId: hostel.id,
  });

  expect(response.body.unreadChatCount).toBe(1);
});

test("staff see chats by latest message", async ({ hostel, ana, tom, mia }) => {
  await createMessage(ana, ana.stay.id, "Is breakfast included?");
  await server.advanceTime({ minutes: 1 });
  await createMessage(mia, tom.stay.id, "Your parcel is here");

  const response = await mia.get("/staff-inbox/chats", { hostelId: hostel.id });

  expect(response.body.items).toMatchObject([
    {
      guestName: "Tom Becker",
      unreadCount: 0,
      lastMessage: { text: "Your parcel is here", authorName: "Mia Torres" },
    },
    {
      guestName: "Ana Lopez",
      unreadCount: 1,
      lastMessage: { text: "Is breakfast included?" },
    },
  ]);
});

test("staff find a chat recipient by name", async ({
  hostel,
  ana,
  tom,
  mia,
}) => {
  const response = await mia.get("/staff-inbox/recipients", {
    hostelId: hostel.id,
    search: "beck",
  });

  const stayIds = response.body.items.map(({ id }) => id);
  expect(stayIds).toContain(tom.stay.id);
  expect(stayIds).not.toContain(ana.stay.id);
});

test.for(["counts", "chats", "recipients", "requests"])(
  "a guest cannot read the staff inbox's %s",
  async (path, { hostel, ana }) => {
    const response = await ana.get(`/staff-inbox/${path}`, {
      hostelId: hostel.id,
    });

    expect(response.status).toBe(403);
  },
);
