import { sql } from "drizzle-orm";
import { createDb } from "./pool.js";

const DEADLOCK_DETECTED = "40P01";
const MAX_ATTEMPT_COUNT = 3;

const commitCallbacksByTransaction = new WeakMap();

/** Drizzle's `db.transaction` is not used on the pool, because it leaks the connection when BEGIN fails. */
async function attemptTransaction(db, callback) {
  const commitCallbacks = [];
  const client = await db.$client.connect();

  const result = await createDb(client)
    .transaction((tx) => {
      commitCallbacksByTransaction.set(tx, commitCallbacks);
      return callback(tx);
    })
    .finally(() => client.release());

  commitCallbacks.forEach((commitCallback) => commitCallback());
  return result;
}

/**
 * Runs `callback(tx)` in a READ COMMITTED transaction. The callback must query through `tx` only:
 * a query on the pool can wait forever for a connection that other transactions hold.
 * It runs again when PostgreSQL aborts it to end a deadlock, so other effects belong in runAfterCommit.
 */
export async function runTransaction(db, callback) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(db, callback);
    } catch (error) {
      const isDeadlock = error.cause?.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/** Calls the synchronous `callback` once `tx` has committed, and never after a rollback. */
export function runAfterCommit(tx, callback) {
  commitCallbacksByTransaction.get(tx).push(callback);
}

/** Serializes the transactions that pass the same `key`. For cases with no row to lock. */
export async function acquireAdvisoryLock(tx, key) {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}
