import fs from "node:fs";
import path from "node:path";
import { strToU8, zipSync } from "fflate";
import escape from "lodash-es/escape.js";
import mapValues from "lodash-es/mapValues.js";
import sortBy from "lodash-es/sortBy.js";
import { getResponseBody } from "./users.js";

const RELATIONSHIPS_URL =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

export function getImportFixturePath(fileName) {
  return path.join(import.meta.dirname, "../bookingImport/fixtures", fileName);
}

export function readImportFixture(fileName) {
  return fs.readFileSync(getImportFixturePath(fileName));
}

export function buildXlsxCell(address, text) {
  return `<c r="${address}" t="inlineStr"><is><t>${escape(text)}</t></is></c>`;
}

/** Returns a workbook with one sheet. `rowsXml` is the content of its sheetData element. */
export function buildXlsxFromXml(rowsXml) {
  const xmlByPath = {
    "xl/workbook.xml": `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets><sheet name="Bookings" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    "xl/worksheets/sheet1.xml": `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  return Buffer.from(zipSync(mapValues(xmlByPath, (xml) => strToU8(xml))));
}

/** `rows` are lists of text, with at most 26 columns. */
export function buildXlsx(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((text, columnIndex) =>
      buildXlsxCell(
        `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`,
        text,
      ),
    );
    return `<row>${cellElements.join("")}</row>`;
  });
  return buildXlsxFromXml(rowElements.join(""));
}

/** `content` is text or bytes. `fields` are the other multipart fields. */
export function postBookingImport(
  hostel,
  content,
  { user = hostel.manager, ...fields } = {},
) {
  return user
    .post("/bookings/import")
    .field({ hostelId: hostel.id, ...fields })
    .attach("file", Buffer.from(content), "bookings");
}

export function importBookings(hostel, content, fields) {
  return getResponseBody(postBookingImport(hostel, content, fields));
}

/** Returns the hostel's bookings, sorted by reference. */
export async function listAllBookings(hostel) {
  const { items } = await getResponseBody(
    hostel.manager.get("/bookings", { hostelId: hostel.id }),
  );
  return sortBy(items, "reference");
}
