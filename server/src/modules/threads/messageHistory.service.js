import { and, between, desc, eq, gt, gte, lt, lte, ne } from "drizzle-orm";
import { defineBatchedQuery } from "../../db/batchedQuery.js";
import { selectJsonRows } from "../../db/json.js";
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

const PAGE_PARAMETER_TYPES = {
  threadId: "uuid",
  visibleFrom: "timestamptz",
  visibleUntil: "timestamptz",
  blockedUserIds: "uuid[]",
  rowLimit: "integer",
};

function selectVisibleMessages(db, parameters, condition) {
  const { threadId, visibleFrom, visibleUntil, blockedUserIds, rowLimit } =
    parameters;

  return selectJsonRows(db, { ...messageFields, authorName: users.displayName })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .where(
      and(
        eq(messages.threadId, threadId),
        between(
          messages.sequence,
          selectFirstSequence(threadId, visibleFrom),
          selectLastSequence(threadId, visibleUntil),
        ),
        isNotBlocked(messages.authorId, blockedUserIds),
        condition,
      ),
    )
    .limit(rowLimit);
}

const selectOlderMessages = defineBatchedQuery({
  name: "select_older_messages",
  parameterTypes: { ...PAGE_PARAMETER_TYPES, beforeSequence: "integer" },
  buildQuery: (db, parameters) =>
    selectVisibleMessages(
      db,
      parameters,
      lt(messages.sequence, parameters.beforeSequence),
    ).orderBy(desc(messages.sequence)),
});

const selectChangedMessages = defineBatchedQuery({
  name: "select_changed_messages",
  parameterTypes: {
    ...PAGE_PARAMETER_TYPES,
    afterSequence: "integer",
    latestSequence: "integer",
  },
  buildQuery(db, parameters) {
    const { threadId, visibleFrom, afterSequence, latestSequence } = parameters;
    const isChanged = and(
      gt(messages.changeSequence, afterSequence),
      lte(messages.changeSequence, latestSequence),
      // Implied by the other conditions. It starts the index scan at the caller's window.
      gte(messages.changeSequence, selectFirstSequence(threadId, visibleFrom)),
    );

    return selectVisibleMessages(db, parameters, isChanged).orderBy(
      messages.changeSequence,
    );
  },
});

// A private thread has at most two receipts: the guest's and the staff's.
const selectRecipientReceipt = defineBatchedQuery({
  name: "select_recipient_receipt",
  parameterTypes: { threadId: "uuid", readerId: "uuid" },
  buildQuery: (db, { threadId, readerId }) =>
    selectJsonRows(db, {
      lastReadSequence: readReceipts.lastReadSequence,
      readAt: readReceipts.readAt,
    })
      .from(readReceipts)
      .where(
        and(
          eq(readReceipts.threadId, threadId),
          ne(readReceipts.readerId, readerId),
        ),
      ),
});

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
    lastReadSequence:
      thread.lastReadSequencesByReaderId?.[access.readerId] ?? 0,
    visibilityKey: getVisibilityKey(access),
    isStaffView: access.isStaff,
    postRestriction: access.postRestriction,
    recipientReceipt,
  };
}
