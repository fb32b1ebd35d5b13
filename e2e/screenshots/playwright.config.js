import { defineConfig } from "@playwright/test";
import testConfig from "../playwright.config.js";

export default defineConfig({
  ...testConfig,
  testMatch: "*.screens.js",
  outputDir: "../../build/e2e",
  globalSetup: "../../server/test/support/templateDatabase.js",
  timeout: 300_000,
  projects: [
    { name: "light-390" },
    {
      name: "large-text-390",
      use: { projectDeviceSettings: { isLargeText: true } },
    },
    {
      name: "dark-430",
      use: { colorScheme: "dark", viewport: { width: 430, height: 932 } },
    },
    {
      name: "german-320",
      use: { locale: "de-DE", viewport: { width: 320, height: 693 } },
    },
  ],
});
