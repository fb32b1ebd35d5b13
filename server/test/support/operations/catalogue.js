import { accountRequests } from "./accountRequests.js";
import { arrivalRequests } from "./arrivalRequests.js";
import { communityRequests } from "./communityRequests.js";
import { extrasRequests } from "./extrasRequests.js";
import { feedbackRequests } from "./feedbackRequests.js";
import { hostelRequests } from "./hostelRequests.js";
import { inboxRequests } from "./inboxRequests.js";
import { notificationRequests } from "./notificationRequests.js";

/**
 * @typedef {object} OperationRequest
 * @property {{ token: string }} [user] The caller.
 * @property {object} [params]
 * @property {object} [query]
 * @property {object} [body]
 * @property {Buffer} [file] The file of a multipart body.
 * @property {string} [webhookSecret] Signs the body.
 */

/** Maps each operationId to `(scenario) => OperationRequest`. */
const REQUEST_BUILDERS = {
  ...accountRequests,
  ...arrivalRequests,
  ...communityRequests,
  ...extrasRequests,
  ...feedbackRequests,
  ...hostelRequests,
  ...inboxRequests,
  ...notificationRequests,
};

/**
 * Creates the records that `operation` needs and returns a request that answers with success.
 * A write needs a new scenario for each call. A list gains one item with each call.
 * @returns {Promise<OperationRequest>} Unless the builder names a `user`, the manager calls an operation that needs a session.
 */
export async function buildValidRequest({ operationId, isPublic }, scenario) {
  const buildRequest = REQUEST_BUILDERS[operationId];
  if (!buildRequest) {
    throw new Error(
      `operationId=${operationId} has no request builder in test/support/operations`,
    );
  }

  return {
    user: isPublic ? undefined : scenario.manager,
    ...(await buildRequest(scenario)),
  };
}
