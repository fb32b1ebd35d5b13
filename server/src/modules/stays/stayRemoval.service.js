import { eq } from "drizzle-orm";
import { joinTokens, stays } from "../../db/schema/stays.js";
import { runTransaction } from "../../db/transaction.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { listBookingUserIds } from "../access/access.service.js";
import { withdrawFormerGuests } from "../activities/activityWithdrawal.service.js";
import { loadStay } from "./stays.service.js";

/** Ends the guest's access. The row remains, so that the account cannot rejoin by reference. */
export async function removeStay(context, { caller, stayId }) {
  const { db, clock, realtime } = context;
  const { hostelId, bookingId } = await loadStay(context, stayId);
  assertStaffAccess(caller, hostelId);

  const bookingUserIds = await listBookingUserIds(db, [bookingId]);
  await runTransaction(db, async (tx) => {
    await tx
      .update(stays)
      .set({ removedAt: clock.now() })
      .where(eq(stays.id, stayId));
    // The removed guest may have kept a join token.
    await tx.delete(joinTokens).where(eq(joinTokens.bookingId, bookingId));
    await withdrawFormerGuests(context, tx, {
      hostelId,
      userIds: bookingUserIds,
    });
  });

  realtime.refreshAccess(bookingUserIds);
  realtime.invalidateTags(getStaffRoom(hostelId), ["bookings"]);
}
