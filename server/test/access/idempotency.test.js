import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createHostel, createStaff } from "../factories/hostels.js";
import { buildValidRequest } from "../support/operations/catalogue.js";
import { OPERATIONS } from "../support/operations/openApiOperations.js";
import { createScenario } from "../support/operations/scenario.js";
import { sendOperationRequest } from "../support/operations/sendOperationRequest.js";
import { server } from "../support/testServer.js";

const ID_CONFLICT = { status: 409, body: { code: "ID_CONFLICT" } };

const createOperations = OPERATIONS.filter(({ fields }) =>
  fields.some(({ path }) => path === "body.id"),
);

describe.for(createOperations)("$operationId", (operation) => {
  const sendRequest = (request) =>
    sendOperationRequest(server, operation, request);

  async function buildRequestWithId(hostel, id) {
    const request = await buildValidRequest(
      operation,
      await createScenario(hostel),
    );
    return { ...request, body: { ...request.body, id } };
  }

  test("answers concurrent repeats of one id with the same record", async () => {
    const id = randomUUID();
    const request = await buildRequestWithId(await createHostel(server), id);

    const [first, ...repeats] = await Promise.all(
      [request, request, request].map(sendRequest),
    );

    expect(first).toMatchObject({ status: 201, body: { id } });
    expect(repeats.map(({ body }) => body)).toEqual([first.body, first.body]);
  });

  test("answers ID_CONFLICT to a caller at another hostel", async () => {
    const id = randomUUID();
    await sendRequest(await buildRequestWithId(await createHostel(server), id));

    const response = await sendRequest(
      await buildRequestWithId(await createHostel(server), id),
    );

    expect(response).toMatchObject(ID_CONFLICT);
  });

  test("answers ID_CONFLICT to another caller at the same hostel", async () => {
    const id = randomUUID();
    const hostel = await createHostel(server);
    const manager = await createStaff(hostel, { role: "manager" });
    await sendRequest(await buildRequestWithId(hostel, id));

    const response = await sendRequest(
      await buildRequestWithId({ ...hostel, manager }, id),
    );

    expect(response).toMatchObject(ID_CONFLICT);
  });
});
