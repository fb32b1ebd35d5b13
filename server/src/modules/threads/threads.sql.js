import { and, gt, gte, isNotNull, isNull, ne, sql } from "drizzle-orm";
import { addDays } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { stays } from "../../db/schema/stays.js";
import { messages, readReceipts, threads } from "../../db/schema/threads.js";
import { users } from "../../db/schema/users.js";

const MAX_UNREAD_COUNT = 100;

export const messageFields = {
  id: messages.id,
  threadId: messages.threadId,
  sequence: messages.sequence,
  changeSequence: messages.changeSequence,
  authorId: messages.authorId,
  isFromStaff: messages.isFromStaff,
  text: messages.text,
  activityId: messages.activityId,
  status: messages.status,
  createdAt: messages.createdAt,
};

// A time window becomes a range of sequences, so that a page reads only its own rows of a long thread.
export function selectFirstSequence(threadId, visibleFrom) {
  return sql`(
    select ${messages.sequence} from ${messages}
    where ${messages.threadId} = ${threadId} and ${messages.createdAt} >= ${visibleFrom}
    order by ${messages.createdAt}, ${messages.sequence} limit 1
  )`;
}

export function selectLastSequence(threadId, visibleUntil) {
  return sql`(
    select ${messages.sequence} from ${messages}
    where ${messages.threadId} = ${threadId} and ${messages.createdAt} < ${visibleUntil}
    order by ${messages.createdAt} desc, ${messages.sequence} desc limit 1
  )`;
}

/** Also true for a null `userIdColumn`. `blockedUserIds` is an array or an SQL expression. */
export function isNotBlocked(userIdColumn, blockedUserIds) {
  return sql`(${userIdColumn} = any(${sql.param(blockedUserIds)})) is not true`;
}

/** The SQL form of accessStatus "active", for a query that joins stays and bookings. */
export function isActiveStay(today) {
  return and(
    isNotNull(stays.userId),
    isNull(stays.removedAt),
    ne(bookings.status, "cancelled"),
    gte(bookings.departure, addDays(today, -1)),
  );
}

/** Returns a field for a query on threads: the count of messages after the reader's receipt that meet `condition`. */
export function selectUnreadCount(readerId, condition) {
  const lastReadSequence = sql`coalesce((
    select ${readReceipts.lastReadSequence} from ${readReceipts}
    where ${readReceipts.threadId} = ${threads.id} and ${readReceipts.readerId} = ${readerId}
  ), 0)`;
  // Most threads are read to their end, and this condition then skips the messages table.
  const isThreadUnread = gt(threads.latestSequence, lastReadSequence);
  const unreadMessages = sql`
    select from ${messages}
    where ${isThreadUnread} and ${messages.threadId} = ${threads.id}
      and ${messages.sequence} > ${lastReadSequence} and ${messages.status} = 'visible' and ${condition}
    order by ${messages.sequence} limit ${MAX_UNREAD_COUNT}
  `;
  return sql`(select count(*)::int from (${unreadMessages}) as unread_messages)`;
}

export const selectGuestUnreadCount = (userId) =>
  selectUnreadCount(userId, messages.isFromStaff);

export const staffUnreadCount = selectUnreadCount(
  threads.hostelId,
  sql`not ${messages.isFromStaff}`,
);

/** A field for a query that joins threads: the newest visible message, or null. */
export const lastMessagePreview = sql`(
  select json_build_object(
    'text', left(${messages.text}, 200), 'authorId', ${messages.authorId},
    'authorName', ${users.displayName}, 'isFromStaff', ${messages.isFromStaff}
  )
  from ${messages} join ${users} on ${users.id} = ${messages.authorId}
  where ${messages.threadId} = ${threads.id} and ${messages.status} = 'visible'
  order by ${messages.sequence} desc limit 1
)`;
