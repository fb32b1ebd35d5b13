import { sql } from "drizzle-orm";
import { runOnce } from "graphile-worker";
import { findFreePort } from "../../dev/loopbackServer.js";
import { startServerWithFakes } from "../../dev/startServerWithFakes.js";
import { addDuration } from "../../src/calendar.js";
import { rateLimits } from "../../src/db/schema/infrastructure.js";
import { createRunnerOptions } from "../../src/jobs/jobRunner.js";
import { jobs } from "../../src/modules/index.js";
import { createFakeClock } from "./fakeClock.js";

/** Thursday 2030-03-14, 12:00 in the factories' default time zone, America/Montevideo. */
const DEFAULT_TEST_TIME = "2030-03-14T15:00:00Z";

// graphile-worker waits until each job's result is stored only when it batches those writes.
const RUN_ONCE_PRESET = {
  worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 },
};

/** Starts the server on a free port. Unless `settings` has JOB_CONCURRENCY, jobs run only on `runJobs`. */
export async function startServerWithFakeClock({
  databaseUrl,
  settings,
  dependencies,
  isClockRunning,
}) {
  const port = await findFreePort();
  const clock = createFakeClock(DEFAULT_TEST_TIME, {
    isRunning: isClockRunning,
  });

  const server = await startServerWithFakes({
    settings: {
      DATABASE_URL: databaseUrl,
      PORT: port,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      JOB_CONCURRENCY: 0,
      ...settings,
    },
    dependencies: { clock, ...dependencies },
  });
  const { context, db } = server;

  /** Sets the clock. The job queue and the rate limiter read real time, so their deadlines shift instead. */
  async function setTime(time) {
    const shiftMs = new Date(time) - clock.now();
    clock.setTime(time);

    await db
      .update(rateLimits)
      .set({ expire: sql`${rateLimits.expire} - ${shiftMs}` });
    await db.execute(sql`
      select graphile_worker.reschedule_jobs(array[id], run_at => run_at - ${shiftMs} * interval '1 millisecond')
      from graphile_worker.jobs
    `);
  }

  /** Discards the jobs and rate limit counters of earlier tests and restores the default time. */
  async function reset() {
    await db.execute(
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
    );
    await db.delete(rateLimits);
    clock.setTime(DEFAULT_TEST_TIME);
    server.smtp.isDown = false;
  }

  /** Runs the jobs that are due. */
  const runJobs = () =>
    runOnce({ ...createRunnerOptions(context, jobs), preset: RUN_ONCE_PRESET });

  /** Runs every cron job once, then the jobs that are due. */
  async function runCronJobs() {
    for (const job of jobs.filter(({ cron }) => cron)) {
      await job.handle(context, {});
    }
    await runJobs();
  }

  const advanceTime = (duration) => setTime(addDuration(clock.now(), duration));
  return {
    ...server,
    databaseUrl,
    clock,
    setTime,
    advanceTime,
    runJobs,
    runCronJobs,
    reset,
  };
}
