import { expect, test } from "vitest";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import {
  buildPmsBooking,
  createBooking,
  setBookingStatus,
} from "../factories/stays.js";
import { server } from "../support/testServer.js";

async function createConnectedHostel() {
  const hostel = await createHostel(server);
  return { hostel, pms: await connectFakePms(hostel) };
}

async function listBookings(hostel) {
  const { body } = await hostel.manager.get("/bookings", {
    hostelId: hostel.id,
  });
  return body.items;
}

test("an event with a known pmsBookingId updates that booking", async () => {
  const { hostel, pms } = await createConnectedHostel();
  await pms.sendBookings([
    buildPmsBooking({ pmsBookingId: "P1", room: "Dorm 4" }),
  ]);

  await pms.sendBookings([
    buildPmsBooking({ pmsBookingId: "P1", room: "Room 12" }),
  ]);

  expect(await listBookings(hostel)).toMatchObject([
    { pmsBookingId: "P1", room: "Room 12" },
  ]);
});

test("an older event does not overwrite a newer one", async () => {
  const { hostel, pms } = await createConnectedHostel();
  await pms.sendBookings(
    [buildPmsBooking({ pmsBookingId: "P1", room: "New" })],
    "2030-03-14T12:00:00Z",
  );

  await pms.sendBookings(
    [buildPmsBooking({ pmsBookingId: "P1", room: "Old" })],
    "2030-03-14T11:00:00Z",
  );

  expect(await listBookings(hostel)).toMatchObject([{ room: "New" }]);
});

test("rejects an event with a future timestamp", async () => {
  const { pms } = await createConnectedHostel();

  const request = pms.sendBookings([buildPmsBooking()], "2031-03-14T12:00:00Z");

  await expect(request).rejects.toMatchObject({
    response: { status: 422, data: { code: "TIMESTAMP_IN_FUTURE" } },
  });
});

test("a manual booking and a PMS booking with its reference as channelReference are one booking", async () => {
  const { hostel, pms } = await createConnectedHostel();
  const { id } = await createBooking(hostel, { reference: "571204418" });

  await pms.sendBookings([
    buildPmsBooking({
      pmsBookingId: "P1",
      reference: "HH1",
      channelReference: "571204418",
    }),
  ]);

  expect(await listBookings(hostel)).toMatchObject([
    { id, pmsBookingId: "P1", reference: "HH1" },
  ]);
});

test("two pmsBookingIds with one reference stay two bookings", async () => {
  const { hostel, pms } = await createConnectedHostel();

  await pms.sendBookings([
    buildPmsBooking({ reference: "HH1" }),
    buildPmsBooking({ reference: "HH1" }),
  ]);

  expect(await listBookings(hostel)).toHaveLength(2);
});

test("confirmed does not overwrite in_house", async () => {
  const { hostel, pms } = await createConnectedHostel();
  const { id } = await createBooking(hostel, { reference: "HH1" });
  await setBookingStatus(hostel, id, "in_house");

  await pms.sendBookings([
    buildPmsBooking({ reference: "HH1", status: "confirmed" }),
  ]);

  expect(await listBookings(hostel)).toMatchObject([{ status: "in_house" }]);
});

test("rejects an event signed with another hostel's secret", async () => {
  const { pms } = await createConnectedHostel();
  pms.secret = (await createConnectedHostel()).pms.secret;

  await expect(pms.sendBookings([buildPmsBooking()])).rejects.toMatchObject({
    status: 403,
  });
});

test("names the booking and field that make an event invalid", async () => {
  const { pms } = await createConnectedHostel();

  const error = await pms
    .sendBookings([
      buildPmsBooking(),
      buildPmsBooking({ departure: "2030-03-01" }),
    ])
    .catch((rejection) => rejection);

  expect(error.response.data.fields).toEqual({
    "data.bookings.1.departure": ["DEPARTURE_BEFORE_ARRIVAL"],
  });
});
