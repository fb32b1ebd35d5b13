import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { unzipSync } from "fflate";
import { PayloadTooLargeError } from "../../http/errors.js";
import { MAX_UNPACKED_MEGABYTES } from "./importLimits.js";

const WORKER_URL = new URL("./xlsxWorker.js", import.meta.url);
const WORKER_HEAP_MEGABYTES = 256;
const WORKER_TIMEOUT_MS = 45_000;

function createSizeError() {
  return new PayloadTooLargeError(
    "WORKBOOK_TOO_LARGE",
    `file unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`,
    { maxUnpackedMegabytes: MAX_UNPACKED_MEGABYTES },
  );
}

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

/**
 * Parses in a worker with a heap limit. The parser pads every row to the widest one,
 * so a small file with one cell at a high column index would otherwise exhaust the server's memory.
 * @returns {Promise<{ name: string, rows: string[][] }[]>}
 */
export async function readXlsxSheets(bytes) {
  if (getUnpackedMegabytes(bytes) > MAX_UNPACKED_MEGABYTES) {
    throw createSizeError();
  }

  const worker = new Worker(WORKER_URL, {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  });
  try {
    const [sheets] = await once(worker, "message", {
      signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
    });
    return sheets;
  } catch (error) {
    throw error.code === "ERR_WORKER_OUT_OF_MEMORY" ? createSizeError() : error;
  } finally {
    await worker.terminate();
  }
}
