import { equalsAny } from "../../db/conditions.js";
import { requests } from "../../db/schema/requests.js";
import { runAfterCommit } from "../../db/transaction.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { deleteThreads } from "../threads/threads.service.js";
import { REQUEST_FILTERS } from "./requests.service.js";

/** Deletes the user's requests with their threads, and releases the requests that they claimed as staff. */
export async function eraseUserData({ realtime }, tx, { userId, stayIds }) {
  const deletedRequests = await tx
    .delete(requests)
    .where(equalsAny(requests.stayId, stayIds))
    .returning();
  await deleteThreads(
    tx,
    deletedRequests.map(({ id }) => id),
  );

  const releasedRequests = await tx
    .update(requests)
    .set({ status: "open", claimedBy: null })
    .where(REQUEST_FILTERS.mine(userId))
    .returning();

  const staffRooms = [...deletedRequests, ...releasedRequests].map(
    ({ hostelId }) => getStaffRoom(hostelId),
  );
  runAfterCommit(tx, () => realtime.invalidateTags(staffRooms, ["inbox"]));
}
