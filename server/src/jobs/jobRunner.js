import { Logger, parseCronItems, run } from "graphile-worker";
import { releaseExpiredJobLocks } from "./jobQueue.js";

export const EVERY_MINUTE = "* * * * *";
export const EVERY_HOUR = "0 * * * *";

const POLL_INTERVAL_MS = 1000;
const LOG_METHODS = {
  error: "error",
  warning: "warn",
  info: "debug",
  debug: "debug",
};

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {(context: object, payload: object) => Promise<void>} handle Must be idempotent.
 * @property {string} [cron] Also runs the job on this schedule, once across all processes.
 */

export function createWorkerLogger(logger) {
  return new Logger(
    () => (level, message) => logger[LOG_METHODS[level]](message),
  );
}

/**
 * graphile-worker does not await the query that stores a job's result, so a database outage makes it an unhandled rejection.
 * The process stays healthy, and releaseExpiredJobLocks runs that job again.
 */
export function isJobResultWriteError(error) {
  return /\bbatch(Complete|Fail)Jobs\b/.test(error?.stack);
}

function createTask(context, job) {
  return async (payload) => {
    try {
      await job.handle(context, payload);
    } catch (error) {
      // graphile-worker logs and stores the thrown message, which can contain query parameters.
      context.logger.error({ error, jobName: job.name }, "Job failed");
      throw new Error(`job=${job.name} failed`);
    }
  };
}

export function createRunnerOptions(context, jobs) {
  return {
    pgPool: context.db.$client,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, createTask(context, job)]),
    ),
  };
}

export function startJobRunner(context, moduleJobs) {
  const jobs = [
    ...moduleJobs,
    {
      name: "releaseExpiredJobLocks",
      cron: EVERY_MINUTE,
      handle: releaseExpiredJobLocks,
    },
  ];
  const cronItems = jobs
    .filter((job) => job.cron)
    .map((job) => ({
      task: job.name,
      match: job.cron,
      options: { maxAttempts: 1 },
    }));

  return run({
    ...createRunnerOptions(context, jobs),
    concurrency: context.config.jobConcurrency,
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: parseCronItems(cronItems),
  });
}
