import pg from "pg";
import { expect, test, vi } from "vitest";
import { createHostel } from "../factories/hostels.js";
import { buildValidRequest } from "../support/operations/catalogue.js";
import { OPERATIONS } from "../support/operations/openApiOperations.js";
import { createScenario } from "../support/operations/scenario.js";
import { sendOperationRequest } from "../support/operations/sendOperationRequest.js";
import { server } from "../support/testServer.js";

// The socket adapter and each new connection run these.
const UNRELATED_QUERY_PATTERN = /pg_notify|socket_io_attachments|^set jit/;
const OTHER_LIST_IDS = [
  "getCampaignLinkOptions",
  "getOrderQuote",
  "getStayTimeline",
  "getUnreadCounts",
];
// It has at most one item per trigger.
const FIXED_SIZE_LIST_ID = "listFeedbackPrompts";

const listOperations = OPERATIONS.filter(
  ({ operationId }) =>
    operationId.startsWith("list") || OTHER_LIST_IDS.includes(operationId),
).filter(({ operationId }) => operationId !== FIXED_SIZE_LIST_ID);

/** Adds one item to the list, then requests it. */
async function measureLongerList(operation, scenario) {
  const request = await buildValidRequest(operation, scenario);

  const querySpy = vi.spyOn(pg.Client.prototype, "query");
  const { body } = await sendOperationRequest(server, operation, request);
  const statements = querySpy.mock.calls.map(([query]) => query.text ?? query);
  querySpy.mockRestore();

  return {
    itemCount: Object.values(body).filter(Array.isArray).flat().length,
    queryCount: statements.filter((text) => !UNRELATED_QUERY_PATTERN.test(text))
      .length,
  };
}

test.for(listOperations)(
  "$operationId runs no more queries for more items",
  async (operation) => {
    const scenario = await createScenario(await createHostel(server));

    const shorterList = await measureLongerList(operation, scenario);
    const longerList = await measureLongerList(operation, scenario);

    expect(shorterList.queryCount).toBeGreaterThan(0);
    expect(longerList).toEqual({
      itemCount: shorterList.itemCount + 1,
      queryCount: shorterList.queryCount,
    });
  },
);
