import { once } from "node:events";
import net from "node:net";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { createUser, generateEmail } from "../factories/users.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { createDeployment, suspendNextResponse } from "./deployment.js";

const WEBSOCKET_HANDSHAKE = [
  "GET /socket.io/?EIO=4&transport=websocket HTTP/1.1",
  "Host: 127.0.0.1",
  "Connection: Upgrade",
  "Upgrade: websocket",
  "Sec-WebSocket-Version: 13",
  "Sec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==",
  "\r\n",
].join("\r\n");

let deployment;
let serverProcess;

beforeEach(async () => {
  deployment = await createDeployment();
  serverProcess = await deployment.startProcess({
    NODE_OPTIONS: "--import ./test/operations/rejectOnSignal.js",
  });
});
afterEach(() => deployment.stop());

async function openConnection() {
  const connection = net.connect(deployment.port, "127.0.0.1");
  onTestFinished(() => {
    connection.destroy();
  });
  await once(connection, "connect");
  // The server may reset the connection when it stops.
  return connection.on("error", () => {});
}

function waitUntilPortClosed() {
  return expect
    .poll(() => openConnection().catch(({ code }) => code))
    .toBe("ECONNREFUSED");
}

/** Sends `signal` while a request on a keep-alive connection waits for the SMTP server. */
async function stopDuringRequest(signal = "SIGTERM") {
  const emailSuspended = suspendNextResponse(deployment.smtp);
  const request = fetch(`${deployment.url}/auth/code`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ email: generateEmail() }),
  });
  const resumeEmail = await emailSuspended;

  const exited = serverProcess.stop(signal);
  await waitUntilPortClosed();
  resumeEmail();
  return { response: await request, exitCode: await exited };
}

test("SIGTERM completes a request in progress before the process exits", async () => {
  const { response, exitCode } = await stopDuringRequest();

  expect(response.status).toBe(204);
  expect(exitCode).toBe(0);
});

test("an unhandled rejection completes a request in progress and exits with status 1", async () => {
  const { response, exitCode } = await stopDuringRequest("SIGUSR2");

  expect(response.status).toBe(204);
  expect(exitCode).toBe(1);
});

test("a response after SIGTERM ends its keep-alive connection", async () => {
  const { response } = await stopDuringRequest();

  expect(response.headers.get("connection")).toBe("close");
});

test("SIGTERM completes a job in progress before the process exits", async () => {
  const hostel = await createHostel(deployment);
  const emailSuspended = suspendNextResponse(deployment.smtp);
  await hostel.manager.post("/invites", {
    hostelId: hostel.id,
    email: generateEmail(),
    role: "staff",
  });
  const resumeEmail = await emailSuspended;
  let logText = "";
  serverProcess.child.stdout.on("data", (chunk) => (logText += chunk));

  const exited = serverProcess.stop("SIGTERM");
  await expect.poll(() => logText).toContain("Server stopping");
  resumeEmail();
  await exited;

  const { rows } = await deployment.db.execute(
    "select id from graphile_worker.jobs where task_identifier = 'sendInviteEmail'",
  );
  expect(rows).toEqual([]);
});

test("a connection that sent no request does not block the exit", async () => {
  await openConnection();

  expect(await serverProcess.stop("SIGTERM")).toBe(0);
});

test("the WebSocket of an unreachable phone does not block the exit", async () => {
  const connection = await openConnection();
  connection.write(WEBSOCKET_HANDSHAKE);
  const [responseHead] = await once(connection, "data");

  const exitCode = await serverProcess.stop("SIGTERM");

  expect(String(responseHead)).toContain("101 Switching Protocols");
  expect(exitCode).toBe(0);
});

test("a socket reconnects to the process that replaces a stopped one", async () => {
  const socket = await connectSocket(deployment, await createUser(deployment));
  socket.io.reconnection(true);
  const roomsJoined = waitForEvent(socket, "access:update");

  await serverProcess.stop("SIGTERM");
  await deployment.startProcess();
  await roomsJoined;

  expect(socket.connected).toBe(true);
});
