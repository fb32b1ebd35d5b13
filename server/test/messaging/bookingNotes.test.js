import { expect } from "vitest";
import { connectFakePms } from "../factories/hostels.js";
import { createBookingNote } from "../factories/requests.js";
import { joinBooking } from "../factories/stays.js";
import { server } from "../support/testServer.js";
import { test } from "./chatFixtures.js";

const getNotesPath = (guest) => `/bookings/${guest.stay.bookingId}/notes`;

test("a note reaches the PMS and shows as synced", async ({
  hostel,
  ana,
  mia,
}) => {
  const pms = await connectFakePms(hostel);
  await createBookingNote(mia, ana.stay.bookingId, "Bottom bunk");

  await server.runJobs();

  expect(pms.events).toMatchObject([
    { type: "note.created", data: { text: "Bottom bunk" } },
  ]);
  expect((await mia.get(getNotesPath(ana))).body.items).toMatchObject([
    { pmsSync: "synced" },
  ]);
});

test("every guest on the booking reads its notes", async ({
  hostel,
  ana,
  mia,
}) => {
  const companion = await joinBooking(hostel, ana.stay.booking);
  await createBookingNote(mia, ana.stay.bookingId, "Bottom bunk");

  const response = await companion.get(getNotesPath(ana));

  expect(response.body.items).toMatchObject([
    { text: "Bottom bunk", authorName: "Mia Torres" },
  ]);
});

test("a guest on another booking cannot read the notes", async ({
  ana,
  tom,
}) => {
  const response = await tom.get(getNotesPath(ana));

  expect(response.status).toBe(403);
});

test("a guest cannot add a note", async ({ ana }) => {
  const response = await ana.post(getNotesPath(ana), { text: "Free upgrade" });

  expect(response.status).toBe(403);
});
