import { DrizzleQueryError } from "drizzle-orm";
import pino from "pino";

/** Keeps only fields without personal data. A DrizzleQueryError's message lists the query parameters. */
function serializeError(error) {
  const { name, code, message, stack } =
    error instanceof DrizzleQueryError ? error.cause : error;
  return { name, code, message, stack, query: error.query };
}

/** Returns a destination that writes many lines to standard output at once. SIGKILL loses at most the last 100 ms of them. */
export function createBufferedDestination() {
  const destination = pino.destination({
    sync: true,
    minLength: 4096,
    periodicFlush: 100,
  });
  process.on("exit", () => destination.flushSync());
  return destination;
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
