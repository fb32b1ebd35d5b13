import { EventEmitter, once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { createPool } from "../db/pool.js";

// NOTIFY rejects 8000 bytes, and the adapter's default threshold lets exactly that size through.
export const PAYLOAD_THRESHOLD_BYTES = 7900;

/** Carries the events of `io` between processes. Resolves once the listener has connected. */
export async function attachPostgresAdapter(io, { config, logger }) {
  const logError = (error) =>
    logger.warn({ error }, "Socket adapter connection failed");
  const listenerEvents = new EventEmitter();
  // One connection preserves the order of events.
  const publisherPool = createPool(
    { databaseUrl: config.databaseUrl, databasePoolSize: 1 },
    logger,
  );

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
    query: (text, values) => publisherPool.query(text, values),
    connect: connectListener,
  };
  io.adapter(
    createAdapter(connections, {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      errorHandler: logError,
    }),
  );
  await once(listenerEvents, "connect");

  /** Resolves once the publishing connection has run the statements that are queued now. */
  function waitForPublisher() {
    return publisherPool.connect().then((client) => client.release(), logError);
  }

  async function closePublisher() {
    // `end` discards queued statements. A large event is published only after its queued insert, which this one follows.
    await publisherPool.query("select 1").catch(logError);
    await waitForPublisher();
    await publisherPool.end();
  }

  return { waitForPublisher, closePublisher };
}
