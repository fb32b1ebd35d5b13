import { and, eq } from "drizzle-orm";
import { requests } from "../../db/schema/requests.js";
import { runAfterCommit } from "../../db/transaction.js";
import { getStaffRoom, getStayRoom } from "../../realtime/rooms.js";
import { REQUEST_FILTERS } from "./requests.service.js";

/** Reopens the requests that `userId` has claimed. Without `hostelId`, in every hostel. */
export async function releaseClaimedRequests(
  { realtime },
  tx,
  { userId, hostelId },
) {
  const releasedRequests = await tx
    .update(requests)
    .set({ status: "open", claimedBy: null })
    .where(
      and(
        REQUEST_FILTERS.mine(userId),
        hostelId && eq(requests.hostelId, hostelId),
      ),
    )
    .returning();

  const rooms = releasedRequests.flatMap((request) => [
    getStaffRoom(request.hostelId),
    getStayRoom(request.stayId),
  ]);
  runAfterCommit(tx, () => realtime.invalidateTags(rooms, ["inbox"]));
}
