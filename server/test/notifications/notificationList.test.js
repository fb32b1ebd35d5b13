import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { notifications } from "../../src/db/schema/notifications.js";
import { memberships } from "../../src/db/schema/team.js";
import { runTransaction } from "../../src/db/transaction.js";
import { eraseUserData } from "../../src/modules/notifications/notifications.erasure.js";
import { markThreadNotificationsRead } from "../../src/modules/notifications/notifications.service.js";
import { createSubmittedCheckIn } from "../factories/checkIns.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { notifyGuest } from "../factories/notifications.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

const listNotifications = async (user) =>
  (await user.get("/notifications")).body.items;

const getUnreadCount = async (user) =>
  (await user.get("/notifications/unread-count")).body.unreadCount;

async function createNotifiedGuest() {
  const guest = await createGuest(await createHostel(server));
  await notifyGuest(server, guest);
  return guest;
}

test("lists notifications newest first", async () => {
  const guest = await createNotifiedGuest();
  await server.advanceTime({ minutes: 1 });

  await notifyGuest(server, guest, { kind: "order" });

  expect(await listNotifications(guest)).toMatchObject([
    { kind: "order" },
    { kind: "stay" },
  ]);
});

test("marking one notification read leaves the other unread", async () => {
  const guest = await createNotifiedGuest();
  await notifyGuest(server, guest);
  const [{ id }] = await listNotifications(guest);

  await guest.post("/notifications/read", { ids: [id] });

  expect(await getUnreadCount(guest)).toBe(1);
});

test("a user cannot mark another user's notification read", async () => {
  const guest = await createNotifiedGuest();
  const otherGuest = await createNotifiedGuest();
  const [{ id }] = await listNotifications(guest);

  await otherGuest.post("/notifications/read", { ids: [id] });

  expect(await getUnreadCount(guest)).toBe(1);
});

test("reading a thread marks only that thread's notifications", async () => {
  const guest = await createNotifiedGuest();
  const threadId = guest.stay.staffThreadId;
  await notifyGuest(server, guest, {
    target: { type: "guestChat", id: guest.stay.id, threadId },
  });

  await runTransaction(server.db, (tx) =>
    markThreadNotificationsRead(server.context, tx, {
      userId: guest.id,
      threadId,
    }),
  );

  const unreadItems = (await listNotifications(guest)).filter(
    ({ readAt }) => !readAt,
  );
  expect(unreadItems).toMatchObject([{ target: { type: "checkIn" } }]);
});

test("former staff no longer see staff notifications", async () => {
  const hostel = await createHostel(server);
  const staff = await createStaff(hostel);
  await createSubmittedCheckIn(await createGuest(hostel));

  await server.db.delete(memberships).where(eq(memberships.userId, staff.id));

  expect(await listNotifications(staff)).toEqual([]);
  expect(await listNotifications(hostel.manager)).toHaveLength(1);
});

test("erasure removes other people's notifications that name the user", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createSubmittedCheckIn(guest);

  await runTransaction(server.db, (tx) =>
    eraseUserData(server.context, tx, { userId: guest.id }),
  );

  expect(await listNotifications(hostel.manager)).toEqual([]);
});

test("deletes notifications after 90 days", async () => {
  const guest = await createNotifiedGuest();
  await server.advanceTime({ days: 91 });
  await notifyGuest(server, guest);

  await server.runCronJobs();

  expect(
    await server.db.$count(notifications, eq(notifications.userId, guest.id)),
  ).toBe(1);
});
