import { and, count, eq, gt, isNotNull, or, sql } from "drizzle-orm";
import { addDuration, getLocalDate } from "../../calendar.js";
import { containsText } from "../../db/conditions.js";
import { bookings } from "../../db/schema/bookings.js";
import { reports } from "../../db/schema/moderation.js";
import { requests } from "../../db/schema/requests.js";
import { stays } from "../../db/schema/stays.js";
import { threads } from "../../db/schema/threads.js";
import { users } from "../../db/schema/users.js";
import { selectPage } from "../../http/pagination.js";
import { foldName } from "../../personNames.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { REQUEST_FILTERS } from "../requests/requests.service.js";
import {
  isActiveStay,
  lastMessagePreview,
  staffUnreadCount,
} from "../threads/threads.sql.js";

// Bounds the badge's query. An older chat still shows its unread count in the list.
const UNREAD_CHAT_MAX_AGE_DAYS = 14;

const hasUnreadMessages = gt(staffUnreadCount, 0);

const isStaffChat = (hostelId) =>
  and(eq(threads.hostelId, hostelId), eq(threads.kind, "staff"));

const countWhere = (condition) =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);

export async function getStaffInboxCounts({ db, clock }, { caller, hostelId }) {
  assertStaffAccess(caller, hostelId);
  const isMine = REQUEST_FILTERS.mine(caller.userId);
  const oldestChatTime = addDuration(clock.now(), {
    days: -UNREAD_CHAT_MAX_AGE_DAYS,
  });

  const [[requestSummary], unreadChatCount, openReportCount] =
    await Promise.all([
      db
        .select({
          requestCounts: {
            active: count(),
            unclaimed: countWhere(REQUEST_FILTERS.unclaimed()),
            mine: countWhere(isMine),
          },
          unreadOwnRequestCount: countWhere(and(isMine, hasUnreadMessages)),
        })
        .from(requests)
        .innerJoin(threads, eq(threads.id, requests.id))
        .where(and(eq(requests.hostelId, hostelId), REQUEST_FILTERS.active())),
      db.$count(
        threads,
        and(
          isStaffChat(hostelId),
          gt(threads.lastMessageAt, oldestChatTime),
          hasUnreadMessages,
        ),
      ),
      db.$count(
        reports,
        and(eq(reports.hostelId, hostelId), eq(reports.status, "open")),
      ),
    ]);
  return { ...requestSummary, unreadChatCount, openReportCount };
}

function selectGuests(db, fields) {
  return db
    .select({
      id: stays.id,
      guestName: users.displayName,
      room: bookings.room,
      ...fields,
    })
    .from(stays)
    .innerJoin(users, eq(users.id, stays.userId))
    .innerJoin(bookings, eq(bookings.id, stays.bookingId));
}

export function listStaffChats({ db }, { caller, hostelId, cursor, limit }) {
  assertStaffAccess(caller, hostelId);

  const chats = selectGuests(db, {
    lastMessage: lastMessagePreview,
    lastMessageAt: threads.lastMessageAt,
    unreadCount: staffUnreadCount,
  }).innerJoin(threads, eq(threads.id, stays.id));

  return selectPage(chats, {
    where: and(isStaffChat(hostelId), isNotNull(threads.lastMessageAt)),
    sortBy: { lastMessageAt: threads.lastMessageAt, id: threads.id },
    direction: "desc",
    cursor,
    limit,
  });
}

function matchesGuestSearch(search) {
  return or(
    containsText(users.displayName, search),
    containsText(bookings.searchName, foldName(search)),
    containsText(bookings.room, search),
  );
}

export function listChatRecipients(
  { db, clock },
  { caller, hostelId, search, cursor, limit },
) {
  const { timezone } = assertStaffAccess(caller, hostelId);

  return selectPage(
    selectGuests(db, {
      arrival: bookings.arrival,
      departure: bookings.departure,
    }),
    {
      where: and(
        eq(bookings.hostelId, hostelId),
        isActiveStay(getLocalDate(clock.now(), timezone)),
        search ? matchesGuestSearch(search) : undefined,
      ),
      sortBy: { guestName: users.displayName, id: stays.id },
      cursor,
      limit,
    },
  );
}
