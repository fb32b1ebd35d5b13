import { createDatabase, dropDatabase } from "../../dev/databases.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { createLogger } from "../../src/logger.js";

/** Global set-up for Vitest and Playwright: migrates the database that each test server clones. */
export default async function createTemplateDatabase() {
  const templateName = `topbunk_test_template_${process.pid}`;
  await migrateDatabase(
    await createDatabase(templateName),
    createLogger("error"),
  );

  process.env.TEST_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
