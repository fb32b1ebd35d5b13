import { eq, inArray, sql } from "drizzle-orm";
import { equalsAny } from "../../db/conditions.js";
import { messages, readReceipts, threads } from "../../db/schema/threads.js";
import { advanceSequence } from "./messages.service.js";
import { announceThreadUpdate } from "./threads.service.js";

/** The rows remain, each with a new change sequence, so that every phone erases its cached copy. */
async function eraseMessages(tx, { thread, condition }) {
  const { rowCount } = await tx.execute(sql`
    update ${messages}
    set status = 'erased', text = null, author_id = null, activity_id = null,
      change_sequence = ${thread.latestSequence} + erased.row_number
    from (
      select id, row_number() over (order by sequence) from ${messages}
      where thread_id = ${thread.id} and ${condition}
    ) as erased
    where ${messages.id} = erased.id
  `);
  await advanceSequence(tx, { threadId: thread.id, count: rowCount });
}

/** Erases what the user wrote anywhere, and both sides of their private threads. */
export async function eraseUserData(context, tx, { userId, stayIds }) {
  const isAuthor = eq(messages.authorId, userId);
  const threadIds = tx
    .select({ id: messages.threadId })
    .from(messages)
    .where(isAuthor)
    .union(
      tx
        .select({ id: threads.id })
        .from(threads)
        .where(equalsAny(threads.stayId, stayIds)),
    );
  const lockedThreads = await tx
    .select()
    .from(threads)
    .where(inArray(threads.id, threadIds))
    .orderBy(threads.id)
    .for("no key update");

  for (const thread of lockedThreads) {
    const condition = stayIds.includes(thread.stayId) ? sql`true` : isAuthor;
    await eraseMessages(tx, { thread, condition });
    announceThreadUpdate(context, tx, thread);
  }
  await tx.delete(readReceipts).where(eq(readReceipts.readerId, userId));
}
