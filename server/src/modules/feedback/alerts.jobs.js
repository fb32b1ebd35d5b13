import { EVERY_MINUTE } from "../../jobs/jobRunner.js";
import {
  escalateOverdueAlerts,
  sendAlertEmail,
} from "./alertDelivery.service.js";

export const jobs = [
  // Each alert enqueues this job for its deadlines. The cron recovers a job that was lost with a killed process.
  {
    name: "escalateOverdueAlerts",
    cron: EVERY_MINUTE,
    handle: escalateOverdueAlerts,
  },
  { name: "sendAlertEmail", handle: sendAlertEmail },
];
