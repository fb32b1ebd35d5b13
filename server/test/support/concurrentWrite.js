import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { runTransaction } from "../../src/db/transaction.js";

async function countLockWaiters(db) {
  const { rowCount } = await db.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `);
  return rowCount;
}

/** Runs `write(tx)`, starts `request`, and commits once that request waits for a lock. Returns its response. */
export async function sendDuringWrite({ db }, { write, request }) {
  let responsePromise;

  await runTransaction(db, async (tx) => {
    await write(tx);
    responsePromise = Promise.resolve(request);
    await expect.poll(() => countLockWaiters(db)).toBe(1);
  });
  return responsePromise;
}

/**
 * Starts `requests` in order and blocks their writes to `tables` until each one waits for a lock.
 * A check that no lock protects then runs before any of the writes. Returns the responses.
 */
export async function sendConcurrently({ db }, { tables, requests }) {
  const responsePromises = [];

  await runTransaction(db, async (tx) => {
    await tx.execute(sql`lock ${sql.join(tables, sql`, `)} in share mode`);
    for (const request of requests) {
      responsePromises.push(Promise.resolve(request));
      await expect
        .poll(() => countLockWaiters(db))
        .toBe(responsePromises.length);
    }
  });
  return Promise.all(responsePromises);
}
