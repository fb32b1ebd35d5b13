import { randomUUID } from "node:crypto";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { buildJsonObject } from "../../db/json.js";
import { definePreparedQuery } from "../../db/preparedQuery.js";
import { messages, threads } from "../../db/schema/threads.js";
import { ConflictError, RateLimitError } from "../../http/errors.js";
import { getBlockerRoom } from "../../realtime/rooms.js";
import { redactMessage } from "./messages.rules.js";
import { isPrivateThread, listThreadRooms } from "./threads.rules.js";
import { messageFields } from "./threads.sql.js";

const MESSAGES_PER_USER = { maxCount: 120, windowSeconds: 60 };

const { placeholder } = sql;

// The update holds the thread's row lock until the commit, so sequences become visible in order
// and a cursor cannot pass a message that is still uncommitted.
// The rate limit counts the author's own rows, which saves a write to the rate limiter's table.
// It cannot see uncommitted ones, so parallel sends exceed maxCount by at most one per database connection.
const insertMessage = definePreparedQuery("insert_message", (db) => {
  const recentMessageCount = db.$count(
    messages,
    and(
      eq(messages.authorId, placeholder("authorId")),
      gt(messages.createdAt, placeholder("rateWindowStart")),
    ),
  );
  const idUseCount = db.$count(messages, eq(messages.id, placeholder("id")));

  const thread = db.$with("thread").as(
    db
      .update(threads)
      .set({
        latestSequence: sql`${threads.latestSequence} + 1`,
        lastMessageAt: sql`greatest(${threads.lastMessageAt}, ${placeholder("now")})`,
      })
      .where(
        and(
          eq(threads.id, placeholder("threadId")),
          eq(idUseCount, 0),
          lt(recentMessageCount, MESSAGES_PER_USER.maxCount),
        ),
      )
      .returning(),
  );
  const message = db
    .select({
      id: sql`${placeholder("id")}`,
      threadId: thread.id,
      sequence: thread.latestSequence,
      changeSequence: thread.latestSequence,
      authorId: sql`${placeholder("authorId")}`,
      isFromStaff: sql`${placeholder("isFromStaff")}`,
      text: sql`${placeholder("text")}`,
      activityId: sql`${placeholder("activityId")}`,
      status: sql`'visible'`,
      createdAt: thread.lastMessageAt,
    })
    .from(thread);

  return db
    .with(thread)
    .insert(messages)
    .select(message)
    .onConflictDoNothing()
    .returning({ row: buildJsonObject(messageFields) });
});

export async function findMessage(db, messageId) {
  const [message] = await db
    .select(messageFields)
    .from(messages)
    .where(eq(messages.id, messageId));
  return message;
}

/** Explains an insert that added no row: returns the caller's earlier message with `id`, or throws. */
async function getRepeatedMessage(tx, { id, threadId, authorId }) {
  const message = await findMessage(tx, id);
  if (!message) {
    const { maxCount, windowSeconds } = MESSAGES_PER_USER;
    throw new RateLimitError(
      "RATE_LIMITED",
      `authorId=${authorId} reached maxCount=${maxCount} messages`,
      windowSeconds,
    );
  }
  if (message.authorId !== authorId || message.threadId !== threadId) {
    throw new ConflictError(
      "ID_CONFLICT",
      `id=${id} belongs to another caller or thread`,
    );
  }
  return { ...message, createdAt: message.createdAt.toISOString() };
}

/**
 * Returns `{ message, isRepeat }`, with `message` as the response has it: `createdAt` is text.
 * The insert is one statement, so `tx` may be the pool's `db`.
 */
export async function appendMessage(
  { clock },
  tx,
  {
    caller,
    access,
    threadId,
    id = randomUUID(),
    text = null,
    activityId = null,
  },
) {
  const now = clock.now();
  const identifiers = { id, threadId, authorId: caller.userId };

  const [insertion] = await insertMessage(tx, {
    isFromStaff: access.isStaff,
    text,
    activityId,
    now,
    rateWindowStart: new Date(now - MESSAGES_PER_USER.windowSeconds * 1000),
    ...identifiers,
  });
  const row = insertion?.row ?? (await getRepeatedMessage(tx, identifiers));

  return {
    message: redactMessage(
      { authorName: caller.user.displayName, ...row },
      access,
    ),
    isRepeat: !insertion,
  };
}

/** Call it after the commit. A block applies to the community only. */
export function emitNewMessage({ realtime }, { thread, message }) {
  realtime.emit(listThreadRooms(thread), "message:new", message, {
    excludedRooms: isPrivateThread(thread)
      ? []
      : [getBlockerRoom(message.authorId)],
  });
}

/** Reserves `count` sequences and returns the highest. Locks the thread until `tx` ends. */
export async function advanceSequence(tx, { threadId, count = 1 }) {
  const [{ latestSequence }] = await tx
    .update(threads)
    .set({ latestSequence: sql`${threads.latestSequence} + ${count}` })
    .where(eq(threads.id, threadId))
    .returning({ latestSequence: threads.latestSequence });
  return latestSequence;
}

/** Moves a message from `fromStatus` to `toStatus`. Returns its new `changeSequence`, or null when it had another status. */
export async function changeMessageStatus(
  tx,
  { message, fromStatus, toStatus },
) {
  const changeSequence = await advanceSequence(tx, {
    threadId: message.threadId,
  });
  const { rowCount } = await tx
    .update(messages)
    .set({ status: toStatus, changeSequence })
    .where(and(eq(messages.id, message.id), eq(messages.status, fromStatus)));
  return rowCount > 0 ? changeSequence : null;
}
