import { defineConfig } from "vitest/config";
import baseConfig from "./vitest.config.js";

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ["test/faults/*.test.js"],
    exclude: [],
    maxWorkers: 1,
    hookTimeout: 480_000,
    testTimeout: 180_000,
    // Recovery waits for a cron job that runs once a minute.
    expect: { poll: { timeout: 90_000, interval: 250 } },
  },
});
