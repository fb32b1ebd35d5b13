import pg from "pg";
import { getLocalDate } from "../src/calendar.js";
import { migrateDatabase } from "../src/db/migrate.js";
import { createLogger } from "../src/logger.js";
import { connectFakePms } from "../test/factories/hostels.js";
import { getResponseBody, signIn } from "../test/factories/users.js";
import { startServerWithFakeClock } from "../test/support/startServerWithFakeClock.js";
import { createDatabase, dropDatabase, runAdminQuery } from "./databases.js";
import { seedDemo } from "./demo/seedDemo.js";
import { DEMO_TIMEZONE } from "./demo/seedHostel.js";
import { TEST_LOGINS } from "./demo/testLogins.js";
import { startServerWithFakes } from "./startServerWithFakes.js";

// Fixed, so that a reset never drops another database that DATABASE_URL names.
const DATABASE_NAME = "topbunk_dev";

/** The database's comment holds the date on which seeding completed. */
async function readSeedDate() {
  const { rows } = await runAdminQuery(
    "select shobj_description(oid, 'pg_database') as seed_date from pg_database where datname = $1",
    [DATABASE_NAME],
  );
  return rows[0]?.seed_date;
}

/** The demo's dates are relative to the day of seeding, so a database from an earlier day is replaced. */
async function prepareDatabase({ forcesReset }) {
  const today = getLocalDate(new Date(), DEMO_TIMEZONE);
  const needsSeed = forcesReset || (await readSeedDate()) !== today;
  if (needsSeed) {
    await dropDatabase(DATABASE_NAME);
  }

  const databaseUrl = await createDatabase(DATABASE_NAME);
  await migrateDatabase(databaseUrl, createLogger("error"));
  if (needsSeed) {
    const seedServer = await startServerWithFakeClock({ databaseUrl });
    await seedServer.setTime(new Date());
    await seedDemo(seedServer);
    await seedServer.stop();
    await runAdminQuery(
      `comment on database ${DATABASE_NAME} is ${pg.escapeLiteral(today)}`,
    );
  }
  return databaseUrl;
}

/** The fake PMS has a new port and no secret after each start. */
async function reconnectDemoPms(server) {
  const manager = await signIn(server, TEST_LOGINS.manager.email);
  const { memberships } = await getResponseBody(manager.get("/me"));
  const membership = memberships.find(({ role }) => role === "manager");
  return (
    membership && connectFakePms({ id: membership.hostelId, server, manager })
  );
}

/** Starts the API on the demo database. `server` and `pmsAccount` are replaced on `reset`. */
export async function startDevEnvironment({ apiPort }) {
  const environment = { reset, stop };

  async function start({ forcesReset }) {
    const databaseUrl = await prepareDatabase({ forcesReset });
    environment.server = await startServerWithFakes({
      // All interfaces, so that a phone on the same network reaches the API.
      settings: {
        DATABASE_URL: databaseUrl,
        HOST: "0.0.0.0",
        PORT: apiPort,
        PUBLIC_URL: `http://localhost:${apiPort}`,
      },
    });
    environment.pmsAccount = await reconnectDemoPms(environment.server);
  }

  async function stop() {
    await environment.server.stop();
  }

  async function reset() {
    await stop();
    await start({ forcesReset: true });
  }

  await start({ forcesReset: false });
  return environment;
}
