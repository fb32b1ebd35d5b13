import { expect, test } from "vitest";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { createHostel } from "../factories/hostels.js";
import { createCommunityGuest } from "../factories/messages.js";
import { buildValidRequest } from "../support/operations/catalogue.js";
import { OPERATIONS } from "../support/operations/openApiOperations.js";
import { createScenario } from "../support/operations/scenario.js";
import { sendOperationRequest } from "../support/operations/sendOperationRequest.js";
import { server } from "../support/testServer.js";
import { ALLOWED_CALLERS } from "./accessTable.js";

const sharedReadOperations = OPERATIONS.filter(
  ({ operationId, method, isPublic }) =>
    method === "get" &&
    !isPublic &&
    ALLOWED_CALLERS[operationId]?.includes("companion"),
);

test.for(sharedReadOperations)(
  "$operationId shows a guest no private data of another guest",
  async (operation) => {
    const hostel = await createHostel(server);
    const scenario = await createScenario(hostel, {
      booking: { room: "Attic 9" },
    });
    const { guest, stayId } = scenario;
    const { fullName, docNumber } = await createConfirmedCheckIn(
      hostel,
      guest,
      { fullName: "Anastasia Lopez" },
    );
    const request = await buildValidRequest(operation, scenario);

    const { text } = await sendOperationRequest(server, operation, {
      ...request,
      user: await createCommunityGuest(hostel),
    });

    const privateValues = [
      guest.email,
      guest.pushToken,
      stayId,
      fullName,
      docNumber,
      "Attic 9",
    ];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  },
);
