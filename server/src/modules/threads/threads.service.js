import { equalsAny } from "../../db/conditions.js";
import { threads } from "../../db/schema/threads.js";
import { runAfterCommit } from "../../db/transaction.js";
import { ConflictError } from "../../http/errors.js";
import { listThreadRooms } from "./threads.rules.js";

/** `id` is the id of the hostel, stay, request or activity that the thread belongs to. */
export async function createThread(tx, { id, kind, hostelId, stayId }) {
  const { rowCount } = await tx
    .insert(threads)
    .values({ id, kind, hostelId, stayId })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ConflictError(
      "ID_CONFLICT",
      `id=${id} belongs to another thread`,
    );
  }
}

/** Also deletes the threads' messages, receipts and reports. */
export async function deleteThreads(tx, threadIds) {
  await tx.delete(threads).where(equalsAny(threads.id, threadIds));
}

/** Tells the thread's readers to fetch its changes. */
export function announceThreadUpdate({ realtime }, tx, thread) {
  runAfterCommit(tx, () =>
    realtime.emit(listThreadRooms(thread), "thread:update", {
      threadId: thread.id,
    }),
  );
}
