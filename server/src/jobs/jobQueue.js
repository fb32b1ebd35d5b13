import { sql } from "drizzle-orm";

export const LOW_PRIORITY = 1;

// Far longer than a job runs, because each outgoing call times out after 10 s.
const LOCK_TIMEOUT_SECONDS = 120;

/**
 * Adds a job in `tx`, so the job exists exactly when the transaction commits.
 * @param {object} job
 * @param {object} job.payload Row ids only: payloads are stored as plain text.
 * @param {Date} [job.runAt] Defaults to now.
 * @param {string} [job.key] Replaces a waiting job with the same `name` and `key`.
 * @param {number} [job.priority] Of the jobs that are due, those with the lowest number run first.
 */
export async function enqueueJob(
  { clock },
  tx,
  { name, payload, runAt, key, priority = 0 },
) {
  // The queue reads the database's clock and handlers read `clock`. A relative delay holds on both.
  const delayMs = runAt ? runAt - clock.now() : 0;

  await tx.execute(sql`
    select graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at => clock_timestamp() + ${delayMs} * interval '1 millisecond',
      job_key => ${key ? `${name}:${key}` : null},
      priority => ${priority}
    )
  `);
}

/**
 * Releases the jobs of a killed process, which graphile-worker keeps locked for 4 hours.
 * A live process that could not record a job's result loses its other locks too, so a job can run twice.
 */
export async function releaseExpiredJobLocks({ db }) {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - ${LOCK_TIMEOUT_SECONDS} * interval '1 second'
    ))
  `);
}
