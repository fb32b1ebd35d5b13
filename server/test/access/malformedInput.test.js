import fc from "fast-check";
import { cloneDeep, memoize, set } from "lodash-es";
import { expect, test } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { buildValidRequest } from "../support/operations/catalogue.js";
import { OPERATIONS } from "../support/operations/openApiOperations.js";
import { createScenario } from "../support/operations/scenario.js";
import { sendOperationRequest } from "../support/operations/sendOperationRequest.js";
import { server } from "../support/testServer.js";
import {
  createCorruptFileArbitrary,
  listEdgeValues,
  valueArbitrary,
} from "./inputValues.js";

const RANDOM_RUNS_PER_FIELD = 3;
const BYTES_PER_MEGABYTE = 1024 * 1024;

fc.configureGlobal({ seed: 20300314, endOnFailure: true });

const operationsWithInput = OPERATIONS.filter(
  ({ fields }) => fields.length > 0,
);
const uploadOperations = OPERATIONS.filter(
  ({ mediaType }) => mediaType === "multipart/form-data",
);
const jsonOperations = OPERATIONS.filter(
  ({ mediaType }) => mediaType === "application/json",
);
const textBodyOperations = OPERATIONS.filter(({ mediaType }) =>
  mediaType?.startsWith("application/"),
);

async function buildRequest(operation, hostel) {
  return buildValidRequest(operation, await createScenario(hostel));
}

test.for(operationsWithInput)(
  "$operationId answers no field value with a server error",
  async (operation) => {
    const { fields } = operation;
    const hostel = await createHostel(server);
    const examples = fields.flatMap((field) =>
      listEdgeValues(field).map((value) => [field.path, value]),
    );
    let validRequest;

    async function checkFieldValue(fieldPath, value) {
      validRequest ??= await buildRequest(operation, hostel);

      const response = await sendOperationRequest(
        server,
        operation,
        set(cloneDeep(validRequest), fieldPath, value),
      );

      expect(response.status).toBeLessThan(500);
      // After an accepted write, a state conflict would stop the next value before it is stored.
      if (response.status < 400 && operation.method !== "get") {
        validRequest = undefined;
      }
    }

    const pathArbitrary = fc.constantFrom(...fields.map(({ path }) => path));
    await fc.assert(
      fc.asyncProperty(pathArbitrary, valueArbitrary, checkFieldValue),
      {
        examples,
        numRuns: examples.length + RANDOM_RUNS_PER_FIELD * fields.length,
      },
    );
  },
);

// The body is refused before any record is read, so these tests can share their set-up.
const sharedHostel = await createHostel(server);
const getSharedRequest = memoize((operation) =>
  buildRequest(operation, sharedHostel),
);

test.for(jsonOperations)(
  "$operationId answers 400 to truncated JSON",
  async (operation) => {
    const request = await getSharedRequest(operation);

    const response = await sendOperationRequest(server, operation, {
      ...request,
      rawBody: "[".repeat(100_000),
    });

    expect(response).toMatchObject({
      status: 400,
      body: { code: "MALFORMED_REQUEST" },
    });
  },
);

test.for(textBodyOperations)(
  "$operationId answers 413 to an oversized body",
  async (operation) => {
    const request = await getSharedRequest(operation);
    const megabyteCount = request.webhookSecret ? 6 : 0.5;

    const response = await sendOperationRequest(server, operation, {
      ...request,
      body: {
        ...request.body,
        padding: "x".repeat(megabyteCount * BYTES_PER_MEGABYTE),
      },
    });

    expect(response).toMatchObject({
      status: 413,
      body: { code: "PAYLOAD_TOO_LARGE" },
    });
  },
);

test.for(uploadOperations)(
  "$operationId answers 413 to a file of 11 MB",
  async (operation) => {
    const request = await getSharedRequest(operation);

    const response = await sendOperationRequest(server, operation, {
      ...request,
      file: Buffer.alloc(11 * BYTES_PER_MEGABYTE),
    });

    expect(response).toMatchObject({
      status: 413,
      body: { code: "FILE_TOO_LARGE" },
    });
  },
);

test.for(uploadOperations)(
  "$operationId answers no corrupt file with a server error",
  async (operation) => {
    const request = await buildRequest(operation, await createHostel(server));

    async function checkFile(file) {
      const response = await sendOperationRequest(server, operation, {
        ...request,
        file,
      });

      expect(response.status).toBeLessThan(500);
    }

    await fc.assert(
      fc.asyncProperty(createCorruptFileArbitrary(request.file), checkFile),
      { numRuns: 40 },
    );
  },
);
