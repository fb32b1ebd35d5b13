import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/databases.js";
import { createHostel } from "../factories/hostels.js";
import { createJpeg, uploadImage } from "../factories/images.js";
import { createApiClient, getResponseBody } from "../factories/users.js";
import { buildValidRequest } from "../support/operations/catalogue.js";
import { OPERATIONS } from "../support/operations/openApiOperations.js";
import { createScenario } from "../support/operations/scenario.js";
import { sendOperationRequest } from "../support/operations/sendOperationRequest.js";
import { startServerWithFakeClock } from "../support/startServerWithFakeClock.js";
import { server } from "../support/testServer.js";

const READ_OPERATIONS = OPERATIONS.filter(
  ({ method, isPublic }) => method === "get" && !isPublic,
);

/** Runs the backup and restore commands of docs/operations.md, and starts a server on the new database. */
async function startRestoredServer() {
  const databaseName = `topbunk_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const dump = execFileSync(
    "pg_dump",
    ["--format=custom", server.databaseUrl],
    { maxBuffer: Infinity },
  );
  execFileSync(
    "pg_restore",
    ["--no-owner", "--single-transaction", "--dbname", databaseUrl],
    { input: dump },
  );

  const restoredServer = await startServerWithFakeClock({
    databaseUrl,
    settings: { PUBLIC_URL: server.url },
  });
  onTestFinished(restoredServer.stop);
  return restoredServer;
}

test("a restored database answers every authenticated read with the same data", async () => {
  const reads = [];
  for (const operation of READ_OPERATIONS) {
    const scenario = await createScenario(await createHostel(server));
    const request = await buildValidRequest(operation, scenario);
    const { text } = await sendOperationRequest(server, operation, request);
    reads.push({ operation, request, text });
  }

  const restoredServer = await startRestoredServer();

  for (const { operation, request, text } of reads) {
    const response = await sendOperationRequest(
      restoredServer,
      operation,
      request,
    );
    expect(response, operation.operationId).toMatchObject({
      status: 200,
      text,
    });
  }
});

test("a restored database serves the same image bytes", async () => {
  const imageUrl = await uploadImage(
    await createHostel(server),
    await createJpeg(),
  );
  const expectedBytes = await getResponseBody(
    createApiClient(server).get(imageUrl),
  );

  const restoredServer = await startRestoredServer();

  expect(
    await getResponseBody(createApiClient(restoredServer).get(imageUrl)),
  ).toEqual(expectedBytes);
});

test("a restored database runs the jobs that were waiting", async () => {
  const { id: hostelId, manager } = await createHostel(server);
  await manager.post("/invites", {
    hostelId,
    email: "mia@example.com",
    role: "staff",
  });
  const restoredServer = await startRestoredServer();

  await restoredServer.runJobs();

  expect(restoredServer.smtp.listEmailsTo("mia@example.com")).toHaveLength(1);
});
