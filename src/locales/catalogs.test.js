import fs from "node:fs";
import path from "node:path";
import { DEFAULT_LANGUAGE, LANGUAGES } from "./languages";

const CATALOG_DIRECTORIES = {
  app: __dirname,
  server: path.join(__dirname, "../../server/src/locales"),
};
const TRANSLATED_LANGUAGES = LANGUAGES.filter(
  (language) => language !== DEFAULT_LANGUAGE,
);

function listEntries(node, keyPath) {
  if (typeof node === "string") {
    return [{ key: keyPath.join("."), text: node }];
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listEntries(child, [...keyPath, key]),
  );
}

function readEntries(catalog, language) {
  const directory = path.join(CATALOG_DIRECTORIES[catalog], language);
  const fileNames = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"));
  // The server's keys start with their file's name.
  return fileNames.flatMap((fileName) =>
    listEntries(
      JSON.parse(fs.readFileSync(path.join(directory, fileName), "utf8")),
      catalog === "server" ? [fileName] : [],
    ),
  );
}

/** Lists each key with its placeholders. A singular form may spell out its count. */
function listSignatures(catalog, language) {
  const signatures = readEntries(catalog, language).map(({ key, text }) => {
    const placeholders = new Set(text.match(/\{\{(?!count\})[^}]+\}\}/g));
    return [key, ...[...placeholders].sort()].join(" ");
  });
  return signatures.sort();
}

describe.each(Object.keys(CATALOG_DIRECTORIES))(
  "the %s's catalog",
  (catalog) => {
    test.each(TRANSLATED_LANGUAGES)(
      "has the English keys and placeholders in %s",
      (language) => {
        expect(listSignatures(catalog, language)).toEqual(
          listSignatures(catalog, DEFAULT_LANGUAGE),
        );
      },
    );
  },
);

test("no two of the app's files define the same key", () => {
  const keys = readEntries("app", DEFAULT_LANGUAGE).map(({ key }) => key);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
