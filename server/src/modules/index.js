import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

const filePaths = fs
  .readdirSync(import.meta.dirname, { recursive: true })
  .sort();

function importFiles(suffix) {
  const fileUrls = filePaths
    .filter((filePath) => filePath.endsWith(suffix))
    .map(
      (filePath) =>
        pathToFileURL(path.join(import.meta.dirname, filePath)).href,
    );
  return Promise.all(fileUrls.map((fileUrl) => import(fileUrl)));
}

/** The `operations` export of every *.routes.js file. */
export const operations = (await importFiles(".routes.js")).flatMap(
  (file) => file.operations,
);

/** The `jobs` export of every *.jobs.js file. */
export const jobs = (await importFiles(".jobs.js")).flatMap(
  (file) => file.jobs,
);

/** The `listRooms(context, caller)` export of every *.rooms.js file. */
export const roomResolvers = (await importFiles(".rooms.js")).map(
  (file) => file.listRooms,
);
