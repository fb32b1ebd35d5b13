import maxBy from "lodash-es/maxBy.js";
import {
  ApiError,
  FieldError,
  PayloadTooLargeError,
} from "../../http/errors.js";
import { readCsvSheet } from "./csvReader.js";
import { findHeader, listColumnNames } from "./header.rules.js";
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from "./importLimits.js";
import { cleanCell } from "./text.rules.js";
import { readXlsxSheets } from "./xlsxReader.js";

const ZIP_SIGNATURE = "504b0304";
// Excel 97-2003 files and password-protected XLSX files.
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";

/** The content decides the format, because phones report unreliable file names and media types. */
async function readSheets(bytes, codePage) {
  const signature = bytes.toString("hex", 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new FieldError(
      "file",
      "XLS_NOT_SUPPORTED",
      "file is an XLS or an encrypted workbook",
    );
  }
  return signature === ZIP_SIGNATURE
    ? readXlsxSheets(bytes)
    : [readCsvSheet(bytes, codePage)];
}

function throwUnreadableFileError(error) {
  throw error instanceof ApiError
    ? error
    : new FieldError(
        "file",
        "SPREADSHEET_UNREADABLE",
        `file is not valid CSV or XLSX: ${error.message}`,
      );
}

function assertColumnCountAllowed({ rows }) {
  if (rows.some((cells) => cells.length > MAX_COLUMN_COUNT)) {
    throw new PayloadTooLargeError(
      "TOO_MANY_COLUMNS",
      `file has more than ${MAX_COLUMN_COUNT} columns`,
      {
        maxColumnCount: MAX_COLUMN_COUNT,
      },
    );
  }
}

/**
 * Returns the table of bookings in a CSV or XLSX file, without empty rows and repeats of the header.
 * @returns {Promise<{ sheetName: string | null, codePageOptions: object[], columnNames: string[], rows: { rowNumber: number, cells: string[] }[] }>}
 */
export async function readBookingTable(bytes, codePage) {
  const sheets = await readSheets(bytes, codePage).catch(
    throwUnreadableFileError,
  );
  sheets.forEach(assertColumnCountAllowed);

  const sheet = maxBy(sheets, ({ rows }) => findHeader(rows)?.score);
  if (!sheet) {
    throw new FieldError(
      "file",
      "HEADER_NOT_FOUND",
      `file has no header in its first ${HEADER_SEARCH_ROW_COUNT} rows`,
    );
  }

  const header = findHeader(sheet.rows);
  if (sheet.rows.length - header.rowNumber > MAX_ROW_COUNT) {
    throw new PayloadTooLargeError(
      "TOO_MANY_ROWS",
      `file has more than ${MAX_ROW_COUNT} rows below its header`,
      {
        maxRowCount: MAX_ROW_COUNT,
      },
    );
  }

  const isDataCell = (cell, index) =>
    cell !== "" && cell !== header.cells[index];
  const rows = sheet.rows
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cleanCell),
    }))
    .slice(header.rowNumber)
    .filter(({ cells }) => cells.some(isDataCell));
  if (rows.length === 0) {
    throw new FieldError(
      "file",
      "NO_BOOKING_ROWS",
      `file has no rows below its header at rowNumber=${header.rowNumber}`,
    );
  }
  return {
    sheetName: sheet.name,
    codePageOptions: sheet.codePageOptions ?? [],
    columnNames: listColumnNames(header.cells),
    rows,
  };
}
