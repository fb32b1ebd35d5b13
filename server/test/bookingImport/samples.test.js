import { beforeEach, expect, test } from "vitest";
import {
  importBookings,
  listAllBookings,
  postBookingImport,
  readImportFixture,
} from "../factories/bookingImports.js";
import { createHostel } from "../factories/hostels.js";
import { createUser } from "../factories/users.js";
import { server } from "../support/testServer.js";

const CLOUDBEDS_BOOKINGS = [
  {
    reference: "0048213377",
    channelReference: "571204418",
    arrival: "2030-03-14",
    departure: "2030-03-17",
    status: "confirmed",
  },
  {
    reference: "0048213391",
    surname: "Møller",
    arrival: "2030-04-03",
    room: "D2-A, D2-B",
    guestCount: 2,
    status: "in_house",
  },
  { reference: "0048213402", surname: "O’Brien", status: "cancelled" },
];

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
});

const importFixture = (fileName, fields) =>
  importBookings(hostel, readImportFixture(fileName), fields);

test.each([
  "cloudbeds-style.csv",
  "variants/semicolons.csv",
  "variants/title-rows.csv",
  "variants/thousands-commas.csv",
  "variants/whole-numbers-with-point.csv",
])("%s gives the three Cloudbeds bookings", async (fileName) => {
  await importFixture(fileName);

  expect(await listAllBookings(hostel)).toMatchObject(CLOUDBEDS_BOOKINGS);
});

test("a Windows-1252 file with semicolons, a title and empty rows gives its bookings", async () => {
  await importFixture("agency-style.csv");

  expect(await listAllBookings(hostel)).toMatchObject([
    {
      surname: "Díaz",
      firstName: "Inés",
      arrival: "2030-03-14",
      status: "confirmed",
    },
    { surname: "Groß", status: "cancelled" },
  ]);
});

test("a row error has the file's own row number", async () => {
  const { rowErrors } = await importFixture("agency-style.csv");

  expect(rowErrors).toMatchObject([
    { rowNumber: 7, code: "DEPARTURE_BEFORE_ARRIVAL" },
  ]);
});

test("a workbook gives the bookings on its second sheet", async () => {
  await importFixture("mews-style.xlsx");

  expect(await listAllBookings(hostel)).toMatchObject([
    { reference: "7001", arrival: "2030-03-14", status: "confirmed" },
    {
      reference: "7002",
      arrival: "2030-03-12",
      room: "12",
      status: "in_house",
    },
  ]);
});

test.each([
  ["cloudbeds-style.csv", "571204418", "de la cruz"],
  ["agency-style.csv", "4410930001", "diaz"],
  ["mews-style.xlsx", "7001", "nguyen"],
  ["mews-style.xlsx", "7002", "walesa"],
])(
  "after %s, a guest joins with %s and %s",
  async (fileName, reference, surname) => {
    await importFixture(fileName);
    const user = await createUser(server);

    const response = await user.post("/stays/join", {
      hostelId: hostel.id,
      reference,
      surname,
    });

    expect(response.status).toBe(201);
  },
);

test("ambiguous dates are refused with both readings", async () => {
  const response = await postBookingImport(
    hostel,
    readImportFixture("ambiguous-dates.csv"),
  );

  expect(response.status).toBe(422);
  expect(response.body).toMatchObject({
    code: "AMBIGUOUS_DATE_ORDER",
    details: {
      rowNumber: 2,
      value: "03/04/2030",
      datesByOrder: { dmy: "2030-04-03", mdy: "2030-03-04" },
    },
  });
  expect(await listAllBookings(hostel)).toEqual([]);
});

test.each([
  ["dmy", "2030-04-03"],
  ["mdy", "2030-03-04"],
])("dateOrder=%s reads 03/04/2030 as %s", async (dateOrder, arrival) => {
  await importFixture("ambiguous-dates.csv", { dateOrder });

  expect(await listAllBookings(hostel)).toMatchObject([{ arrival }]);
});
