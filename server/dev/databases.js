import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pg from "pg";

const ENV_FILE_PATH = path.join(import.meta.dirname, "../.env");

const ROLE_ADVICE =
  "Create a role with `createuser --createdb --pwprompt topbunk` and set DATABASE_URL in server/.env.";
// SQLSTATE codes: invalid authorization, invalid password, insufficient privilege.
const ROLE_ERROR_CODES = ["28000", "28P01", "42501"];

/** Returns DATABASE_URL or its default. With `databaseName`, returns the URL of that database on the same server. */
export function getDatabaseUrl(databaseName) {
  if (fs.existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }

  const defaultUrl = `postgres://${encodeURIComponent(os.userInfo().username)}@127.0.0.1:5432/topbunk_dev`;
  const url = new URL(process.env.DATABASE_URL || defaultUrl);
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

function describeDatabaseError(error) {
  const { host, username } = new URL(getDatabaseUrl());
  // pg reports a missing password as a SASL error without a code.
  if (
    ROLE_ERROR_CODES.includes(error.code) ||
    error.message.startsWith("SASL")
  ) {
    return `PostgreSQL refused the role "${username}" (${error.message}). ${ROLE_ADVICE}`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${host} answered: ${error.message}`;
  }
  return `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL in server/.env.`;
}

export async function runAdminQuery(text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(describeDatabaseError(error), { cause: error });
  } finally {
    await client.end();
  }
}

/** Does nothing when the database exists. Returns its URL. */
export async function createDatabase(databaseName, templateName = "template0") {
  const { rowCount } = await runAdminQuery(
    "select from pg_database where datname = $1",
    [databaseName],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName) {
  await runAdminQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
