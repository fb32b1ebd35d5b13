import { EVERY_HOUR } from "../../jobs/jobRunner.js";
import { deleteExpiredSessions } from "../users/sessions.service.js";
import {
  revokeAppleToken,
  scheduleAppleTokenRevocations,
} from "./appleTokenRevocation.service.js";
import { deleteExpiredPendingIdentities } from "./identities.service.js";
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
  {
    name: "deleteExpiredPendingIdentities",
    cron: EVERY_HOUR,
    handle: deleteExpiredPendingIdentities,
  },
  { name: "revokeAppleToken", handle: revokeAppleToken },
  {
    name: "scheduleAppleTokenRevocations",
    cron: EVERY_HOUR,
    handle: scheduleAppleTokenRevocations,
  },
];
