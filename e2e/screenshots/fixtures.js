import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { createInstance } from "i18next";
import merge from "lodash/merge.js";
import { seedDemo } from "../../server/dev/demo/seedDemo.js";
import {
  test as baseTest,
  expect,
  startServerWithPreview,
} from "../support/fixtures.js";
import { getButton } from "../support/phone.js";
import { listSeriousViolations, listSmallTargets } from "./accessibility.js";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "../..");
// The other projects have the roles and colours of the first.
const AXE_PROJECTS = ["light-390", "dark-430"];

function readCatalog(language) {
  const directory = path.join(PROJECT_DIRECTORY, "src/locales", language);
  const fileNames = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"));
  return merge(
    {},
    ...fileNames.map((fileName) =>
      JSON.parse(fs.readFileSync(path.join(directory, fileName), "utf8")),
    ),
  );
}

function getLoadingIndicators(page) {
  return page.locator("[role=progressbar]:not([aria-valuenow]):visible");
}

export const test = baseTest.extend({
  // The demo's email addresses are fixed, so each test needs its own database.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  server: async ({}, provide) => {
    const server = await startServerWithPreview();
    await provide(server);
    await server.stop();
  },

  demo: async ({ server }, provide) => {
    await provide(await seedDemo(server));
  },

  /** Translates into the project's language, so that one test finds its controls in every language. */
  t: async ({ locale }, provide) => {
    const [language] = locale.split("-");
    const resources = {
      en: { translation: readCatalog("en") },
      [language]: { translation: readCatalog(language) },
    };
    await provide(
      await createInstance().init({
        lng: language,
        fallbackLng: "en",
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  /** `capture(page, name)` saves build/screenshots/<project>/<name>.<route>.png and checks the screen's accessibility. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  capture: async ({}, provide, testInfo) => {
    await provide(async (page, name, { isLoading = false } = {}) => {
      if (!isLoading) {
        await expect(getLoadingIndicators(page)).toHaveCount(0);
      }
      await page.waitForFunction(
        () =>
          document.fonts.status === "loaded" &&
          [...document.images].every((image) => image.complete),
      );

      if (AXE_PROJECTS.includes(testInfo.project.name)) {
        expect
          .soft(await listSeriousViolations(page), `axe on ${name}`)
          .toEqual([]);
      }
      expect
        .soft(await listSmallTargets(page), `touch targets on ${name}`)
        .toEqual([]);

      // React Navigation sets the document title to the name of the focused route.
      const routeName = (await page.title()).replaceAll(" ", "");
      await page.screenshot({
        path: path.join(
          PROJECT_DIRECTORY,
          "build/screenshots",
          testInfo.project.name,
          `${name}.${routeName}.png`,
        ),
      });
    });
  },

  /**
   * `captureLoadStates(page, name, { url, open })` runs `open` while the requests that match `url` hang, then fails them.
   * It captures `<name>-loading` and `<name>-error`, and presses the retry button, which leaves the screen loaded.
   */
  captureLoadStates: async ({ capture, t }, provide) => {
    await provide(async (page, name, { url, open }) => {
      const failureController = new AbortController();
      const failure = once(failureController.signal, "abort");
      await page.route(url, async (route) => {
        await failure;
        await route.fulfill({ status: 500, json: { code: "INTERNAL_ERROR" } });
      });

      await open();
      await getLoadingIndicators(page).first().waitFor();
      await capture(page, `${name}-loading`, { isLoading: true });

      failureController.abort();
      const retryButton = getButton(page, t("common.retry")).first();
      await retryButton.waitFor();
      await capture(page, `${name}-error`);

      await page.unroute(url);
      await retryButton.click();
    });
  },
});
