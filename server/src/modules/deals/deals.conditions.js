import { and, eq, not } from "drizzle-orm";
import { deals } from "../../db/schema/deals.js";

/** The SQL form of isPublicDeal. */
export const publicDealCondition = and(
  eq(deals.trigger, "manual"),
  not(deals.isPrivate),
);
