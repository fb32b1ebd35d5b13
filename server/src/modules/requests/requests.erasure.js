import { equalsAny } from "../../db/conditions.js";
import { requests } from "../../db/schema/requests.js";
import { runAfterCommit } from "../../db/transaction.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { deleteThreads } from "../threads/threads.service.js";
import { releaseClaimedRequests } from "./requestClaims.service.js";

/** Deletes the user's requests with their threads, and releases the requests that they claimed as staff. */
export async function eraseUserData(context, tx, { userId, stayIds }) {
  const deletedRequests = await tx
    .delete(requests)
    .where(equalsAny(requests.stayId, stayIds))
    .returning();
  await deleteThreads(
    tx,
    deletedRequests.map(({ id }) => id),
  );

  await releaseClaimedRequests(context, tx, { userId });

  const staffRooms = deletedRequests.map(({ hostelId }) =>
    getStaffRoom(hostelId),
  );
  runAfterCommit(tx, () =>
    context.realtime.invalidateTags(staffRooms, ["inbox"]),
  );
}
