import { DrizzleQueryError } from "drizzle-orm";

/** Runs an entry point. On failure it prints the cause without a stack trace and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    // An AggregateError from a refused connection has a code and an empty message.
    console.error(cause.message || cause.code);
    process.exit(1);
  }
}
