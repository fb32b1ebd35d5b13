import { expect, test } from "vitest";
import { findCaller } from "../../src/modules/access/access.service.js";
import { listStayFeedbackPrompts } from "../../src/modules/feedback/feedbackPrompts.service.js";
import {
  createFeedback,
  getActiveForm,
  postFeedbackForm,
} from "../factories/feedback.js";
import { createHostel } from "../factories/hostels.js";
import {
  createBooking,
  createGuest,
  setBookingStatus,
} from "../factories/stays.js";
import { server } from "../support/testServer.js";

async function listPromptTimes(guest) {
  const { stays } = await findCaller(server.context, guest.token);
  const prompts = await listStayFeedbackPrompts(server.context, stays);
  return prompts.map(({ promptAt }) => promptAt.toISOString());
}

async function listPrompts(guest) {
  return (await guest.get("/feedback-prompts", { stayId: guest.stay.id })).body
    .items;
}

// The hostel's time zone is UTC-3, and the default booking runs from 2030-03-14 to 2030-03-17.
test("a three-night stay is prompted at 18:00 after one night and at 09:00 on departure", async () => {
  const guest = await createGuest(await createHostel(server));

  expect(await listPromptTimes(guest)).toEqual([
    "2030-03-15T21:00:00.000Z",
    "2030-03-17T12:00:00.000Z",
  ]);
});

test("a one-night stay has no mid-stay prompt", async () => {
  const guest = await createGuest(await createHostel(server), {
    booking: { departure: "2030-03-15" },
  });

  expect(await listPromptTimes(guest)).toEqual(["2030-03-15T12:00:00.000Z"]);
});

test("a moved booking moves its prompts", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await createBooking(hostel, {
    reference: guest.stay.booking.reference,
    arrival: "2030-03-20",
    departure: "2030-03-24",
  });

  expect(await listPromptTimes(guest)).toEqual([
    "2030-03-22T21:00:00.000Z",
    "2030-03-24T12:00:00.000Z",
  ]);
});

test("a cancelled booking has no prompts", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await setBookingStatus(hostel, guest.stay.bookingId, "cancelled");

  expect(await listPromptTimes(guest)).toEqual([]);
});

test.each([
  ["2030-03-15T20:59:59Z", false],
  ["2030-03-15T21:00:00Z", true],
])("at %s the mid-stay prompt has isDue=%s", async (time, isDue) => {
  const guest = await createGuest(await createHostel(server));

  await server.setTime(time);

  expect((await listPrompts(guest))[0]).toMatchObject({
    trigger: "mid_stay",
    isDue,
  });
});

test("an early check-out leaves only the check-out prompt, which is due", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await setBookingStatus(hostel, guest.stay.bookingId, "checked_out");

  expect(await listPrompts(guest)).toMatchObject([
    { trigger: "checkout", isDue: true },
  ]);
});

test("a guest has nothing to answer before arrival", async () => {
  const guest = await createGuest(await createHostel(server), {
    booking: { arrival: "2030-03-15" },
  });

  expect(await listPrompts(guest)).toEqual([]);
});

test("a new form does not prompt a guest who answered its trigger", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createFeedback(guest);

  await postFeedbackForm(hostel, { trigger: "mid_stay" });

  expect(await listPrompts(guest)).toMatchObject([{ trigger: "checkout" }]);
});

test("a trigger without an active form has no prompt", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const form = await getActiveForm(guest, {
    hostelId: hostel.id,
    trigger: "checkout",
  });

  await hostel.manager.patch(`/feedback-forms/${form.id}`, { active: false });

  expect(await listPrompts(guest)).toMatchObject([{ trigger: "mid_stay" }]);
});
