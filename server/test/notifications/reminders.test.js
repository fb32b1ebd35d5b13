import { expect, test } from "vitest";
import { createActivity } from "../factories/activities.js";
import { createFeedback } from "../factories/feedback.js";
import { createHostel } from "../factories/hostels.js";
import { createCommunityGuest } from "../factories/messages.js";
import {
  createBooking,
  createGuest,
  setBookingStatus,
} from "../factories/stays.js";
import { server } from "../support/testServer.js";

const FUTURE_BOOKING = { arrival: "2030-03-20", departure: "2030-03-24" };

async function listReminders(guest, targetType) {
  const { items } = (await guest.get("/reminders")).body;
  return items.filter(({ target }) => target.type === targetType);
}

test("reminds at 10:00 hostel time on the day that check-in opens", async () => {
  const guest = await createGuest(await createHostel(server), {
    booking: FUTURE_BOOKING,
  });

  expect(await listReminders(guest, "checkIn")).toMatchObject([
    { title: "Check-in is open", remindAt: "2030-03-17T13:00:00.000Z" },
  ]);
});

test("omits a reminder whose time has passed", async () => {
  const guest = await createGuest(await createHostel(server));

  expect(await listReminders(guest, "checkIn")).toEqual([]);
});

test("lists the mid-stay and check-out prompts", async () => {
  const guest = await createGuest(await createHostel(server));

  expect(await listReminders(guest, "feedback")).toMatchObject([
    { title: "How is your stay so far?", remindAt: "2030-03-15T21:00:00.000Z" },
    { title: "How was your stay?", remindAt: "2030-03-17T12:00:00.000Z" },
  ]);
});

test("a moved booking moves its prompts", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await createBooking(hostel, {
    reference: guest.stay.booking.reference,
    ...FUTURE_BOOKING,
  });

  expect(await listReminders(guest, "feedback")).toMatchObject([
    { remindAt: "2030-03-22T21:00:00.000Z" },
    { remindAt: "2030-03-24T12:00:00.000Z" },
  ]);
});

test("an answered form has no reminder", async () => {
  const guest = await createGuest(await createHostel(server));

  await createFeedback(guest, { trigger: "mid_stay" });

  expect(await listReminders(guest, "feedback")).toMatchObject([
    { target: { trigger: "checkout" } },
  ]);
});

test("a cancelled booking has no reminders", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel, { booking: FUTURE_BOOKING });

  await setBookingStatus(hostel, guest.stay.bookingId, "cancelled");

  expect((await guest.get("/reminders")).body.items).toEqual([]);
});

test("a muted kind has no reminders", async () => {
  const guest = await createGuest(await createHostel(server));

  await guest.put("/notification-preferences/stay", { isEnabled: false });

  expect(await listReminders(guest, "feedback")).toEqual([]);
});

test("reminds an hour before a joined activity", async () => {
  const guest = await createCommunityGuest(await createHostel(server));

  await createActivity(guest, {
    title: "Sunset hike",
    startsAt: "2030-03-14T22:00:00Z",
  });

  expect(await listReminders(guest, "activity")).toMatchObject([
    {
      title: "Sunset hike starts at 19:00",
      remindAt: "2030-03-14T21:00:00.000Z",
    },
  ]);
});

test("a cancelled activity has no reminder", async () => {
  const guest = await createCommunityGuest(await createHostel(server));
  const activity = await createActivity(guest);

  await guest.post(`/activities/${activity.id}/cancel`);

  expect(await listReminders(guest, "activity")).toEqual([]);
});
