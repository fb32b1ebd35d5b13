import { randomUUID } from "node:crypto";
import { createDatabase, dropDatabase } from "../../dev/databases.js";
import { startServerWithFakeClock } from "./startServerWithFakeClock.js";

/** Runs startServerWithFakeClock on a clone of the template database, which `stop` drops. */
export async function startTestServer(options) {
  const databaseName = `topbunk_test_${randomUUID().replaceAll("-", "")}`;
  const databaseUrl = await createDatabase(
    databaseName,
    process.env.TEST_TEMPLATE_DATABASE,
  );
  const server = await startServerWithFakeClock({ databaseUrl, ...options });

  async function stop() {
    await server.stop();
    await dropDatabase(databaseName);
  }

  return { ...server, stop };
}
