import { EVERY_HOUR } from "../../jobs/jobRunner.js";
import { purgeDeletedSessions } from "./deletedSessions.service.js";

export const jobs = [
  {
    name: "purgeDeletedSessions",
    cron: EVERY_HOUR,
    handle: purgeDeletedSessions,
  },
];
