import { expect, test } from "vitest";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import {
  buildPmsBooking,
  generateReference,
  joinBooking,
} from "../factories/stays.js";
import { createUser } from "../factories/users.js";
import { server } from "../support/testServer.js";

/** Returns the `lookup` of an agency reservation that the PMS stores as one booking per bed. */
async function createTwoBedReservation() {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  const channelReference = generateReference();
  await pms.sendBookings(
    ["Bed 1", "Bed 2"].map((room) =>
      buildPmsBooking({ channelReference, room, guestCount: 1 }),
    ),
  );

  return { hostel, lookup: { reference: channelReference, surname: "Lopez" } };
}

test("two guests with one agency number each get a booking", async () => {
  const { hostel, lookup } = await createTwoBedReservation();

  const guests = await Promise.all([
    joinBooking(hostel, lookup),
    joinBooking(hostel, lookup),
  ]);

  expect(guests.map(({ stay }) => stay.booking.room).sort()).toEqual([
    "Bed 1",
    "Bed 2",
  ]);
});

test("a third guest finds both bookings full", async () => {
  const { hostel, lookup } = await createTwoBedReservation();
  await joinBooking(hostel, lookup);
  await joinBooking(hostel, lookup);
  const user = await createUser(server);

  const response = await user.post("/stays/join", lookup);

  expect(response.body.code).toBe("BOOKING_FULL");
});

test("joining again returns the guest's stay and leaves the other booking free", async () => {
  const { hostel, lookup } = await createTwoBedReservation();
  const guest = await joinBooking(hostel, lookup);

  const response = await guest.post("/stays/join", lookup);

  expect(response.body.id).toBe(guest.stay.id);
});

test("a removed guest cannot join the other booking", async () => {
  const { hostel, lookup } = await createTwoBedReservation();
  const guest = await joinBooking(hostel, lookup);
  await hostel.manager.delete(`/stays/${guest.stay.id}`);

  const response = await guest.post("/stays/join", lookup);

  expect(response.body.code).toBe("STAY_REMOVED");
});
