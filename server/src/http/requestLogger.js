/** Logs one line per request. It omits the URL and headers, which can hold tokens and search text. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTimeMs = performance.now();

    response.on("finish", () => {
      const { operationId, caller } = response.locals;
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info(
        {
          operationId,
          userId: caller?.userId,
          status: response.statusCode,
          durationMs,
        },
        "Request completed",
      );
    });
    next();
  };
}
