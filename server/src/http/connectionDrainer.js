import { once } from "node:events";

function disableKeepAlive(response) {
  if (!response.headersSent) {
    response.setHeader("Connection", "close");
  }
}

/**
 * Returns a function that waits for the responses in progress and then closes every connection of `httpServer`.
 * `httpServer.close()` alone also waits for keep-alive connections and for the WebSockets of unreachable phones.
 */
export function createConnectionDrainer(httpServer) {
  const connections = new Set();
  const responses = new Set();

  httpServer.on("connection", (connection) => {
    connections.add(connection);
    connection.on("close", () => connections.delete(connection));
  });
  httpServer.on("request", (request, response) => {
    responses.add(response);
    response.on("close", () => responses.delete(response));
  });

  return async () => {
    while (responses.size > 0) {
      responses.forEach(disableKeepAlive);
      await Promise.all(
        [...responses].map((response) => once(response, "close")),
      );
    }
    connections.forEach((connection) => connection.destroy());
  };
}
