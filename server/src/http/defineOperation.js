/**
 * Declares one HTTP operation. The same declaration drives routing, validation and openapi.json.
 *
 * @param {object} operation
 * @param {"get" | "post" | "put" | "patch" | "delete"} operation.method
 * @param {string} operation.path Express path, such as "/checkins/:id".
 * @param {string} operation.operationId Also the name of the app's generated endpoint.
 * @param {string} operation.summary
 * @param {string[]} operation.tags The app's cache tags: what a GET reads, or what another method changes.
 * @param {boolean} [operation.isPublic] Skips the session check.
 * @param {Function} [operation.isCompletedForToken] `(context, token) => boolean`, for a token without a session. True answers `status` instead of 401.
 * @param {object} [operation.params] Zod schema, as are `query`, `body` and `response`.
 * @param {"json" | "form" | "multipart" | "webhook"} [operation.bodyFormat]
 * @param {number} [operation.maxFileMegabytes] Required for "multipart".
 * @param {Function} [operation.findWebhookSecret] Required for "webhook": `(context, params) => secret`.
 * @param {string} [operation.responseMediaType] For a response that is not JSON, which `handle` sends itself.
 * @param {number} [operation.status] Defaults to 200, or to 204 for an operation with no response.
 * @param {Function} operation.handle `(context, { caller, params, query, body, request, response }) => result`.
 */
export function defineOperation(operation) {
  const hasResponseBody = Boolean(
    operation.response ?? operation.responseMediaType,
  );

  return {
    isPublic: false,
    bodyFormat: "json",
    status: hasResponseBody ? 200 : 204,
    ...operation,
  };
}
