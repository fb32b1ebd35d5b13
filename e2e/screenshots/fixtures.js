import fs from "node:fs";
import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { createInstance } from "i18next";
import merge from "lodash/merge.js";
import { seedDemo } from "../../server/dev/demo/seedDemo.js";
import {
  test as baseTest,
  expect,
  startServerWithPreview,
} from "../support/fixtures.js";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "../..");
// The other projects have the roles and colours of the first.
const AXE_PROJECTS = ["light-390", "dark-430"];
const SERIOUS_IMPACTS = ["serious", "critical"];
// A phone has no tab key, and its modals have no name. The dropdown library's modal cannot be given one.
const BROWSER_ONLY_RULES = [
  "aria-hidden-focus",
  "scrollable-region-focusable",
  "aria-dialog-name",
];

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

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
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

  /** `capture(page, name)` saves build/screenshots/<project>/<name>.png and checks the screen with axe. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  capture: async ({}, provide, testInfo) => {
    await provide(async (page, name, { isLoading = false } = {}) => {
      if (!isLoading) {
        await expect(
          page.locator("[role=progressbar]:not([aria-valuenow]):visible"),
        ).toHaveCount(0);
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
      await page.screenshot({
        path: path.join(
          PROJECT_DIRECTORY,
          "build/screenshots",
          testInfo.project.name,
          `${name}.png`,
        ),
      });
    });
  },
});
