import { eq } from "drizzle-orm";
import { test as baseTest } from "vitest";
import { notifications } from "../../src/db/schema/notifications.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createCommunityGuest } from "../factories/messages.js";
import { listReceivedEvents } from "../support/sockets.js";
import { server } from "../support/testServer.js";

/** Gives each test its own `hostel`, with the guests `ana` and `tom` and the staff member `mia`. */
export const test = baseTest
  .extend("hostel", () => createHostel(server))
  .extend("mia", ({ hostel }) => createStaff(hostel))
  .extend("ana", ({ hostel }) => createCommunityGuest(hostel))
  .extend("tom", ({ hostel }) =>
    createCommunityGuest(hostel, { displayName: "Tom Becker" }),
  );

export async function listReceivedTexts(socket) {
  const messages = await listReceivedEvents(server, socket, "message:new");
  return messages.map(({ text }) => text);
}

export async function listNotificationTitles(user) {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id));
  return rows.map(({ title }) => title);
}
