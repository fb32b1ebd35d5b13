import { sql } from "drizzle-orm";
import { Gauge } from "prom-client";

// Every process reports the same values for these.
const QUERY_GAUGES = [
  {
    name: "topbunk_job_queue_age_seconds",
    help: "Time for which the oldest due job has waited for a worker",
    query: sql`
      select coalesce(extract(epoch from now() - min(run_at)), 0) as value
      from graphile_worker.jobs
      where run_at <= now() and locked_at is null and attempts < max_attempts
    `,
  },
  {
    name: "topbunk_retrying_jobs",
    help: "Jobs that failed and have attempts left",
    query: sql`
      select count(*) as value
      from graphile_worker.jobs
      where last_error is not null and attempts < max_attempts
    `,
  },
  {
    name: "topbunk_failed_pms_sync_items",
    help: "Events of connected hostels that used every delivery attempt",
    query: sql`
      select count(*) as value
      from pms_connections join pms_sync_items using (hostel_id)
      where status = 'failed'
    `,
  },
  {
    name: "topbunk_pending_refunds",
    help: "Refunds that the payment gateway has not confirmed",
    query: sql`select count(*) as value from payments where status = 'refund_pending'`,
  },
];

/** Returns NaN when `query` fails, so that a database outage leaves the other metrics readable. */
async function readGaugeValue({ db, logger }, { name, query }) {
  try {
    const { rows } = await db.execute(query);
    return Number(rows[0].value);
  } catch (error) {
    logger.warn({ error, metricName: name }, "Metric query failed");
    return NaN;
  }
}

export function registerDatabaseMetrics(registry, context) {
  for (const { name, help, query } of QUERY_GAUGES) {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await readGaugeValue(context, { name, query }));
      },
    });
  }
}
