import { runAfterCommit } from "../../db/transaction.js";
import { getStaffRoom, getStayRoom } from "../../realtime/rooms.js";

/** Makes the phones of the staff and of the guest refetch responses, prompts and alerts after `tx` commits. */
export function announceFeedbackChange({ realtime }, tx, { hostelId, stayId }) {
  runAfterCommit(tx, () =>
    realtime.invalidateTags(
      [getStaffRoom(hostelId), getStayRoom(stayId)],
      ["feedback", "alerts"],
    ),
  );
}
