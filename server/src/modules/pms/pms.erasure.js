import { and, eq, inArray, ne } from "drizzle-orm";
import { pmsSyncItems } from "../../db/schema/pms.js";

/**
 * Withdraws the check-ins that the PMS has not accepted. A synced item has no payload.
 * Orders and deals stay queued, because the hostel's accounts need them.
 */
export async function eraseUserData(context, tx, { stayIds }) {
  await tx
    .delete(pmsSyncItems)
    .where(
      and(
        inArray(pmsSyncItems.stayId, stayIds),
        eq(pmsSyncItems.eventType, "checkin.confirmed"),
        ne(pmsSyncItems.status, "synced"),
      ),
    );
}
