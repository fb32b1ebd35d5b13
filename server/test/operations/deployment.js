import { randomUUID } from "node:crypto";
import { createDatabase, dropDatabase } from "../../dev/databases.js";
import { startFakePaymentGateway } from "../../dev/fakePaymentGateway.js";
import { startFakeSmtpServer } from "../../dev/fakeSmtpServer.js";
import { findFreePort } from "../../dev/loopbackServer.js";
import { systemClock } from "../../src/adapters/clock.js";
import { addDays, getLocalDate } from "../../src/calendar.js";
import { createDb, createPool } from "../../src/db/pool.js";
import { createLogger } from "../../src/logger.js";
import { createCommunityGuest } from "../factories/messages.js";
import { startFakePms } from "../support/fakePms.js";
import { startProductionProcess } from "../support/productionProcess.js";

/**
 * Creates a migrated database and the fakes for production processes. The factories accept the result as `server`.
 * `startProcess` listens on the deployment's `port` unless its settings have PORT.
 */
export async function createDeployment() {
  const databaseName = `topbunk_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(
    databaseName,
    process.env.TEST_TEMPLATE_DATABASE,
  );
  const db = createDb(
    createPool({ databaseUrl, databasePoolSize: 2 }, createLogger("silent")),
  );
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const fakes = {
    smtp: await startFakeSmtpServer(),
    pms: await startFakePms(),
    paymentGateway: await startFakePaymentGateway({ apiUrl: url }),
  };
  const startedProcesses = [];

  async function startProcess(settings) {
    const serverProcess = await startProductionProcess({
      DATABASE_URL: databaseUrl,
      PORT: port,
      PUBLIC_URL: url,
      SMTP_URL: fakes.smtp.url,
      ...fakes.paymentGateway.settings,
      ...settings,
    });
    startedProcesses.push(serverProcess);
    return serverProcess;
  }

  async function stop() {
    await Promise.all(
      startedProcesses.map((serverProcess) => serverProcess.stop("SIGKILL")),
    );
    await Promise.all(Object.values(fakes).map((fake) => fake.stop()));
    await db.$client.end();
    await dropDatabase(databaseName);
  }

  return {
    ...fakes,
    url,
    port,
    db,
    databaseName,
    context: { db, clock: systemClock },
    startedProcesses,
    startProcess,
    stop,
  };
}

/** A production process reads real time, so this guest arrives on the real date. */
export function createCurrentGuest(hostel, fields) {
  const arrival = getLocalDate(new Date(), hostel.timezone);
  return createCommunityGuest(hostel, {
    booking: { arrival, departure: addDays(arrival, 3) },
    ...fields,
  });
}

/** Resolves when `fake` receives its next request, with the function that lets it respond. */
export function suspendNextResponse(fake) {
  return new Promise((resolve) => {
    fake.beforeResponse = () => {
      fake.beforeResponse = null;
      return new Promise((resumeResponse) => resolve(resumeResponse));
    };
  });
}
