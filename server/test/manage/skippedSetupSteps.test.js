import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { hostels } from "../../src/db/schema/hostels.js";
import { createHostel } from "../factories/hostels.js";
import { createBooking } from "../factories/stays.js";
import { server } from "../support/testServer.js";

const skipBookingsStep = ({ id, manager }) =>
  manager.post(`/hostels/${id}/setup-checklist/bookings/skip`);

async function createHostelWithSkippedBookings() {
  const hostel = await createHostel(server);
  await skipBookingsStep(hostel);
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

test("a step that is skipped twice is stored once", async () => {
  const hostel = await createHostelWithSkippedBookings();

  await skipBookingsStep(hostel);

  const [row] = await server.db
    .select()
    .from(hostels)
    .where(eq(hostels.id, hostel.id));
  expect(row.skippedSetupSteps).toEqual(["bookings"]);
});
