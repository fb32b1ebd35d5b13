import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { createBooking } from "../factories/stays.js";
import { server } from "../support/testServer.js";

async function createHostelWithSkippedBookings() {
  const hostel = await createHostel(server);
  await hostel.manager.post(
    `/hostels/${hostel.id}/setup-checklist/bookings/skip`,
  );
  return hostel;
}

async function getBookingsStep({ id, manager }) {
  const { body } = await manager.get(`/hostels/${id}/setup-checklist`);
  return body.steps.find(({ name }) => name === "bookings");
}

test("a skipped step is not completed", async () => {
  const hostel = await createHostelWithSkippedBookings();

  expect(await getBookingsStep(hostel)).toMatchObject({
    isCompleted: false,
    isSkipped: true,
  });
});

test("a skipped step is completed once its data exists", async () => {
  const hostel = await createHostelWithSkippedBookings();

  await createBooking(hostel);

  expect(await getBookingsStep(hostel)).toMatchObject({
    isCompleted: true,
    isSkipped: false,
  });
});
