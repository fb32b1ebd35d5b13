import { once } from "node:events";
import { createApp } from "./app.js";
import { assertDatabaseMigrated } from "./db/migrate.js";
import { createDb, createPool } from "./db/pool.js";
import { createConnectionDrainer } from "./http/connectionDrainer.js";
import { createHttpServer } from "./http/httpServer.js";
import { createRateLimiter } from "./http/rateLimiter.js";
import { startJobRunner } from "./jobs/jobRunner.js";
import { createKeyring } from "./keyring.js";
import { startMetricsServer } from "./metrics/metricsServer.js";
import { assertStoredValuesDecrypt } from "./modules/encryption/encryption.service.js";
import { jobs, roomResolvers } from "./modules/index.js";
import { createRealtime } from "./realtime/realtime.js";

// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that this server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/**
 * Starts HTTP, sockets, the job runner and the metrics listener.
 * @param {object} dependencies `config`, `logger` and the result of createAdapters.
 * @param {boolean} [dependencies.validatesResponses] Checks every JSON response against its schema.
 * @returns `context`, which every service takes as its first argument, the bound `port`, and `stop`.
 */
export async function startServer({ createPushSender, ...dependencies }) {
  const { config, logger, clock } = dependencies;
  const pool = createPool(config, logger);
  // Also stops start-up when DATABASE_URL is wrong. The socket adapter would retry forever.
  await assertDatabaseMigrated(pool);

  const db = createDb(pool);
  const keyring = createKeyring(config.appSecret, config.fallbackAppSecret);
  await assertStoredValuesDecrypt({ db, keyring });

  const realtime = await createRealtime(
    { config, db, clock, logger },
    roomResolvers,
  );
  const context = {
    ...dependencies,
    db,
    keyring,
    realtime,
    rateLimiter: createRateLimiter({ pool, keyring }),
    pushSender: createPushSender(realtime),
  };

  const jobRunner =
    config.jobConcurrency > 0 ? await startJobRunner(context, jobs) : null;

  const httpServer = createHttpServer(createApp(context));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  realtime.attach(httpServer);
  const drainConnections = createConnectionDrainer(httpServer);
  const metricsServer = config.metricsPort
    ? await startMetricsServer(context, httpServer)
    : null;
  await once(httpServer.listen(config.port, config.host), "listening");

  async function stop() {
    await jobRunner?.stop();
    await Promise.all([realtime.close(), drainConnections()]);
    await metricsServer?.stop();
    await pool.end();
  }

  return { context, port: httpServer.address().port, stop };
}
