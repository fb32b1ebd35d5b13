import iconv from "iconv-lite";
import { beforeEach, expect, test } from "vitest";
import {
  buildXlsxCell,
  buildXlsxFromXml,
  importBookings,
  listAllBookings,
  postBookingImport,
  readImportFixture,
} from "../factories/bookingImports.js";
import { createHostel } from "../factories/hostels.js";
import { createJpeg } from "../factories/images.js";
import { server } from "../support/testServer.js";

const MEGABYTE = 1024 * 1024;
const HEADER = "Reference,Surname,Arrival,Departure\n";
const ROW = "R1,Díaz,2030-03-14,2030-03-17\n";
const CSV = HEADER + ROW;
// The parser pads the sheet up to this cell, and runs out of memory.
const SPARSE_XLSX = buildXlsxFromXml(
  `<row>${buildXlsxCell("XFD1048576", "text")}</row>`,
);

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
});

test.each([
  ["tabs in UTF-16", iconv.encode(CSV.replaceAll(",", "\t"), "utf-16")],
  ["big-endian UTF-16", iconv.encode(CSV, "utf-16be", { addBOM: true })],
  ["pipes", CSV.replaceAll(",", "|")],
  ["a sep= line", `sep=;\n${CSV.replaceAll(",", ";")}`],
  [
    "a title with commas above semicolons",
    `Arrivals, all rooms, March\n${CSV.replaceAll(",", ";")}`,
  ],
  ["an upper-case header", HEADER.toUpperCase() + ROW],
  ["spaces around cells", CSV.replaceAll(",", " , ")],
  ["carriage returns", CSV.replaceAll("\n", "\r")],
  ["empty rows", `\n${HEADER}\n,,,\n${ROW}\n\n`],
  ["a repeated header", CSV + HEADER],
])(
  "a file with %s gives the result of a clean file",
  async (description, content) => {
    const { rowErrors } = await importBookings(hostel, content);

    expect(rowErrors).toEqual([]);
    expect(await listAllBookings(hostel)).toMatchObject([
      {
        reference: "R1",
        surname: "Díaz",
        arrival: "2030-03-14",
        departure: "2030-03-17",
      },
    ]);
  },
);

test.each([
  ["an empty file", "FILE_EMPTY", ""],
  ["a photo", "SPREADSHEET_UNREADABLE", await createJpeg()],
  [
    "a truncated workbook",
    "SPREADSHEET_UNREADABLE",
    readImportFixture("mews-style.xlsx").subarray(0, 3000),
  ],
  [
    "a workbook with an invalid cell",
    "SPREADSHEET_UNREADABLE",
    buildXlsxFromXml(`<row>${buildXlsxCell("A", "text")}</row>`),
  ],
  ["an XLS file", "XLS_NOT_SUPPORTED", Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["a file without a header", "HEADER_NOT_FOUND", ROW + ROW],
  ["a header without rows", "NO_BOOKING_ROWS", HEADER],
  ["an unclosed quote", "CSV_QUOTE_UNBALANCED", `${CSV}R2,"Nair\n${ROW}`],
])(
  "%s is refused with %s and changes nothing",
  async (description, code, content) => {
    const response = await postBookingImport(hostel, content);

    expect(response).toMatchObject({ status: 422, body: { code } });
    expect(await listAllBookings(hostel)).toEqual([]);
  },
);

test("an unclosed quote is reported with its row number", async () => {
  const { body } = await postBookingImport(hostel, `${CSV}R2,"Nair\n${ROW}`);

  expect(body.details).toEqual({ rowNumber: 3 });
});

test.each(["utf-8", "windows-1252"])(
  "in %s, the only accent of a large file is read on its last row",
  async (encoding) => {
    const asciiRows = "A1,Nair,2030-03-14,2030-03-17\n".repeat(10_000);

    await importBookings(
      hostel,
      iconv.encode(HEADER + asciiRows + ROW, encoding),
    );

    expect(await listAllBookings(hostel)).toMatchObject([
      { surname: "Nair" },
      { surname: "Díaz" },
    ]);
  },
);

test("a UTF-8 name is read among English notes", async () => {
  const note = "Bed in the mixed dorm and the walking tour. ".repeat(5);

  await importBookings(hostel, `Note,${HEADER}${note},${ROW}`);

  expect(await listAllBookings(hostel)).toMatchObject([{ surname: "Díaz" }]);
});

test("adjacent accents in Windows-1252 are not read as another script", async () => {
  await importBookings(
    hostel,
    iconv.encode(CSV.replace("Díaz", "Núñez"), "windows-1252"),
  );

  expect(await listAllBookings(hostel)).toMatchObject([{ surname: "Núñez" }]);
});

test("a file of 50,000 rows is accepted", async () => {
  const { layout } = await importBookings(hostel, HEADER + ROW.repeat(50_000));

  expect(layout.rowCount).toBe(50_000);
});

test.each([
  ["more than 10 MB", "FILE_TOO_LARGE", () => "x".repeat(10 * MEGABYTE + 1)],
  ["50,001 rows", "TOO_MANY_ROWS", () => HEADER + ROW.repeat(50_001)],
  ["201 columns", "TOO_MANY_COLUMNS", () => CSV + ",".repeat(200)],
  [
    "more than 50 MB of XML",
    "WORKBOOK_TOO_LARGE",
    () => buildXlsxFromXml(" ".repeat(50 * MEGABYTE)),
  ],
  [
    "a value in the last cell of a sheet",
    "WORKBOOK_TOO_LARGE",
    () => SPARSE_XLSX,
  ],
])(
  "a file with %s is refused with %s",
  async (description, code, buildContent) => {
    const response = await postBookingImport(hostel, buildContent());

    expect(response).toMatchObject({ status: 413, body: { code } });
  },
);

test("a file is imported after another one has exhausted its worker's memory", async () => {
  await postBookingImport(hostel, SPARSE_XLSX);

  expect((await importBookings(hostel, CSV)).createdCount).toBe(1);
});
