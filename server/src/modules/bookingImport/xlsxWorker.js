import { parentPort, workerData } from "node:worker_threads";
// Unlike the Node entry point, this one never inflates a ZIP entry past its declared size.
import readXlsxFile from "read-excel-file/universal";
import { MAX_COLUMN_COUNT, MAX_READ_ROW_COUNT } from "./importLimits.js";

function formatCell(value) {
  // A date cell has no time zone. The library returns its wall-clock time as UTC.
  return value instanceof Date
    ? value.toISOString().slice(0, 10)
    : String(value ?? "");
}

const sheets = await readXlsxFile(workerData);

parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .slice(0, MAX_READ_ROW_COUNT)
      .map((cells) => cells.slice(0, MAX_COLUMN_COUNT + 1).map(formatCell)),
  })),
);
