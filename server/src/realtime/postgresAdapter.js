import { EventEmitter, once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { createPublisher } from "./publisher.js";

// NOTIFY rejects 8000 bytes, and the adapter's default threshold lets exactly that size through.
const PAYLOAD_THRESHOLD_BYTES = 7900;

/**
 * Relays the events of `io` between processes. Resolves once the listener has connected,
 * with a function that closes the publishing connection.
 */
export async function attachPostgresAdapter(io, { config, logger }) {
  const logError = (error) =>
    logger.warn({ error }, "Socket adapter connection failed");
  const listenerEvents = new EventEmitter();
  const publisher = createPublisher({ config, logger });

  // The adapter never releases a closed LISTEN client, so that client must not come from a pool.
  async function connectListener() {
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      keepAlive: true,
    });
    client.on("error", logError);
    await client.connect();

    // Events published while no listener was connected are lost. A reconnect makes each client refetch.
    io.sockets.sockets.forEach((socket) => socket.conn.close());
    listenerEvents.emit("connect");
    return Object.assign(client, { release: () => client.end() });
  }

  const connections = {
    query: publisher.query,
    connect: connectListener,
  };
  io.adapter(
    createAdapter(connections, {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      errorHandler: logError,
    }),
  );
  await once(listenerEvents, "connect");
  return publisher.close;
}
