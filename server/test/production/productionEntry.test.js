import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/databases.js";
import { startFakeSmtpServer } from "../../dev/fakeSmtpServer.js";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { connectFakePms } from "../factories/hostels.js";
import { buildPmsBooking } from "../factories/stays.js";
import { createApiClient } from "../factories/users.js";
import { startFakePms } from "../support/fakePms.js";
import {
  runProductionScript,
  startProductionProcess,
} from "../support/productionProcess.js";

const HOSTEL_ARGUMENTS =
  "--name Seaside --timezone Etc/UTC --currency EUR --lat=-34.9 --lng=-56.2 --manager-email marta@example.com".split(
    " ",
  );

/** Runs the operator's three commands on an empty database. */
async function deployServer() {
  const databaseName = `topbunk_test_${randomUUID().slice(0, 8)}`;
  const smtp = await startFakeSmtpServer();
  const pms = await startFakePms();
  const environment = {
    DATABASE_URL: await createDatabase(databaseName),
    SMTP_URL: smtp.url,
  };

  await runProductionScript("src/cli/migrate.js", { environment });
  await runProductionScript("src/cli/createHostel.js", {
    args: HOSTEL_ARGUMENTS,
    environment,
  });
  const { url, stop } = await startProductionProcess(environment);

  onTestFinished(async () => {
    await stop();
    await Promise.all([smtp.stop(), pms.stop(), dropDatabase(databaseName)]);
  });
  return { url, smtp, pms };
}

async function signInByEmail(server, email) {
  await createApiClient(server).post("/auth/code", { email });
  const { body } = await createApiClient(server).post("/auth/verify", {
    email,
    code: server.smtp.getLatestCode(email),
  });
  return createApiClient(server, body.token);
}

test("a PMS booking's check-in returns to the PMS through the production entry", async () => {
  const server = await deployServer();
  const manager = await signInByEmail(server, "marta@example.com");
  const hostel = {
    id: (await manager.get("/me")).body.memberships[0].hostelId,
    server,
    manager,
  };
  const pms = await connectFakePms(hostel);
  const today = new Date().toISOString().slice(0, 10);
  await pms.sendBookings([
    buildPmsBooking({
      pmsBookingId: "P1",
      reference: "HH1",
      arrival: today,
      departure: "2199-01-01",
    }),
  ]);
  const guest = await signInByEmail(server, "ana@example.com");
  const { body: stay } = await guest.post("/stays/join", {
    reference: "HH1",
    surname: "lopez",
  });

  await createConfirmedCheckIn(
    hostel,
    { ...guest, stay },
    { fullName: "Ana Lopez" },
  );

  await expect
    .poll(() => pms.events)
    .toMatchObject([
      {
        type: "checkin.confirmed",
        data: { pmsBookingId: "P1", fullName: "Ana Lopez" },
      },
    ]);
});

test("start-up stops with the name of a missing setting", async () => {
  const startUp = runProductionScript("src/main.js", { environment: {} });

  await expect(startUp).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Setting APP_SECRET is missing or invalid"),
  });
});

test("hostel:create names an invalid option", async () => {
  const command = runProductionScript("src/cli/createHostel.js", {
    args: [...HOSTEL_ARGUMENTS, "--timezone", "Mars/Olympus"],
    environment: {},
  });

  await expect(command).rejects.toMatchObject({
    stderr: expect.stringContaining("Option --timezone is missing or invalid"),
  });
});

test("start-up on an unmigrated database names the command to run", async () => {
  const databaseName = `topbunk_test_${randomUUID().slice(0, 8)}`;
  onTestFinished(() => dropDatabase(databaseName));
  const environment = {
    DATABASE_URL: await createDatabase(databaseName),
    PUBLIC_URL: "http://127.0.0.1",
    APP_SECRET: "a-test-secret-of-at-least-32-characters",
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "hello@example.com",
  };

  const startUp = runProductionScript("src/main.js", { environment });

  await expect(startUp).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Run "npm run db:migrate".'),
  });
});
