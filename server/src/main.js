import { createAdapters } from "./adapters/index.js";
import { runCommand } from "./cli/runCommand.js";
import { loadConfig } from "./config.js";
import { createLogger } from "./logger.js";
import { startServer } from "./server.js";

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer({
    config,
    logger,
    ...createAdapters(config),
  });
  logger.info({ host: config.host, port: server.port }, "Server started");

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      logger.info({ signal }, "Server stopping");
      await server.stop();
      process.exit(0);
    });
  }
});
