import { EVERY_MINUTE } from "../../jobs/jobRunner.js";
import { deliverPmsSyncItem } from "./pmsDelivery.service.js";
import { scheduleDueItems } from "./pmsQueue.service.js";

export const jobs = [
  { name: "deliverPmsSyncItem", handle: deliverPmsSyncItem },
  // Recovers items whose job was lost with a killed process.
  {
    name: "scheduleDuePmsSyncItems",
    cron: EVERY_MINUTE,
    handle: scheduleDueItems,
  },
];
