import { EVERY_MINUTE } from "../../jobs/jobRunner.js";
import { expireUnpaidOrders } from "./orderExpiry.js";
import { sendReceiptEmail } from "./receiptEmail.js";

export const jobs = [
  { name: "sendReceiptEmail", handle: sendReceiptEmail },
  {
    name: "expireUnpaidOrders",
    cron: EVERY_MINUTE,
    handle: expireUnpaidOrders,
  },
];
