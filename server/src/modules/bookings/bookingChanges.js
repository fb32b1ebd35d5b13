import { runAfterCommit } from "../../db/transaction.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { listBookingUserIds } from "../access/access.service.js";
import { withdrawFormerGuests } from "../activities/activityWithdrawal.service.js";
import { grantCheckOutDeals } from "../deals/dealGrants.service.js";

/** Runs in the transaction that changed the dates, status or other fields of `bookingIds`. */
export async function propagateBookingChanges(
  context,
  tx,
  { hostelId, bookingIds },
) {
  await grantCheckOutDeals(context, tx, { bookingIds });
  const guestUserIds = await listBookingUserIds(tx, bookingIds);
  await withdrawFormerGuests(context, tx, { hostelId, userIds: guestUserIds });

  runAfterCommit(tx, () => {
    context.realtime.refreshAccess(guestUserIds);
    context.realtime.invalidateTags(getStaffRoom(hostelId), ["bookings"]);
  });
}
