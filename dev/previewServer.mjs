import { once } from "node:events";
import path from "node:path";
import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "..");

const serveDirectory = (directory) =>
  express.static(path.join(PROJECT_DIRECTORY, directory));

/**
 * Serves the app at /preview/app and forwards unknown paths and sockets to `apiUrl`.
 * @param {Function[]} options.middleware Serves at least the bundle and its assets.
 */
export async function startPreviewServer({ port, apiUrl, middleware }) {
  const app = express();
  app.get("/preview/app", (request, response) =>
    response.sendFile("dev/preview/app.html", { root: PROJECT_DIRECTORY }),
  );
  app.all("/preview/offline", (request) => request.socket.destroy());
  app.use("/preview/fonts", serveDirectory("src/assets/fonts/source"));
  app.use("/preview/map", serveDirectory("map"));
  app.use(
    "/preview/maplibre-gl",
    serveDirectory("node_modules/maplibre-gl/dist"),
  );
  app.use(middleware);

  const apiProxy = createProxyMiddleware({ target: apiUrl });
  app.use(apiProxy);

  const httpServer = app
    .listen(port, "127.0.0.1")
    .on("upgrade", apiProxy.upgrade);
  await once(httpServer, "listening");
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
