import { expect, test } from "vitest";
import { bookings } from "../../src/db/schema/bookings.js";
import { dealGrants } from "../../src/db/schema/deals.js";
import { listAllBookings } from "../factories/bookingImports.js";
import { createDeal } from "../factories/extras.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import {
  buildBookingFields,
  buildPmsBooking,
  createGuest,
} from "../factories/stays.js";
import { postPmsBookings } from "../factories/webhooks.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

test("one event delivered twice at once creates one booking", async () => {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  const booking = buildPmsBooking();

  const responses = await sendConcurrently(server, {
    tables: [bookings],
    requests: [
      postPmsBookings(hostel, pms, [booking]),
      postPmsBookings(hostel, pms, [booking]),
    ],
  });

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  expect(await listAllBookings(hostel)).toHaveLength(1);
});

test("a manual booking does not overwrite a concurrent one with another surname", async () => {
  const hostel = await createHostel(server);
  const postBooking = (surname) =>
    hostel.manager.post(
      "/bookings",
      buildBookingFields({ hostelId: hostel.id, reference: "HH1", surname }),
    );

  await sendConcurrently(server, {
    tables: [bookings],
    requests: [postBooking("Lopez"), postBooking("Nair")],
  });

  expect(await listAllBookings(hostel)).toMatchObject([{ surname: "Lopez" }]);
});

test("an event does not undo a concurrent check-out", async () => {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  const { id, reference } = (await createGuest(hostel)).stay.booking;
  // Granting this deal blocks the check-out after it has updated the booking.
  await createDeal(hostel, { trigger: "on_checkout" });

  await sendConcurrently(server, {
    tables: [dealGrants],
    requests: [
      hostel.manager.put(`/bookings/${id}/status`, { status: "checked_out" }),
      postPmsBookings(hostel, pms, [buildPmsBooking({ reference })]),
    ],
  });

  expect(await listAllBookings(hostel)).toMatchObject([
    { status: "checked_out" },
  ]);
});
