// Writes test/fixtures/databases/<package version>.sql, which test/operations/upgrade.test.js migrates. Needs pg_dump.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { createDatabase, dropDatabase } from "../dev/databases.js";
import { migrateDatabase } from "../src/db/migrate.js";
import { createLogger } from "../src/logger.js";
import {
  DATABASE_FIXTURE_DIRECTORY,
  seedDatabaseFixture,
} from "../test/fixtures/databaseFixture.js";
import { startServerWithFakeClock } from "../test/support/startServerWithFakeClock.js";

/** Returns SQL that runs without psql: INSERT in place of COPY, and no meta-command. */
function dumpDatabase(databaseUrl) {
  const dump = execFileSync(
    "pg_dump",
    ["--inserts", "--no-owner", "--no-privileges", databaseUrl],
    {
      encoding: "utf8",
    },
  );
  // PostgreSQL 16 and earlier reject transaction_timeout.
  const isOmittedLine = (line) =>
    /^($|--|\\|SET transaction_timeout)/.test(line);
  const lines = dump.split("\n").filter((line) => !isOmittedLine(line));
  return `${lines.join("\n")}\n`;
}

const { version } = JSON.parse(
  fs.readFileSync(new URL("../package.json", import.meta.url)),
);
const outputPath = path.join(DATABASE_FIXTURE_DIRECTORY, `${version}.sql`);
const databaseName = `topbunk_fixture_${process.pid}`;
const databaseUrl = await createDatabase(databaseName);

try {
  await migrateDatabase(databaseUrl, createLogger("error"));
  const server = await startServerWithFakeClock({ databaseUrl });
  await seedDatabaseFixture(server).finally(server.stop);
  fs.writeFileSync(outputPath, dumpDatabase(databaseUrl));
  console.log(`Wrote ${outputPath}`);
} finally {
  await dropDatabase(databaseName);
}
