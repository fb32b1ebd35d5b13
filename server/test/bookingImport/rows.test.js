import { eq } from "drizzle-orm";
import times from "lodash-es/times.js";
import { beforeEach, expect, test } from "vitest";
import { bookings } from "../../src/db/schema/bookings.js";
import {
  importBookings,
  listAllBookings,
  postBookingImport,
} from "../factories/bookingImports.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import {
  buildPmsBooking,
  createBooking,
  setBookingStatus,
} from "../factories/stays.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

const HEADER =
  "Reference,Surname,Arrival,Departure,Status,Room,Guests,Agency number";
const LOPEZ_ROW = "R1,Lopez,2030-03-14,2030-03-17,Confirmed,D1,1,571";

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
});

const importRows = (rows, fields) =>
  importBookings(hostel, [HEADER, ...rows].join("\n"), fields);

test("a dry run counts the changes and writes nothing", async () => {
  const result = await importRows([LOPEZ_ROW], { dryRun: true });

  expect(result.createdCount).toBe(1);
  expect(await listAllBookings(hostel)).toEqual([]);
});

test("a second import of one file changes nothing", async () => {
  await importRows([LOPEZ_ROW]);

  expect(await importRows([LOPEZ_ROW])).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

test("a changed row updates its booking", async () => {
  await importRows([LOPEZ_ROW]);

  const result = await importRows(["R1,Lopez,2030-03-14,2030-03-20"]);

  expect(result.updatedCount).toBe(1);
  expect(await listAllBookings(hostel)).toMatchObject([
    { departure: "2030-03-20" },
  ]);
});

test("an empty cell keeps the stored value", async () => {
  await createBooking(hostel, { reference: "R1", room: "Dorm 4" });

  await importRows(["R1,Lopez,2030-03-14,2030-03-17,,,,"]);

  expect(await listAllBookings(hostel)).toMatchObject([{ room: "Dorm 4" }]);
});

test.each([
  ["Confirmed", "in_house"],
  ["In-house", "checked_out"],
])(
  "a row that says %s does not undo the status %s",
  async (statusWord, status) => {
    const booking = await createBooking(hostel, { reference: "R1" });
    await setBookingStatus(hostel, booking.id, status);

    await importRows([`R1,Lopez,2030-03-14,2030-03-17,${statusWord}`]);

    expect(await listAllBookings(hostel)).toMatchObject([{ status }]);
  },
);

test("a booking that is absent from the file is not cancelled", async () => {
  await createBooking(hostel, { reference: "A1" });

  await importRows([LOPEZ_ROW]);

  expect((await listAllBookings(hostel))[0]).toMatchObject({
    reference: "A1",
    status: "confirmed",
  });
});

test("concurrent imports create a shared reference once", async () => {
  // Files with one header would wait for each other's saved format, and never reach the bookings lock.
  const otherHeader = HEADER.toUpperCase();

  await sendConcurrently(server, {
    tables: [bookings],
    requests: [
      postBookingImport(hostel, `${HEADER}\n${LOPEZ_ROW}`),
      postBookingImport(hostel, `${otherHeader}\n${LOPEZ_ROW}`),
    ],
  });

  expect(await listAllBookings(hostel)).toHaveLength(1);
});

test("every row is stored when the file needs several insert statements", async () => {
  await importRows(
    times(2001, (index) => `R${index},Lopez,2030-03-14,2030-03-17`),
  );

  expect(
    await server.db.$count(bookings, eq(bookings.hostelId, hostel.id)),
  ).toBe(2001);
});

test("rows with one reference are one booking, without its cancelled beds", async () => {
  await importRows([
    "R1,Lopez,2030-03-10,2030-03-17,Cancelled,D1-C,1",
    "R1,Lopez,2030-03-14,2030-03-17,Confirmed,D1-A,1",
    "R1,Lopez,2030-03-15,2030-03-18,Confirmed,D1-B,1",
  ]);

  expect(await listAllBookings(hostel)).toMatchObject([
    {
      arrival: "2030-03-14",
      departure: "2030-03-18",
      room: "D1-A, D1-B",
      guestCount: 2,
      status: "confirmed",
    },
  ]);
});

test("two references with one agency number stay two bookings", async () => {
  await importRows([LOPEZ_ROW]);

  await importRows([
    "R2,Lopez,2030-03-14,2030-03-17,Confirmed,D2,1,571",
    LOPEZ_ROW,
  ]);

  expect(await listAllBookings(hostel)).toMatchObject([
    { reference: "R1", room: "D1" },
    { reference: "R2", room: "D2" },
  ]);
});

test("N/A is no agency number", async () => {
  await importRows(["R1,Lopez,2030-03-14,2030-03-17,,,,N/A"]);

  expect(await listAllBookings(hostel)).toMatchObject([
    { channelReference: null },
  ]);
});

test.each([
  [{ reference: "R1" }],
  [{ reference: "P9", channelReference: "R1" }],
  [{ reference: "P9", channelReference: "571" }],
])(
  "a booking first imported and later sent by the PMS as %j is one booking",
  async (references) => {
    await importRows([LOPEZ_ROW]);
    const pms = await connectFakePms(hostel);

    await pms.sendBookings([
      buildPmsBooking({ pmsBookingId: "pms-1", ...references }),
    ]);

    expect(await listAllBookings(hostel)).toMatchObject([
      { pmsBookingId: "pms-1", ...references },
    ]);
  },
);

test.each([
  [",Nair,2030-03-14,2030-03-17", { code: "CELL_EMPTY", field: "reference" }],
  ["R2,,2030-03-14,2030-03-17", { code: "CELL_EMPTY", field: "surname" }],
  ["R2,Nair,2030-03-14", { code: "CELL_EMPTY", field: "departure" }],
  ["R2,Nair,soon,2030-03-17", { code: "DATE_INVALID", value: "soon" }],
  ["4.41093E+09,Nair,2030-03-14,2030-03-17", { code: "REFERENCE_ROUNDED" }],
  ["R2,Nair,2030-03-14,2030-03-17,Waitlist", { code: "STATUS_UNKNOWN" }],
  [
    "R2,Nair,2030-03-14,2030-03-17,,,two",
    { code: "CELL_INVALID", field: "guestCount" },
  ],
  ["R2,Nair,2030-03-14,2030-03-17,ok,D1,2,1,572", { code: "EXTRA_CELLS" }],
])("the row %s is skipped with %j", async (row, expectedError) => {
  const result = await importRows([LOPEZ_ROW, row]);

  expect(result).toMatchObject({
    createdCount: 1,
    rowErrors: [{ rowNumber: 3, ...expectedError }],
  });
});

test("every row error is counted and the first 100 are listed", async () => {
  const result = await importRows(Array(150).fill("R1,Lopez,soon,later"));

  expect(result.rowErrorCount).toBe(150);
  expect(result.rowErrors).toHaveLength(100);
});
