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
