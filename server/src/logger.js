import { DrizzleQueryError } from "drizzle-orm";
import pino from "pino";

/** Keeps only fields without personal data. A DrizzleQueryError's message lists the query parameters. */
function serializeError(error) {
  const { name, code, message, stack } =
    error instanceof DrizzleQueryError ? error.cause : error;
  return { name, code, message, stack, query: error.query };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
