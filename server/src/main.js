import { createAdapters } from "./adapters/index.js";
import { runCommand } from "./cli/runCommand.js";
import { loadConfig } from "./config.js";
import { createLogger } from "./logger.js";
import { startServer } from "./server.js";

// Shorter than the 30 s after which Kubernetes sends SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function stopProcess({ server, logger, signal }) {
  logger.info({ signal }, "Server stopping");
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "Shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);

  await server.stop();
  process.exit(0);
}

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  // graphile-worker does not await the query that completes a job, so a lost connection would end the process.
  process.on("unhandledRejection", (error) =>
    logger.error({ error }, "Unhandled rejection"),
  );

  const server = await startServer({
    config,
    logger,
    ...createAdapters(config),
  });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => stopProcess({ server, logger, signal }));
  }
  logger.info({ host: config.host, port: server.port }, "Server started");
});
