import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import {
  buildBookingFields,
  createBooking,
  createGuest,
} from "../factories/stays.js";
import { server } from "../support/testServer.js";

async function listReferences(hostel, query) {
  const { body } = await hostel.manager.get("/bookings", {
    hostelId: hostel.id,
    ...query,
  });
  return body.items.map((booking) => booking.reference);
}

async function createHostelWithBookings() {
  const hostel = await createHostel(server);
  await createBooking(hostel, {
    reference: "PAST",
    surname: "Møller",
    arrival: "2030-03-10",
    departure: "2030-03-14",
  });
  await createBooking(hostel, {
    reference: "TODAY",
    surname: "Díaz",
    arrival: "2030-03-14",
    departure: "2030-03-15",
  });
  await createBooking(hostel, {
    reference: "FUTURE",
    surname: "Nair",
    arrival: "2030-03-20",
    departure: "2030-03-22",
  });
  return hostel;
}

test.each([
  ["arriving_today", ["TODAY"]],
  ["in_house", ["PAST"]],
  ["departing_today", ["PAST"]],
  ["upcoming", ["FUTURE"]],
  ["all", ["FUTURE", "TODAY", "PAST"]],
])("filter=%s lists %j", async (filter, expected) => {
  expect(
    await listReferences(await createHostelWithBookings(), { filter }),
  ).toEqual(expected);
});

test.each([
  ["moller", ["PAST"]],
  ["futu", ["FUTURE"]],
  ["%", []],
])("search=%s lists %j", async (search, expected) => {
  expect(
    await listReferences(await createHostelWithBookings(), { search }),
  ).toEqual(expected);
});

test("nextCursor continues the list", async () => {
  const hostel = await createHostelWithBookings();
  const { body: firstPage } = await hostel.manager.get("/bookings", {
    hostelId: hostel.id,
    limit: 2,
  });

  expect(
    await listReferences(hostel, { limit: 2, cursor: firstPage.nextCursor }),
  ).toEqual(["PAST"]);
});

test("a manual booking cannot take another guest's reference", async () => {
  const hostel = await createHostel(server);
  await createBooking(hostel, { reference: "HH1", surname: "Lopez" });

  const response = await hostel.manager.post(
    "/bookings",
    buildBookingFields({
      hostelId: hostel.id,
      reference: "HH1",
      surname: "Nair",
    }),
  );

  expect(response.body.fields).toEqual({ reference: ["REFERENCE_IN_USE"] });
});

test("a booking lists its guests", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel, { displayName: "Ana" });

  const response = await hostel.manager.get(
    `/bookings/${guest.stay.bookingId}`,
  );

  expect(response.body.guests).toMatchObject([
    { stayId: guest.stay.id, displayName: "Ana", checkInStatus: null },
  ]);
});
