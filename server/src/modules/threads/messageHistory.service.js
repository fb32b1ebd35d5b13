import { and, between, desc, eq, gt, gte, lt, lte, ne, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/preparedQuery.js";
import { messages, readReceipts } from "../../db/schema/threads.js";
import { users } from "../../db/schema/users.js";
import { redactMessage } from "./messages.rules.js";
import { loadThreadAccess } from "./threadAccess.service.js";
import { getVisibilityKey, isPrivateThread } from "./threads.rules.js";
import {
  isNotBlocked,
  messageFields,
  selectFirstSequence,
  selectLastSequence,
} from "./threads.sql.js";

const { placeholder } = sql;
const firstSequence = selectFirstSequence(
  placeholder("threadId"),
  placeholder("visibleFrom"),
);
const lastSequence = selectLastSequence(
  placeholder("threadId"),
  placeholder("visibleUntil"),
);

// The response needs ISO 8601 text, so selecting it saves parsing and serializing a Date per row.
const createdAt = sql`to_char(${messages.createdAt} at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function selectVisibleMessages(db, condition) {
  return db
    .select({ ...messageFields, createdAt, authorName: users.displayName })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .where(
      and(
        eq(messages.threadId, placeholder("threadId")),
        between(messages.sequence, firstSequence, lastSequence),
        isNotBlocked(messages.authorId, placeholder("blockedUserIds")),
        condition,
      ),
    )
    .limit(placeholder("rowLimit"));
}

const selectOlderMessages = definePreparedQuery("select_older_messages", (db) =>
  selectVisibleMessages(
    db,
    lt(messages.sequence, placeholder("beforeSequence")),
  ).orderBy(desc(messages.sequence)),
);

const selectChangedMessages = definePreparedQuery(
  "select_changed_messages",
  (db) =>
    selectVisibleMessages(
      db,
      and(
        gt(messages.changeSequence, placeholder("afterSequence")),
        lte(messages.changeSequence, placeholder("latestSequence")),
        // Implied by the other conditions. It starts the index scan at the caller's window.
        gte(messages.changeSequence, firstSequence),
      ),
    ).orderBy(messages.changeSequence),
);

// A private thread has at most two receipts: the guest's and the staff's.
const selectRecipientReceipt = definePreparedQuery(
  "select_recipient_receipt",
  (db) =>
    db
      .select({
        lastReadSequence: readReceipts.lastReadSequence,
        readAt: readReceipts.readAt,
      })
      .from(readReceipts)
      .where(
        and(
          eq(readReceipts.threadId, placeholder("threadId")),
          ne(readReceipts.readerId, placeholder("readerId")),
        ),
      ),
);

/** Lists messages newest first. With `afterSequence`, lists the changes after it, oldest first. */
export async function listMessages(
  context,
  { caller, threadId, afterSequence, cursor, limit },
) {
  const { db } = context;
  const { thread, access } = await loadThreadAccess(context, {
    caller,
    threadId,
  });
  const { latestSequence } = thread;
  const values = { threadId, latestSequence, rowLimit: limit + 1, ...access };

  const listsChanges = afterSequence !== undefined;
  const rows = listsChanges
    ? await selectChangedMessages(db, {
        ...values,
        afterSequence: cursor ?? afterSequence,
      })
    : await selectOlderMessages(db, {
        ...values,
        beforeSequence: cursor ?? latestSequence + 1,
      });
  const [recipientReceipt = null] = isPrivateThread(thread)
    ? await selectRecipientReceipt(db, values)
    : [];

  const items = rows.slice(0, limit).map((row) => redactMessage(row, access));
  const cursorField = listsChanges ? "changeSequence" : "sequence";
  return {
    items,
    nextCursor: rows.length > limit ? String(items.at(-1)[cursorField]) : null,
    latestSequence,
    visibilityKey: getVisibilityKey(access),
    isStaffView: access.isStaff,
    postRestriction: access.postRestriction,
    recipientReceipt,
  };
}
