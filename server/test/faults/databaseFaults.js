import { runAdminQuery } from "../../dev/databases.js";

/** Terminates every connection to the deployment's own database. Returns their count. */
export async function terminateConnections({ databaseName }) {
  const { rowCount } = await runAdminQuery(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
    [databaseName],
  );
  return rowCount;
}

export function setConnectionsAllowed({ databaseName }, isAllowed) {
  return runAdminQuery(
    `alter database ${databaseName} allow_connections ${isAllowed}`,
  );
}

/** Stands in for 20 minutes of waiting: far less than the 4 hours after which graphile-worker releases a lock itself. */
export async function skipRetryDelays({ db }) {
  const shift = "interval '20 minutes'";
  await db.execute(
    `update pms_sync_items set next_attempt_at = next_attempt_at - ${shift}`,
  );
  await db.execute(
    `update payments set next_refund_attempt_at = next_refund_attempt_at - ${shift}`,
  );
  // The queue's public functions skip locked jobs.
  await db.execute(
    `update graphile_worker._private_jobs set run_at = run_at - ${shift}, locked_at = locked_at - ${shift}`,
  );
}
