import { importModuleFiles } from "./moduleFiles.js";

/** The `operations` export of every *.routes.js file. */
export const operations = (await importModuleFiles(".routes.js")).flatMap(
  (file) => file.operations,
);

/** The `jobs` export of every *.jobs.js file. */
export const jobs = (await importModuleFiles(".jobs.js")).flatMap(
  (file) => file.jobs,
);

/** The `listRooms(context, caller)` export of every *.rooms.js file. */
export const roomResolvers = (await importModuleFiles(".rooms.js")).map(
  (file) => file.listRooms,
);
