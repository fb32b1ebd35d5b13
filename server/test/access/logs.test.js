import { sql } from "drizzle-orm";
import { afterAll, beforeEach, expect, onTestFinished, test } from "vitest";
import { generateToken } from "../../src/keyring.js";
import { createLogger } from "../../src/logger.js";
import { createHostel } from "../factories/hostels.js";
import { buildValidRequest } from "../support/operations/catalogue.js";
import {
  findOperation,
  OPERATIONS,
} from "../support/operations/openApiOperations.js";
import { createScenario } from "../support/operations/scenario.js";
import { sendOperationRequest } from "../support/operations/sendOperationRequest.js";
import { startTestServer } from "../support/startTestServer.js";

const SECRET_PATTERNS = {
  token: /[\w-]{43}/,
  webhookSecret: /whsec_/,
  signInCode: /\b\d{6}\b/,
  email: /(@|%40)example\.com/,
  docNumber: /XDB482913|QRT771204/,
  birthDate: /1999-05-03|1998-11-20/,
};

let logEntries = [];
const logger = createLogger("info", {
  write: (line) => logEntries.push(JSON.parse(line)),
});
const server = await startTestServer({ dependencies: { logger } });
const hostel = await createHostel(server);

beforeEach(async () => {
  await server.reset();
  logEntries = [];
});
afterAll(server.stop);

function listLoggedSecrets() {
  const lines = logEntries.map(({ pid, hostname, ...entry }) =>
    JSON.stringify(entry),
  );
  return Object.entries(SECRET_PATTERNS).flatMap(([name, pattern]) =>
    lines
      .filter((line) => pattern.test(line))
      .map((line) => `${name} in ${line}`),
  );
}

function waitForLogEntry(fields) {
  return expect
    .poll(() => logEntries)
    .toContainEqual(expect.objectContaining(fields));
}

async function buildRequest(operation) {
  return buildValidRequest(
    operation,
    await createScenario(hostel, { pushToken: generateToken() }),
  );
}

/** PostgreSQL quotes the rejected row in its error, and Drizzle adds the query parameters. */
async function rejectWrites(tableName) {
  const table = sql.identifier(tableName);
  await server.db.execute(
    sql`alter table ${table} add constraint rejects_writes check (false) not valid`,
  );
  onTestFinished(() =>
    server.db.execute(sql`alter table ${table} drop constraint rejects_writes`),
  );
}

test.for(OPERATIONS)(
  "$operationId logs no secret for a malformed, valid or repeated request",
  async (operation) => {
    const request = await buildRequest(operation);
    const truncatedBody =
      request.body && JSON.stringify(request.body).slice(0, -1);

    await sendOperationRequest(server, operation, {
      ...request,
      rawBody: truncatedBody,
    });
    await sendOperationRequest(server, operation, request);
    const { status } = await sendOperationRequest(server, operation, request);

    await waitForLogEntry({ operationId: operation.operationId, status });
    expect(listLoggedSecrets()).toEqual([]);
  },
);

test.each([
  ["sendSignInCode", "sign_in_codes"],
  ["verifySignInCode", "users"],
  ["verifyPlatformSignIn", "sessions"],
  ["createInvite", "invites"],
  ["createJoinToken", "join_tokens"],
  ["submitCheckIn", "check_ins"],
  ["confirmCheckIn", "pms_sync_items"],
  ["connectPms", "pms_connections"],
])(
  "%s logs no secret when its write to %s fails",
  async (operationId, tableName) => {
    const operation = findOperation(operationId);
    const request = await buildRequest(operation);
    await rejectWrites(tableName);

    await sendOperationRequest(server, operation, request);

    await waitForLogEntry({ operationId, msg: "Request failed" });
    expect(listLoggedSecrets()).toEqual([]);
  },
);

test.each([
  ["sendSignInCode", "Request failed"],
  ["createInvite", "Job failed"],
])(
  "%s logs no secret when its email is rejected",
  async (operationId, expectedMessage) => {
    const operation = findOperation(operationId);
    const request = await buildRequest(operation);
    server.smtp.isDown = true;

    await sendOperationRequest(server, operation, request);
    await server.runJobs();

    await waitForLogEntry({ msg: expectedMessage });
    expect(listLoggedSecrets()).toEqual([]);
  },
);
