import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";

/** Forwards each TCP connection on `port` to the next of `backendPorts`. It has no health check, so clients meet each outage. */
export async function startLoadBalancer({ port, backendPorts }) {
  let connectionCount = 0;

  const tcpServer = net.createServer((client) => {
    connectionCount += 1;
    const backendPort = backendPorts[connectionCount % backendPorts.length];
    const backend = net.connect(backendPort, "127.0.0.1");
    pipeline(client, backend, client, () => client.destroy());
  });
  await once(tcpServer.listen(port, "127.0.0.1"), "listening");

  return { stop: () => tcpServer.close() };
}
