import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

const filePaths = fs
  .readdirSync(import.meta.dirname, { recursive: true })
  .sort();

/** Imports every file under modules/ whose name ends with `suffix`, in path order. */
export function importModuleFiles(suffix) {
  const fileUrls = filePaths
    .filter((filePath) => filePath.endsWith(suffix))
    .map(
      (filePath) =>
        pathToFileURL(path.join(import.meta.dirname, filePath)).href,
    );
  return Promise.all(fileUrls.map((fileUrl) => import(fileUrl)));
}
