// Writes the preview's production bundle and assets to build/preview, for the browser tests.
import fs from "node:fs";
import path from "node:path";
import Metro from "metro";

const OUTPUT_DIRECTORY = "build/preview";
// The path that app.html requests.
const BUNDLE_PATH = path.join(OUTPUT_DIRECTORY, "dev/preview/index.bundle");

const config = await Metro.loadConfig({
  config: "dev/preview/metro.config.js",
});
const { code, assets } = await Metro.runBuild(config, {
  entry: "dev/preview/index.js",
  platform: "web",
  minify: false,
  assets: true,
});

fs.mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
fs.writeFileSync(BUNDLE_PATH, code);
for (const { files, httpServerLocation } of assets) {
  files.forEach((file) =>
    fs.cpSync(
      file,
      path.join(OUTPUT_DIRECTORY, httpServerLocation, path.basename(file)),
    ),
  );
}
