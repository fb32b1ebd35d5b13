// `npm run dev`: the API with its fakes, Metro for a phone, and the browser preview.
import { spawn } from "node:child_process";
import fs from "node:fs";
import { detect as detectFreePort } from "detect-port";
import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";
import Metro from "metro";
import { runCommand } from "../server/src/cli/runCommand.js";
import { startPreviewServer } from "./previewServer.mjs";

// A debug build expects the API and Metro on these ports.
const PORTS = { api: 3000, metro: 8081, preview: 8090 };

async function checkPrerequisites() {
  if (!fs.existsSync("server/node_modules")) {
    throw new Error(
      "The server's packages are missing. Run `npm ci --prefix server` first.",
    );
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if ((await detectFreePort(port)) !== port) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that listens on it, then run \`npm run dev\` again.`,
      );
    }
  }
}

function startPhoneBundler() {
  const args = [
    "node_modules/react-native/cli.js",
    "start",
    "--no-interactive",
    "--port",
    String(PORTS.metro),
  ];
  const metro = spawn(process.execPath, args, {
    stdio: ["ignore", "ignore", "inherit"],
  });
  process.on("exit", () => metro.kill());
}

async function startPreview(devPanelApiUrl) {
  const metroConfig = await Metro.loadConfig({
    config: "dev/preview/metro.config.js",
  });
  const { middleware: bundler } =
    await Metro.createConnectMiddleware(metroConfig);
  const devPanel = [
    express.static("dev/panel"),
    createProxyMiddleware({ target: devPanelApiUrl, pathFilter: "/dev-api" }),
  ];
  const bundlerRouter = express
    .Router()
    .get(["/dev/preview/*file", "/assets/*file"], bundler);

  const { url } = await startPreviewServer({
    port: PORTS.preview,
    apiUrl: `http://127.0.0.1:${PORTS.api}`,
    middleware: [...devPanel, bundlerRouter],
  });

  console.log("Building the preview. The first build takes about a minute.");
  const response = await fetch(
    `${url}/dev/preview/index.bundle?platform=web&dev=true`,
  );
  if (!response.ok) {
    throw new Error(
      `The preview failed to build: ${(await response.json()).message}`,
    );
  }
  return url;
}

function printSummary({ previewUrl, testLogins }) {
  console.log(`
Topbunk is ready. Ctrl-C stops everything.

  Preview and dev panel  ${previewUrl}
  API                    http://127.0.0.1:${PORTS.api}
  Metro, for a phone     http://127.0.0.1:${PORTS.metro}

Test logins. The dev panel signs in as each, and shows the emailed codes:
${testLogins.map(({ email, description }) => `  ${email.padEnd(23)}${description}`).join("\n")}
`);
}

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => process.exit(0));
}

await runCommand(async () => {
  await checkPrerequisites();
  // Imported after the check, because it needs the server's packages.
  const { startDevServer } = await import("../server/dev/main.js");
  const { devPanelApiUrl, testLogins } = await startDevServer({
    apiPort: PORTS.api,
  });

  startPhoneBundler();
  printSummary({ previewUrl: await startPreview(devPanelApiUrl), testLogins });
});
