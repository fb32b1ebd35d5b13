import { once } from "node:events";
import { createApp } from "./app.js";
import { createDb, createPool } from "./db/pool.js";
import { createHttpServer } from "./http/httpServer.js";
import { createRateLimiter } from "./http/rateLimiter.js";
import { startJobRunner } from "./jobs/jobRunner.js";
import { createKeyring } from "./keyring.js";
import { jobs, roomResolvers } from "./modules/index.js";
import { createRealtime } from "./realtime/realtime.js";

/**
 * Starts HTTP, sockets and the job runner.
 * @param {object} dependencies `config`, `logger` and the result of createAdapters.
 * @param {boolean} [dependencies.validatesResponses] Checks every JSON response against its schema.
 * @returns `context`, which every service takes as its first argument, the bound `port`, and `stop`.
 */
export async function startServer({ createPushSender, ...dependencies }) {
  const { config, logger, clock } = dependencies;
  const pool = createPool(config, logger);
  // Stops start-up when DATABASE_URL is wrong. The socket adapter would retry forever.
  await pool.query("select 1");

  const db = createDb(pool);
  const keyring = createKeyring(config.appSecret);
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
  realtime.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), "listening");

  async function stop() {
    await jobRunner?.stop();
    await realtime.close();
    await pool.end();
  }

  return { context, port: httpServer.address().port, stop };
}
