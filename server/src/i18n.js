import fs from "node:fs";
import path from "node:path";
import { createInstance } from "i18next";

export const LOCALES = ["en", "es", "pt", "fr", "de"];
export const DEFAULT_LOCALE = "en";

/** Reads locales/<locale>/<area>.json. The file name is the first segment of each key. */
function readCatalog(locale) {
  const directory = path.join(import.meta.dirname, "locales", locale);
  const entries = fs
    .readdirSync(directory)
    .map((fileName) => [
      path.basename(fileName, ".json"),
      JSON.parse(fs.readFileSync(path.join(directory, fileName), "utf8")),
    ]);
  return Object.fromEntries(entries);
}

const i18n = createInstance();
await i18n.init({
  fallbackLng: DEFAULT_LOCALE,
  resources: Object.fromEntries(
    LOCALES.map((locale) => [locale, { translation: readCatalog(locale) }]),
  ),
  // The result is plain text. Templates escape it when they render HTML.
  interpolation: { escapeValue: false },
});

/** Returns i18next's `t` function for `locale`. */
export function getTranslator(locale) {
  return i18n.getFixedT(locale);
}
