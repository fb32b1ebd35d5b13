import { randomInt } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import getPort from "get-port";

/** Picks below the ephemeral range, where an outgoing connection could take the port before it is bound. */
export function findFreePort() {
  return getPort({
    host: "127.0.0.1",
    port: Array.from({ length: 10 }, () => randomInt(11_000, 32_000)),
  });
}

/** Serves `requestListener` on a loopback port. Port 0 picks a free one. */
export async function startLoopbackServer(requestListener, port = 0) {
  const httpServer = http.createServer(requestListener);
  await once(httpServer.listen(port, "127.0.0.1"), "listening");

  async function stop() {
    httpServer.close();
    httpServer.closeAllConnections();
    await once(httpServer, "close");
  }

  return {
    httpServer,
    url: `http://127.0.0.1:${httpServer.address().port}`,
    stop,
  };
}
