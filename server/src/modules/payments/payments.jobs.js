import { EVERY_MINUTE } from "../../jobs/jobRunner.js";
import {
  scheduleDueRefundRequests,
  sendRefundRequest,
} from "./refunds.service.js";

export const jobs = [
  { name: "sendRefundRequest", handle: sendRefundRequest },
  {
    name: "scheduleDueRefundRequests",
    cron: EVERY_MINUTE,
    handle: scheduleDueRefundRequests,
  },
];
