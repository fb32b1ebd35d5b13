import { beforeEach, expect, test } from "vitest";
import { detectColumnMapping } from "../../src/modules/bookingImport/columnMapping.rules.js";
import {
  importBookings,
  listAllBookings,
  postBookingImport,
  readImportFixture,
} from "../factories/bookingImports.js";
import { createHostel } from "../factories/hostels.js";
import { server } from "../support/testServer.js";

const CUSTOM_CSV = "Folio,Who,Arrival,Departure\nF1,Nair,2030-03-14,2030-03-17";
const columnMapping = JSON.stringify({ reference: "Folio", surname: "Who" });

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
});

test("a file with unknown column names is refused with the missing fields and its columns", async () => {
  const { body } = await postBookingImport(hostel, CUSTOM_CSV);

  expect(body.code).toBe("COLUMNS_MISSING");
  expect(body.details.missingFields).toEqual(["reference", "surname"]);
  expect(body.details.layout.columns[0]).toEqual({
    name: "Folio",
    sampleValue: "F1",
  });
});

test("columnMapping assigns columns to fields", async () => {
  await importBookings(hostel, CUSTOM_CSV, { columnMapping });

  expect(await listAllBookings(hostel)).toMatchObject([
    { reference: "F1", surname: "Nair" },
  ]);
});

test("the next file with the same columns uses the remembered mapping", async () => {
  await importBookings(hostel, CUSTOM_CSV, { columnMapping });

  const result = await importBookings(hostel, CUSTOM_CSV.replace("F1", "F2"));

  expect(result.createdCount).toBe(1);
});

test("a file with other columns ignores the remembered mapping", async () => {
  await importBookings(hostel, CUSTOM_CSV, { columnMapping });

  const { layout } = await importBookings(
    hostel,
    readImportFixture("agency-style.csv"),
  );

  expect(layout.columnMapping.reference).toBe("Book number");
});

test("another hostel does not get the remembered mapping", async () => {
  await importBookings(hostel, CUSTOM_CSV, { columnMapping });

  const { body } = await postBookingImport(
    await createHostel(server),
    CUSTOM_CSV,
  );

  expect(body.code).toBe("COLUMNS_MISSING");
});

test("a dry run remembers no mapping", async () => {
  await importBookings(hostel, CUSTOM_CSV, { columnMapping, dryRun: true });

  const { body } = await postBookingImport(hostel, CUSTOM_CSV);

  expect(body.code).toBe("COLUMNS_MISSING");
});

test("a repeated column name is mapped by its position", async () => {
  const csv = "Reference,Surname,Date,Date\nR1,Nair,2030-03-14,2030-03-17";

  await importBookings(hostel, csv, {
    columnMapping: JSON.stringify({ arrival: "Date", departure: "Date (4)" }),
  });

  expect(await listAllBookings(hostel)).toMatchObject([
    { arrival: "2030-03-14", departure: "2030-03-17" },
  ]);
});

test.each([
  ['{"reference":"Code"}', "COLUMN_NOT_FOUND"],
  ['{"price":"Folio"}', "VALIDATION_FAILED"],
  ["not JSON", "VALIDATION_FAILED"],
])("columnMapping=%s is refused with %s", async (invalidMapping, code) => {
  const response = await postBookingImport(hostel, CUSTOM_CSV, {
    columnMapping: invalidMapping,
  });

  expect(response).toMatchObject({ status: 422, body: { code } });
});

test.each([
  [["Name"], { fullName: "Name" }],
  [["Name", "Vorname"], { surname: "Name", firstName: "Vorname" }],
  [["NOMBRE", "APELLIDO"], { surname: "APELLIDO", firstName: "NOMBRE" }],
])("the columns %j map to %j", (columnNames, expectedMapping) => {
  expect(detectColumnMapping(columnNames)).toMatchObject(expectedMapping);
});
