import { once } from "node:events";
import express from "express";
import { collectDefaultMetrics, Registry } from "prom-client";
import { registerDatabaseMetrics } from "./databaseMetrics.js";
import { registerHttpMetrics } from "./httpMetrics.js";

/** Serves GET /metrics on its own listener, so that the public port never exposes it. */
export async function startMetricsServer(context, apiServer) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerHttpMetrics(registry, apiServer);
  registerDatabaseMetrics(registry, context);

  const app = express();
  app.get("/metrics", async (request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  const { metricsPort, metricsHost } = context.config;
  const httpServer = app.listen(metricsPort, metricsHost);
  await once(httpServer, "listening");

  async function stop() {
    httpServer.close().closeAllConnections();
    await once(httpServer, "close");
  }

  return { stop };
}
