import { createPool } from "../db/pool.js";

// The statement with which @socket.io/postgres-adapter publishes each event.
const NOTIFY_SQL = "SELECT pg_notify($1, $2)";
const NOTIFY_BATCH_SQL =
  "select pg_notify(channel, payload) from unnest($1::text[], $2::text[]) as events (channel, payload)";

/**
 * Returns the `query` function of the socket adapter. It uses one connection, which preserves the order of events.
 * With a round trip per event, that connection would fall behind the request pool and time out,
 * so the events that arrive during one statement share the next.
 */
export function createPublisher({ config, logger }) {
  const pool = createPool(
    { databaseUrl: config.databaseUrl, databasePoolSize: 1 },
    logger,
  );
  const channels = [];
  const payloads = [];
  let lastBatch = Promise.resolve();

  const logError = (error) =>
    logger.warn({ error }, "Socket event publishing failed");
  const publishBatch = () =>
    pool
      .query(NOTIFY_BATCH_SQL, [channels.splice(0), payloads.splice(0)])
      .catch(logError);

  function publishEvent([channel, payload]) {
    if (payloads.length === 0) {
      lastBatch = lastBatch.then(publishBatch);
    }
    channels.push(channel);
    payloads.push(payload);
    return lastBatch;
  }

  return {
    query: (text, values) =>
      text === NOTIFY_SQL ? publishEvent(values) : pool.query(text, values),

    async close() {
      // `end` discards queued queries. A large event is published only after its queued insert, which this one follows.
      await pool.query("select 1").catch(logError);
      await lastBatch;
      await pool.end();
    },
  };
}
