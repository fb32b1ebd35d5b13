import { afterEach, beforeEach, expect, test } from "vitest";
import { runAdminQuery } from "../../dev/databases.js";
import { findFreePort } from "../../dev/loopbackServer.js";
import { runTransaction } from "../../src/db/transaction.js";
import { createHostel } from "../factories/hostels.js";
import { connectSocket } from "../support/sockets.js";
import {
  createDeployment,
  suspendNextResponse,
} from "../operations/deployment.js";
import {
  setConnectionsAllowed,
  skipRetryDelays,
  terminateConnections,
} from "./databaseFaults.js";

// Each test forces one interleaving that the scenario in invariants.test.js reaches only by chance.
let deployment;
let serverProcess;
let hostel;

beforeEach(async () => {
  deployment = await createDeployment();
  serverProcess = await deployment.startProcess();
  hostel = await createHostel(deployment);
});
afterEach(() => deployment.stop());

const inviteStaff = (email) =>
  hostel.manager.post("/invites", {
    hostelId: hostel.id,
    email,
    role: "staff",
  });

/** Resolves when the job waits for the SMTP server, with the function that lets it continue. */
async function startEmailJob(email) {
  const emailSuspended = suspendNextResponse(deployment.smtp);
  await inviteStaff(email);
  return emailSuspended;
}

async function terminateBlockedConnections() {
  const { rowCount } = await runAdminQuery(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'",
    [deployment.databaseName],
  );
  return rowCount;
}

test("another process sends the email of a killed process", async () => {
  await startEmailJob("mia@example.com");

  await serverProcess.stop("SIGKILL");
  await deployment.startProcess();
  await skipRetryDelays(deployment);

  await expect
    .poll(() => deployment.smtp.listEmailsTo("mia@example.com"))
    .toHaveLength(1);
});

test("a process keeps running jobs after it loses the connection that completes one", async () => {
  const resumeEmail = await startEmailJob("mia@example.com");
  await runTransaction(deployment.db, async (tx) => {
    await tx.execute("select from graphile_worker._private_jobs for update");
    resumeEmail();
    await expect.poll(terminateBlockedConnections).toBeGreaterThan(0);
  });

  await inviteStaff("leo@example.com");

  await expect
    .poll(() => deployment.smtp.listEmailsTo("leo@example.com"))
    .toHaveLength(1);
});

test("a process keeps running jobs after one fails during a database outage", async () => {
  const resumeEmail = await startEmailJob("mia@example.com");
  let logText = "";
  serverProcess.child.stdout.on("data", (chunk) => (logText += chunk));

  await setConnectionsAllowed(deployment, false);
  await terminateConnections(deployment);
  deployment.smtp.isDown = true;
  resumeEmail();
  await expect.poll(() => logText).toContain("Job result was not stored");
  deployment.smtp.isDown = false;
  await setConnectionsAllowed(deployment, true);
  await inviteStaff("leo@example.com");

  await expect
    .poll(() => deployment.smtp.listEmailsTo("leo@example.com"))
    .toHaveLength(1);
});

test("a socket is told to refetch after another process is killed", async () => {
  const peerProcess = await deployment.startProcess({
    PORT: await findFreePort(),
  });
  const socket = await connectSocket(deployment, hostel.manager);

  await peerProcess.stop("SIGKILL");

  await expect
    .poll(() => socket.events.map(({ name }) => name))
    .toEqual(["access:update", "access:update"]);
});
