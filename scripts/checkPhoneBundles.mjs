// `npm run bundle:check`: the steps of a release build that need no Android or Apple SDK.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/phone";
const PLATFORMS = ["android", "ios"];
const MAX_BYTECODE_BYTES = 7_000_000;
const API_URL = "https://bundle-check.invalid";
const FORBIDDEN_MODULE_PATTERN = /^(dev|test|e2e|server)[\\/]|\.test\.jsx?$/;

const HERMES_COMPILER_PATHS = {
  darwin: "node_modules/hermes-compiler/hermesc/osx-bin/hermesc",
  linux: "node_modules/hermes-compiler/hermesc/linux64-bin/hermesc",
  win32: "node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe",
};

function runProgram(programPath, args) {
  execFileSync(programPath, args, {
    env: { ...process.env, TOPBUNK_API_URL: API_URL },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Runs `react-native <command>`, with each entry of `options` as `--name value`. */
function runReactNative(command, options = {}) {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  runProgram(process.execPath, [
    "node_modules/react-native/cli.js",
    command,
    ...args,
  ]);
}

function buildReleaseBundle(platform) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, "index.bundle");
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Gradle and Xcode also leave minification to the Hermes compiler.
  runReactNative("bundle", {
    platform,
    dev: "false",
    minify: "false",
    "entry-file": "index.js",
    "bundle-output": bundlePath,
    "sourcemap-output": sourceMapPath,
    "assets-dest": path.join(platformDirectory, "assets"),
  });
  runProgram(HERMES_COMPILER_PATHS[process.platform], [
    "-emit-binary",
    "-O",
    "-w",
    "-output-source-map",
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, "utf8"));
  return {
    bytecode: fs.readFileSync(bytecodePath),
    modulePaths: sources.map((source) => path.relative(".", source)),
  };
}

function listViolations({ bytecode, modulePaths }) {
  const violations = modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `the bundle contains ${modulePath}`);

  if (bytecode.length > MAX_BYTECODE_BYTES) {
    violations.push(
      `the bytecode has ${bytecode.length} bytes, and the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  if (!bytecode.includes(API_URL)) {
    violations.push(`the bytecode lacks TOPBUNK_API_URL=${API_URL}`);
  }
  return violations;
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of PLATFORMS) {
  runReactNative("config", { platform });
  runReactNative("codegen", {
    platform,
    outputPath: path.join(OUTPUT_DIRECTORY, platform, "codegen"),
  });

  const bundle = buildReleaseBundle(platform);
  const megabytes = (bundle.bytecode.length / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode from ${bundle.modulePaths.length} modules`,
  );

  for (const violation of listViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
