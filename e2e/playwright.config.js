import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/chromium.js";

export default defineConfig({
  testMatch: "*.spec.js",
  outputDir: "../build/e2e",
  globalSetup: "../server/test/support/templateDatabase.js",
  fullyParallel: true,
  workers: 2,
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    locale: "en-GB",
    // Differs from the hostel's zone, so that a use of the phone's zone fails a test.
    timezoneId: "Asia/Tokyo",
    viewport: { width: 390, height: 844 },
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
