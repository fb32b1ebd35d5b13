import { lt } from "drizzle-orm";
import { readReceipts } from "../../db/schema/threads.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { markThreadNotificationsRead } from "../notifications/notifications.service.js";
import { loadThreadAccess } from "./threadAccess.service.js";
import { isPrivateThread, listThreadRooms } from "./threads.rules.js";
import { announceThreadUpdate } from "./threads.service.js";

/** A receipt only moves forward, and never past the thread's latest sequence. */
export async function markThreadRead(
  context,
  { caller, threadId, lastReadSequence },
) {
  const { thread, access } = await loadThreadAccess(context, {
    caller,
    threadId,
  });
  const receipt = {
    lastReadSequence: Math.min(lastReadSequence, thread.latestSequence),
    readAt: context.clock.now(),
  };

  await runTransaction(context.db, async (tx) => {
    const { rowCount } = await tx
      .insert(readReceipts)
      .values({ threadId, readerId: access.readerId, ...receipt })
      .onConflictDoUpdate({
        target: [readReceipts.threadId, readReceipts.readerId],
        set: receipt,
        setWhere: lt(readReceipts.lastReadSequence, receipt.lastReadSequence),
      });
    await markThreadNotificationsRead(context, tx, {
      userId: caller.userId,
      threadId,
    });

    if (rowCount > 0 && isPrivateThread(thread)) {
      announceThreadUpdate(context, tx, thread);
      runAfterCommit(tx, () =>
        context.realtime.invalidateTags(listThreadRooms(thread), ["inbox"]),
      );
    }
  });
}
