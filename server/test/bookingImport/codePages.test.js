import iconv from "iconv-lite";
import { beforeEach, expect, test } from "vitest";
import {
  buildXlsx,
  importBookings,
  listAllBookings,
  postBookingImport,
} from "../factories/bookingImports.js";
import { createHostel } from "../factories/hostels.js";
import { server } from "../support/testServer.js";

let hostel;

beforeEach(async () => {
  hostel = await createHostel(server);
});

function buildRows(surnames) {
  return [
    ["Reference", "Surname", "Arrival", "Departure"],
    ...surnames.map((surname, index) => [
      `R${index}`,
      surname,
      "2030-03-14",
      "2030-03-17",
    ]),
  ];
}

function buildCsv(surnames, encoding, delimiter = ";") {
  const lines = buildRows(surnames).map((cells) => cells.join(delimiter));
  return iconv.encode(lines.join("\r\n"), encoding);
}

async function listCodePageOptions(content) {
  const { layout } = await importBookings(hostel, content, { dryRun: true });
  return layout.codePageOptions;
}

test.each([
  ["windows-1250", "Wałęsa"],
  ["windows-1251", "Иванова"],
  ["windows-1252", "Núñez"],
  ["windows-1253", "Παππάς"],
  ["windows-1254", "Yılmaz"],
  ["windows-1255", "כהן"],
  ["windows-1256", "حداد"],
  ["windows-1257", "Bērziņš"],
  ["windows-1258", "Đương"],
  ["windows-874", "สุขใจ"],
  ["cp850", "Møller"],
  ["cp852", "Dvořák"],
  ["cp866", "Петров"],
  ["shift_jis", "山田"],
  ["euc-kr", "남궁"],
  ["big5", "許"],
  ["gbk", "欧阳"],
  ["iso-8859-2", "Šťastný"],
  ["macintosh", "Müller"],
])(
  "in %s, the option that reads %s imports that surname",
  async (encoding, surname) => {
    const content = buildCsv([surname], encoding);
    const options = await listCodePageOptions(content);
    const { codePage } = options.find(
      ({ sampleText }) => sampleText === surname,
    );

    await importBookings(hostel, content, { codePage });

    expect(await listAllBookings(hostel)).toMatchObject([{ surname }]);
  },
);

test("the sample includes a later name on which two code pages differ", async () => {
  const content = buildCsv(["Díaz", "Müller", "Groß", "Kovač"], "windows-1250");

  expect(await listCodePageOptions(content)).toContainEqual({
    codePage: "cp1250",
    sampleText: "Díaz, Müller, Kovač",
  });
});

test("the sample starts with the names that have the most accents", async () => {
  const content = buildCsv(["Díaz", "Wałęsa", "Żółć"], "windows-1250");

  expect(await listCodePageOptions(content)).toContainEqual({
    codePage: "cp1250",
    sampleText: "Żółć, Wałęsa",
  });
});

test("code pages that read a file alike are one option", async () => {
  const options = await listCodePageOptions(buildCsv(["Díaz"], "windows-1250"));

  expect(options.filter(({ sampleText }) => sampleText === "Díaz")).toEqual([
    { codePage: "cp1252", sampleText: "Díaz" },
  ]);
});

test("a character that a code page lacks stays visible in its sample", async () => {
  const options = await listCodePageOptions(
    buildCsv(["Jaroš"], "windows-1250"),
  );

  expect(options).toContainEqual(
    expect.objectContaining({ sampleText: "Jaro\ufffd" }),
  );
  expect(options).not.toContainEqual(
    expect.objectContaining({ sampleText: "Jaro" }),
  );
});

test("a character whose second byte equals the delimiter does not exclude its code page", async () => {
  const options = await listCodePageOptions(
    buildCsv(["ポール", "山田"], "shift_jis", "|"),
  );

  expect(options.map(({ codePage }) => codePage)).toContain("cp932");
});

test("a no-break space alone needs no code page", async () => {
  expect(
    await listCodePageOptions(buildCsv(["Nair \u00a0"], "windows-1252")),
  ).toEqual([]);
});

test("a pipe delimiter is not part of the sample", async () => {
  const [option] = await listCodePageOptions(
    buildCsv(["Díaz"], "windows-1252", "|"),
  );

  expect(option.sampleText).toBe("Díaz");
});

test.each([
  ["ASCII", buildCsv(["Nair"], "ascii")],
  ["UTF-8", buildCsv(["Wałęsa"], "utf-8")],
  ["UTF-16", buildCsv(["Wałęsa"], "utf-16")],
  ["XLSX", buildXlsx(buildRows(["Wałęsa"]))],
])("a file in %s has no code page options", async (format, content) => {
  expect(await listCodePageOptions(content)).toEqual([]);
});

test("codePage does not apply to a UTF-8 file", async () => {
  await importBookings(hostel, buildCsv(["Wałęsa"], "utf-8"), {
    codePage: "cp1250",
  });

  expect(await listAllBookings(hostel)).toMatchObject([{ surname: "Wałęsa" }]);
});

test("a second import with the right codePage corrects the surname", async () => {
  const content = buildCsv(["Wałęsa"], "windows-1250");
  await importBookings(hostel, content, { codePage: "cp1252" });

  await importBookings(hostel, content, { codePage: "cp1250" });

  expect(await listAllBookings(hostel)).toMatchObject([{ surname: "Wałęsa" }]);
});

test("an unknown codePage is refused", async () => {
  const response = await postBookingImport(
    hostel,
    buildCsv(["Díaz"], "windows-1252"),
    { codePage: "cp1" },
  );

  expect(response.status).toBe(422);
  expect(response.body.fields).toHaveProperty("codePage");
});
