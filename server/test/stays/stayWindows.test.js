import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import {
  createBooking,
  createGuest,
  setBookingStatus,
} from "../factories/stays.js";
import { server } from "../support/testServer.js";

test("a Madrid stay across the end of daylight saving time is one night", async () => {
  await server.setTime("2027-10-30T12:00:00Z");
  const hostel = await createHostel(server, { timezone: "Europe/Madrid" });

  const guest = await createGuest(hostel, {
    booking: { arrival: "2027-10-31", departure: "2027-11-01" },
  });

  expect(guest.stay.booking.nightCount).toBe(1);
});

test.each([
  ["Pacific/Honolulu", "2030-03-17T09:59:59Z", false],
  ["Pacific/Honolulu", "2030-03-17T10:00:00Z", true],
  ["Pacific/Auckland", "2030-03-16T10:59:59Z", false],
  ["Pacific/Auckland", "2030-03-16T11:00:00Z", true],
])(
  "for an arrival on 20 March in %s, isCheckInOpen at %s is %s",
  async (timezone, time, expected) => {
    const hostel = await createHostel(server, { timezone });
    const guest = await createGuest(hostel, {
      booking: { arrival: "2030-03-20", departure: "2030-03-22" },
    });

    await server.setTime(time);

    expect(
      (await guest.get(`/stays/${guest.stay.id}`)).body.isCheckInOpen,
    ).toBe(expected);
  },
);

test.each([
  ["Pacific/Honolulu", "2030-03-19T09:59:59Z", 200],
  ["Pacific/Honolulu", "2030-03-19T10:00:00Z", 403],
  ["Pacific/Auckland", "2030-03-18T10:59:59Z", 200],
  ["Pacific/Auckland", "2030-03-18T11:00:00Z", 403],
])(
  "for a departure on 17 March in %s, hostel content at %s answers %i",
  async (timezone, time, expectedStatus) => {
    const hostel = await createHostel(server, { timezone });
    const guest = await createGuest(hostel, {
      booking: { departure: "2030-03-17" },
    });

    await server.setTime(time);

    expect((await guest.get(`/hostels/${hostel.id}`)).status).toBe(
      expectedStatus,
    );
  },
);

test("cancelling a booking ends access to hostel content", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);

  await setBookingStatus(hostel, guest.stay.bookingId, "cancelled");

  expect((await guest.get(`/hostels/${hostel.id}`)).status).toBe(403);
});

test("extending a booking extends access", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createBooking(hostel, {
    reference: guest.stay.booking.reference,
    departure: "2030-03-25",
  });

  await server.setTime("2030-03-24T12:00:00Z");

  expect((await guest.get(`/hostels/${hostel.id}`)).status).toBe(200);
});
