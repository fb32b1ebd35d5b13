import path from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { createWorkerLogger } from "../jobs/jobRunner.js";
import { createDb, createPool } from "./pool.js";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

export async function migrateDatabase(databaseUrl, logger) {
  const pool = createPool({ databaseUrl }, logger);
  try {
    await migrate(createDb(pool), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    await pool.end();
  }
}

async function countAppliedMigrations(pool) {
  const { rows } = await pool.query(
    "select to_regclass('drizzle.__drizzle_migrations') as table_name",
  );
  if (!rows[0].table_name) {
    return 0;
  }
  const result = await pool.query("select from drizzle.__drizzle_migrations");
  return result.rowCount;
}

/** Accepts a newer schema, because the previous release keeps running during an upgrade. */
export async function assertDatabaseMigrated(pool) {
  const appliedCount = await countAppliedMigrations(pool);
  const { length: expectedCount } = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  });
  if (appliedCount < expectedCount) {
    throw new Error(
      `The database has ${appliedCount} of ${expectedCount} migrations. Run "npm run db:migrate".`,
    );
  }
}
