import { runTransaction } from "../../db/transaction.js";
import { EVERY_MINUTE } from "../../jobs/jobRunner.js";
import { sendDealEmail } from "./dealEmail.js";
import { grantCheckOutDeals } from "./dealGrants.service.js";

export const jobs = [
  { name: "sendDealEmail", handle: sendDealEmail },
  {
    name: "grantCheckOutDeals",
    cron: EVERY_MINUTE,
    handle: (context) =>
      runTransaction(context.db, (tx) => grantCheckOutDeals(context, tx)),
  },
];
