import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { runTransaction } from "../../src/db/transaction.js";
import { notifyUsers } from "../../src/modules/notifications/notifications.service.js";
import { deleteUser } from "../../src/modules/users/users.service.js";
import { createGuestWithPushToken } from "../factories/campaigns.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { buildNotification, notifyGuest } from "../factories/notifications.js";
import { createGuest } from "../factories/stays.js";
import { createUser } from "../factories/users.js";
import { sendDuringWrite } from "../support/concurrentWrite.js";
import { connectSocket, listReceivedEvents } from "../support/sockets.js";
import { server } from "../support/testServer.js";

const createRecipient = async (fields) =>
  createGuestWithPushToken(await createHostel(server), fields);

const listPushedTitles = ({ pushToken }) =>
  server.pushMessages
    .filter(({ token }) => token === pushToken)
    .map(({ title }) => title);

const listMissed = async (phone) =>
  (await phone.get("/notifications/missed")).body.items;

async function acknowledgeMissed(phone) {
  const ids = (await listMissed(phone)).map(({ id }) => id);
  await phone.post("/notifications/acknowledge", { ids });
}

test("a push reaches the socket of the session that registered the token", async () => {
  const guest = await createRecipient();
  const socket = await connectSocket(server, guest);

  await notifyGuest(server, guest);

  expect(
    await listReceivedEvents(server, socket, "notification:new"),
  ).toMatchObject([
    { title: "Check-in is open", kind: "stay", target: { type: "checkIn" } },
  ]);
});

test("each recipient is pushed in their own language", async () => {
  const guest = await createRecipient();
  const germanGuest = await createRecipient({ locale: "de" });

  await notifyGuest(server, guest, { userIds: [guest.id, germanGuest.id] });

  expect(listPushedTitles(guest)).toEqual(["Check-in is open"]);
  expect(listPushedTitles(germanGuest)).toEqual(["Der Check-in ist offen"]);
});

test("a rolled-back transaction pushes nothing", async () => {
  const guest = await createRecipient();

  const transaction = runTransaction(server.db, async (tx) => {
    await notifyUsers(server.context, tx, buildNotification(guest));
    tx.rollback();
  });

  await expect(transaction).rejects.toThrow("Rollback");
  expect(listPushedTitles(guest)).toEqual([]);
});

test("a notification skips a recipient whose account is being deleted", async () => {
  const hostel = await createHostel(server);
  const staff = await createStaff(hostel);
  const guest = await createGuest(hostel);

  const response = await sendDuringWrite(server, {
    write: (tx) => deleteUser(tx, staff.id),
    request: guest.post("/requests", {
      stayId: guest.stay.id,
      category: "other",
      text: "A towel, please.",
    }),
  });

  expect(response.status).toBe(201);
});

test("an expired session is not pushed", async () => {
  const guest = await createRecipient();
  await server.advanceTime({ days: 91 });

  await notifyGuest(server, guest);

  expect(listPushedTitles(guest)).toEqual([]);
});

test("a muted kind is listed but not pushed", async () => {
  const guest = await createRecipient();
  await guest.put("/notification-preferences/stay", { isEnabled: false });

  await notifyGuest(server, guest);

  expect(listPushedTitles(guest)).toEqual([]);
  expect((await guest.get("/notifications")).body.items).toHaveLength(1);
});

test("an unmuted kind is pushed again", async () => {
  const guest = await createRecipient();
  await guest.put("/notification-preferences/stay", { isEnabled: false });
  await guest.put("/notification-preferences/stay", { isEnabled: true });

  await notifyGuest(server, guest);

  expect(listPushedTitles(guest)).toEqual(["Check-in is open"]);
});

test("alerts cannot be muted", async () => {
  const { manager } = await createHostel(server);

  const response = await manager.put("/notification-preferences/alert", {
    isEnabled: false,
  });

  expect(response.status).toBe(422);
});

test("a push that the sender rejects is listed as missed", async () => {
  const guest = await createRecipient();
  const pushSender = {
    send: () => Promise.reject(new Error("Sender is down")),
  };

  await notifyGuest(
    { ...server, context: { ...server.context, pushSender } },
    guest,
  );

  expect(await listMissed(guest)).toMatchObject([
    { title: "Check-in is open" },
  ]);
});

test("an acknowledged push is no longer missed", async () => {
  const guest = await createRecipient();
  await notifyGuest(server, guest);

  await acknowledgeMissed(guest);

  expect(await listMissed(guest)).toEqual([]);
});

test("one phone's acknowledgement leaves the push missed on the other", async () => {
  const guest = await createRecipient();
  const secondPhone = await createUser(server, {
    email: guest.email,
    pushToken: randomUUID(),
  });
  await notifyGuest(server, guest);

  await acknowledgeMissed(guest);

  expect(await listMissed(secondPhone)).toHaveLength(1);
});

test("a read notification is not missed", async () => {
  const guest = await createRecipient();
  await notifyGuest(server, guest);

  await guest.post("/notifications/read", {});

  expect(await listMissed(guest)).toEqual([]);
});

test("a push older than a day is not missed", async () => {
  const guest = await createRecipient();
  await notifyGuest(server, guest);

  await server.advanceTime({ hours: 25 });

  expect(await listMissed(guest)).toEqual([]);
});
