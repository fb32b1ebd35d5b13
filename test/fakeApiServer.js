import { once } from "node:events";
import express from "express";
import { Server } from "socket.io";

const UUID_PATTERN = /[0-9a-f-]{36}/g;

/** A `responses` value that answers with `status` and an error body. */
export const createErrorResponse = (status, body) => (request, response) => {
  response.status(status);
  return { message: "Fake error", ...body };
};

/**
 * Starts an API with in-memory data and no rules. It records each request in `requests`.
 * @param {object} responses Maps "METHOD /path" to a JSON body, or to `(request, response) => body`.
 *   ":id" in a path matches any UUID. A test may change it while the app runs. Any other call answers 404.
 */
export async function startFakeApiServer(
  responses,
  { isResponding = true } = {},
) {
  const requests = [];
  const notFoundResponse = createErrorResponse(404, {
    code: "ROUTE_NOT_FOUND",
  });

  const app = express().use(express.json());
  app.use(async (request, response) => {
    const operation = `${request.method} ${request.path}`;
    requests.push({
      operation,
      query: { ...request.query },
      body: request.body,
    });

    if (!isResponding) {
      request.socket.destroy();
      return;
    }

    const entry =
      responses[operation] ??
      responses[operation.replace(UUID_PATTERN, ":id")] ??
      notFoundResponse;
    response.json(
      typeof entry === "function" ? await entry(request, response) : entry,
    );
  });

  const httpServer = app.listen(0, "127.0.0.1");
  const io = new Server(httpServer, { serveClient: false });
  await once(httpServer, "listening");

  async function stop() {
    const closed = io.close();
    httpServer.closeAllConnections();
    await closed;
  }

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    responses,
    io,
    listRequests: (operation) =>
      requests.filter((request) => request.operation === operation),
    stop,
  };
}
