import { sql } from "drizzle-orm";

/**
 * Adds a job in `tx`, so the job exists exactly when the transaction commits.
 * @param {object} job
 * @param {object} job.payload Row ids only: payloads are stored as plain text.
 * @param {Date} [job.runAt] Defaults to now.
 * @param {string} [job.key] Replaces a waiting job with the same `name` and `key`.
 */
export async function enqueueJob({ clock }, tx, { name, payload, runAt, key }) {
  // The queue reads the database's clock and handlers read `clock`. A relative delay holds on both.
  const delayMs = runAt ? runAt - clock.now() : 0;

  await tx.execute(sql`
    select graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at => clock_timestamp() + ${delayMs} * interval '1 millisecond',
      job_key => ${key ? `${name}:${key}` : null}
    )
  `);
}
