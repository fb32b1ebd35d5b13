import { mapValues } from "lodash-es";
import { expect, test } from "vitest";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createBooking, createGuest, joinBooking } from "../factories/stays.js";
import { createUser } from "../factories/users.js";
import { buildValidRequest } from "../support/operations/catalogue.js";
import { OPERATIONS } from "../support/operations/openApiOperations.js";
import { createScenario } from "../support/operations/scenario.js";
import { sendOperationRequest } from "../support/operations/sendOperationRequest.js";
import { server } from "../support/testServer.js";
import { ALLOWED_CALLERS } from "./accessTable.js";

const otherHostel = await createHostel(server);

function endOwnerStay({ guest }) {
  server.clock.setTime(guest.stay.accessEndsAt);
  return guest;
}

async function createPastGuest({ hostel }) {
  const guest = await createGuest(hostel);
  const { reference } = guest.stay.booking;
  await createBooking(hostel, {
    reference,
    arrival: "2030-03-01",
    departure: "2030-03-04",
  });
  return guest;
}

const CALLER_FACTORIES = {
  nobody: () => undefined,
  userWithoutStay: () => createUser(server),
  otherManager: () => createStaff(otherHostel, { role: "manager" }),
  companion: ({ hostel, guest }) =>
    joinBooking(hostel, guest.stay.booking, { communityRulesAccepted: true }),
  owner: ({ guest }) => guest,
  staff: ({ hostel }) => createStaff(hostel),
  manager: ({ hostel }) => createStaff(hostel, { role: "manager" }),
  // Last, because it moves the clock. That would also expire the code or link of a public operation.
  expiredGuest: (scenario, { isPublic }) =>
    isPublic ? createPastGuest(scenario) : endOwnerStay(scenario),
};

function getOutcome({ status, text }) {
  if (status < 400) {
    return "allowed";
  }
  const refusals = { 401: "unauthenticated", 403: "refused", 404: "refused" };
  return refusals[status] ?? `${status} ${text}`;
}

function getExpectedOutcome({ operationId }, callerName) {
  if (ALLOWED_CALLERS[operationId].includes(callerName)) {
    return "allowed";
  }
  return callerName === "nobody" ? "unauthenticated" : "refused";
}

async function callAsEveryCaller(operation) {
  const hostel = await createHostel(server);
  const outcomes = {};
  let scenario;
  let request;

  for (const [callerName, createCaller] of Object.entries(CALLER_FACTORIES)) {
    if (!request) {
      scenario = await createScenario(hostel);
      request = await buildValidRequest(operation, scenario);
    }

    const user = await createCaller(scenario, operation);
    outcomes[callerName] = getOutcome(
      await sendOperationRequest(server, operation, { ...request, user }),
    );

    // A write changes its records and a public link works once, so the next caller needs a new request.
    const isRepeatable = operation.method === "get" && !operation.isPublic;
    if (outcomes[callerName] === "allowed" && !isRepeatable) {
      request = undefined;
    }
  }
  return outcomes;
}

test("the table has one row for each operation of openapi.json", () => {
  expect(Object.keys(ALLOWED_CALLERS).sort()).toEqual(
    OPERATIONS.map(({ operationId }) => operationId).sort(),
  );
});

test.for(OPERATIONS)(
  "$operationId allows only the callers of its row",
  async (operation) => {
    const outcomes = await callAsEveryCaller(operation);

    expect(outcomes).toEqual(
      mapValues(CALLER_FACTORIES, (factory, callerName) =>
        getExpectedOutcome(operation, callerName),
      ),
    );
  },
);
