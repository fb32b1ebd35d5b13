import { Gauge, Histogram } from "prom-client";

export function registerHttpMetrics(registry, httpServer) {
  const requestDuration = new Histogram({
    name: "topbunk_http_request_duration_seconds",
    help: "Time from a request's headers to the end of its response",
    labelNames: ["operation", "status"],
    registers: [registry],
  });
  const socketCount = new Gauge({
    name: "topbunk_open_sockets",
    help: "WebSocket connections of this process",
    registers: [registry],
  });

  httpServer.prependListener("request", (request, response) => {
    const stopTimer = requestDuration.startTimer();
    // The label is never the URL, which can hold tokens and has unbounded cardinality.
    response.on("finish", () =>
      stopTimer({
        operation: response.locals?.operationId ?? "unknown",
        status: response.statusCode,
      }),
    );
  });
  httpServer.on("upgrade", (request, connection) => {
    socketCount.inc();
    connection.on("close", () => socketCount.dec());
  });
}
