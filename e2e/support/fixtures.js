import path from "node:path";
import { test as baseTest, expect } from "@playwright/test";
import express from "express";
import { startPreviewServer } from "../../dev/previewServer.mjs";
import { createHostel } from "../../server/test/factories/hostels.js";
import { startTestServer } from "../../server/test/support/startTestServer.js";

const BUILD_DIRECTORY = path.join(import.meta.dirname, "../../build/preview");
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Runs in the page before the app: applies stand-in settings and records the URLs that the app opens. */
function prepareWindow(deviceSettings) {
  // The script also runs in the checkout frame, which has no storage.
  if (window !== window.top) {
    return;
  }

  Object.entries(deviceSettings).forEach(([key, value]) =>
    sessionStorage.setItem(key, value),
  );
  if (sessionStorage.getItem("shouldRemoveCache")) {
    sessionStorage.removeItem("shouldRemoveCache");
    sessionStorage.removeItem("storage:persist:apiCache");
  }
  window.openedUrls = [];
  window.open = (url) => window.openedUrls.push(url);
}

export async function startServerWithPreview() {
  const server = await startTestServer({
    isClockRunning: true,
    settings: { JOB_CONCURRENCY: 2 },
  });
  const preview = await startPreviewServer({
    port: 0,
    apiUrl: server.url,
    middleware: [express.static(BUILD_DIRECTORY)],
  });

  async function stop() {
    preview.stop();
    await server.stop();
  }

  return { ...server, previewUrl: preview.url, stop };
}

export const test = baseTest.extend({
  // Stand-in settings for every page of a project.
  projectDeviceSettings: [{}, { option: true }],

  // One server and database per worker. A worker runs one test at a time, so a test may move the clock.
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provide) => {
      const server = await startServerWithPreview();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  server: async ({ workerServer }, provide) => {
    await workerServer.reset();
    await provide(workerServer);
  },

  hostel: async ({ server }, provide) => {
    await provide(await createHostel(server));
  },

  /**
   * `openApp(user, options)` returns a page that is a new phone, signed in as `user` if given.
   * `options` holds `deviceSettings` for the stand-ins, and browser context options.
   * An uncaught error on any such page fails the test.
   */
  openApp: async ({ browser, server, projectDeviceSettings }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async (user, { deviceSettings = {}, ...contextOptions } = {}) => {
        const context = await browser.newContext({
          reducedMotion: "reduce",
          ...contextOptions,
        });
        contexts.push(context);
        await context.clock.setSystemTime(server.clock.now());
        await context.addInitScript(prepareWindow, {
          ...projectDeviceSettings,
          ...deviceSettings,
        });

        const page = await context.newPage();
        page.on("pageerror", (error) => pageErrors.push(error.stack));
        const devToolsSession = await context.newCDPSession(page);
        await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", {
          insets: SAFE_AREA_INSETS,
        });

        const sessionQuery = user
          ? `?${new URLSearchParams({ token: user.token, userId: user.id })}`
          : "";
        await page.goto(`${server.previewUrl}/preview/app${sessionQuery}`);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
