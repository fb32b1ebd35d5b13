import path from "node:path";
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
