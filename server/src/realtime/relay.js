import { PAYLOAD_THRESHOLD_BYTES } from "./postgresAdapter.js";

const RELAY_EVENT = "relay:calls";
// Leaves room for the adapter's own fields. A larger batch would go through a table, and later ones could overtake it.
const MAX_BATCH_BYTES = PAYLOAD_THRESHOLD_BYTES - 200;

/** Returns how many of the first `calls` fit in one batch. A single larger call is a batch of its own. */
function getBatchSize(calls) {
  let byteCount = 0;
  for (const [index, call] of calls.entries()) {
    byteCount += Buffer.byteLength(`${JSON.stringify(call)},`);
    if (byteCount > MAX_BATCH_BYTES) {
      return Math.max(index, 1);
    }
  }
  return calls.length;
}

/**
 * Calls the functions of `handlers` on the other processes, in order. With a round trip per call, the one
 * publishing connection would fall behind the request pool, so the calls that wait for it share an event.
 */
export function createRelay(io, { handlers, waitForPublisher }) {
  const pendingCalls = [];
  let publishing;

  async function publishPendingCalls() {
    while (pendingCalls.length > 0) {
      await waitForPublisher();
      const batch = pendingCalls.splice(0, getBatchSize(pendingCalls));
      io.serverSideEmit(RELAY_EVENT, batch);
    }
  }

  io.on(RELAY_EVENT, (batch) =>
    batch.forEach(([handlerName, argument]) => handlers[handlerName](argument)),
  );

  return {
    /** `argument` is sent as JSON. Above MAX_BATCH_BYTES, the call can arrive after later ones. */
    callPeers(handlerName, argument) {
      pendingCalls.push([handlerName, argument]);
      if (pendingCalls.length === 1) {
        publishing = publishPendingCalls();
      }
    },

    /** Resolves once the adapter has every call. */
    flushCalls: () => publishing,
  };
}
