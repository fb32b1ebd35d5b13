import "./limitHeapGrowth.js";
import once from "lodash-es/once.js";
import { createAdapters } from "./adapters/index.js";
import { runCommand } from "./cli/runCommand.js";
import { loadConfig } from "./config.js";
import { isJobResultWriteError } from "./jobs/jobRunner.js";
import { createBufferedDestination, createLogger } from "./logger.js";
import { startServer } from "./server.js";

// Shorter than the 30 s after which Kubernetes sends SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

const stopProcess = once(async ({ server, logger, reason }) => {
  logger.info({ reason }, "Server stopping");
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "Shutdown timed out");
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);

  await server.stop();
  process.exit();
});

function handleRejection({ server, logger, error }) {
  if (isJobResultWriteError(error)) {
    logger.warn({ error }, "Job result was not stored");
    return;
  }
  logger.error({ error }, "Unhandled rejection");
  process.exitCode = 1;
  stopProcess({ server, logger, reason: "unhandledRejection" });
}

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel, createBufferedDestination());
  const server = await startServer({
    config,
    logger,
    ...createAdapters(config),
  });

  process.on("unhandledRejection", (error) =>
    handleRejection({ server, logger, error }),
  );
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => stopProcess({ server, logger, reason: signal }));
  }
  logger.info({ host: config.host, port: server.port }, "Server started");
});
