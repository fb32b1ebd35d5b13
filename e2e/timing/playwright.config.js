import { defineConfig } from "@playwright/test";
import screenshotConfig from "../screenshots/playwright.config.js";

export default defineConfig({
  ...screenshotConfig,
  testMatch: "*.timing.js",
  workers: 1,
  projects: [{ name: "timing" }],
});
