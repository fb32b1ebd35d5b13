import { Piscina } from "piscina";
import {
  ApiError,
  PayloadTooLargeError,
  ServiceUnavailableError,
} from "../../http/errors.js";

const WORKER_HEAP_MEGABYTES = 256;
// Includes the wait for a free worker.
const PARSE_TIMEOUT_MS = 45_000;

const parserPool = new Piscina({
  filename: new URL("./parserWorker.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  // An import follows its preview, and reuses that worker.
  idleTimeout: 60_000,
  // The XLSX parser pads every row to the widest one, so a small file with one distant cell can exhaust memory.
  resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
});

function throwPoolError(error) {
  if (error.code === "ERR_WORKER_OUT_OF_MEMORY") {
    throw new PayloadTooLargeError(
      "WORKBOOK_TOO_LARGE",
      `file needs more than ${WORKER_HEAP_MEGABYTES} MB of heap to parse`,
    );
  }
  if (error.name === "AbortError") {
    throw new ServiceUnavailableError(
      "IMPORT_TIMED_OUT",
      `file was not parsed within timeoutMs=${PARSE_TIMEOUT_MS}`,
    );
  }
  throw error;
}

/**
 * Parses in a worker thread, because a large file would block every other request for seconds.
 * @returns The result of parseBookingTable, and the `format` to save for files with the same header.
 */
export async function parseBookingFile(input) {
  const { parsedFile, apiError } = await parserPool
    .run(input, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) })
    .catch(throwPoolError);

  if (apiError) {
    const { status, code, message, fields, details } = apiError;
    throw new ApiError(status, code, message, { fields, details });
  }
  return parsedFile;
}
