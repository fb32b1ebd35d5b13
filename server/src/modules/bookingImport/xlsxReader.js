import { unzipSync } from "fflate";
// Unlike the Node entry point, this one never inflates a ZIP entry past its declared size.
import readXlsxFile from "read-excel-file/universal";
import { PayloadTooLargeError } from "../../http/errors.js";
import {
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
} from "./importLimits.js";

/** Reads the sizes from the ZIP directory, and inflates nothing. */
function getUnpackedMegabytes(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount / 1024 / 1024;
}

function formatCell(value) {
  // A date cell has no time zone. The library returns its wall-clock time as UTC.
  return value instanceof Date
    ? value.toISOString().slice(0, 10)
    : String(value ?? "");
}

/** @returns {Promise<{ name: string, rows: string[][] }[]>} */
export async function readXlsxSheets(bytes) {
  if (getUnpackedMegabytes(bytes) > MAX_UNPACKED_MEGABYTES) {
    throw new PayloadTooLargeError(
      "WORKBOOK_TOO_LARGE",
      `file unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`,
      { maxUnpackedMegabytes: MAX_UNPACKED_MEGABYTES },
    );
  }

  const sheets = await readXlsxFile(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .slice(0, MAX_READ_ROW_COUNT)
      .map((cells) => cells.slice(0, MAX_COLUMN_COUNT + 1).map(formatCell)),
  }));
}
