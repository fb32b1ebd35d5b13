import express from "express";
import helmet from "helmet";
import { createErrorHandler, handleUnknownRoute } from "./http/errorHandler.js";
import { createRequestLogger } from "./http/requestLogger.js";
import { createOperationRouter } from "./http/router.js";
import { operations } from "./modules/index.js";

export function createApp(context) {
  const app = express();
  app.set("trust proxy", context.config.trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((request, response, next) => {
    // Keeps personal data out of the phone's HTTP cache. Public images override it.
    response.setHeader("Cache-Control", "no-store");
    next();
  });
  app.use(createOperationRouter(context, operations));
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
