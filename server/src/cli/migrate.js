import { loadDatabaseUrl } from "../config.js";
import { migrateDatabase } from "../db/migrate.js";
import { createLogger } from "../logger.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env), createLogger("warn"));
  console.log("The database schema is up to date.");
});
