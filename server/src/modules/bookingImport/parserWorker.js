import { hash } from "node:crypto";
import { ApiError } from "../../http/errors.js";
import { parseBookingTable } from "./bookingTable.rules.js";
import { readBookingTable } from "./tableReader.js";

async function parseFile({
  bytes,
  codePage,
  savedFormats,
  columnMapping,
  requestedDateOrder,
}) {
  // A Buffer arrives in a worker as a Uint8Array.
  const table = await readBookingTable(Buffer.from(bytes), codePage);

  const headerHash = hash(
    "sha256",
    JSON.stringify(table.columnNames.toSorted()),
  );
  const savedFormat = savedFormats.find(
    (format) => format.headerHash === headerHash,
  );
  const mappingOverrides = {
    ...savedFormat?.mappingOverrides,
    ...columnMapping,
  };

  return {
    ...parseBookingTable(table, { mappingOverrides, requestedDateOrder }),
    format: { headerHash, mappingOverrides },
  };
}

/** Returns an ApiError as data, because a thrown error loses its class and fields between threads. */
export default async function runParseTask(input) {
  try {
    return { parsedFile: await parseFile(input) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { apiError: { ...error, message: error.message } };
    }
    throw error;
  }
}
