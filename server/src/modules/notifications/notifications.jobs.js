import { EVERY_HOUR } from "../../jobs/jobRunner.js";
import { deleteExpiredNotifications } from "./notificationList.service.js";

export const jobs = [
  {
    name: "deleteExpiredNotifications",
    cron: EVERY_HOUR,
    handle: deleteExpiredNotifications,
  },
];
