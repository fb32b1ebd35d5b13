import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A high cost estimate would make PostgreSQL compile a statement on every run, which takes longer than running it.
    onConnect: (client) => client.query("set jit = off"),
  });
  const logConnectionError = (error) =>
    logger.warn({ error }, "Database connection failed");

  pool.on("error", logConnectionError);
  // The pool listens only to idle clients. An error on a checked-out client would crash the process.
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

/** `client` is a pg.Pool or one of its clients. */
export function createDb(client) {
  return drizzle({ client, casing: "snake_case" });
}
