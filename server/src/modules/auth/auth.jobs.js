import { EVERY_HOUR } from "../../jobs/jobRunner.js";
import { deleteExpiredSessions } from "../users/sessions.service.js";
import { deleteExpiredSignInCodes } from "./signInCodes.service.js";

export const jobs = [
  {
    name: "deleteExpiredSessions",
    cron: EVERY_HOUR,
    handle: deleteExpiredSessions,
  },
  {
    name: "deleteExpiredSignInCodes",
    cron: EVERY_HOUR,
    handle: deleteExpiredSignInCodes,
  },
];
