import { and, desc, eq, gt, isNull, lt, not, or } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { equalsAny } from "../../db/conditions.js";
import {
  notifications,
  pushDeliveries,
} from "../../db/schema/notifications.js";
import { runTransaction } from "../../db/transaction.js";
import { selectPage } from "../../http/pagination.js";
import { markNotificationsRead } from "./notifications.service.js";

const RETENTION_DAYS = 90;
const MAX_MISSED_AGE_HOURS = 24;
const MAX_MISSED_COUNT = 100;

export const notificationFields = {
  id: notifications.id,
  hostelId: notifications.hostelId,
  kind: notifications.kind,
  title: notifications.title,
  body: notifications.body,
  target: notifications.target,
  isStaffOnly: notifications.isStaffOnly,
  readAt: notifications.readAt,
  createdAt: notifications.createdAt,
};

function isVisibleTo(caller) {
  const staffHostelIds = caller.memberships.map(({ hostelId }) => hostelId);
  return and(
    eq(notifications.userId, caller.userId),
    or(
      not(notifications.isStaffOnly),
      equalsAny(notifications.hostelId, staffHostelIds),
    ),
  );
}

const isUnreadBy = (caller) =>
  and(isVisibleTo(caller), isNull(notifications.readAt));

const isUnacknowledgedBy = (caller) =>
  and(
    eq(pushDeliveries.sessionId, caller.sessionId),
    isNull(pushDeliveries.acknowledgedAt),
  );

export function listNotifications({ db }, { caller, cursor, limit }) {
  return selectPage(db.select(notificationFields).from(notifications), {
    where: isVisibleTo(caller),
    sortBy: { createdAt: notifications.createdAt, id: notifications.id },
    direction: "desc",
    cursor,
    limit,
  });
}

export async function countUnreadNotifications({ db }, { caller }) {
  return { unreadCount: await db.$count(notifications, isUnreadBy(caller)) };
}

/** Without `ids`, marks all of the caller's notifications. */
export function markOwnNotificationsRead(context, { caller, ids }) {
  return runTransaction(context.db, (tx) =>
    markNotificationsRead(context, tx, {
      userId: caller.userId,
      condition: ids && equalsAny(notifications.id, ids),
    }),
  );
}

/** Lists the recent unread pushes that the caller's phone has not acknowledged, oldest first. */
export async function listMissedNotifications({ db, clock }, { caller }) {
  const minCreatedAt = addDuration(clock.now(), {
    hours: -MAX_MISSED_AGE_HOURS,
  });
  const rows = await db
    .select(notificationFields)
    .from(pushDeliveries)
    .innerJoin(
      notifications,
      eq(notifications.id, pushDeliveries.notificationId),
    )
    .where(
      and(
        isUnacknowledgedBy(caller),
        isUnreadBy(caller),
        gt(notifications.createdAt, minCreatedAt),
      ),
    )
    .orderBy(desc(notifications.createdAt))
    .limit(MAX_MISSED_COUNT);
  return { items: rows.reverse(), nextCursor: null };
}

export async function acknowledgeNotifications({ db, clock }, { caller, ids }) {
  await db
    .update(pushDeliveries)
    .set({ acknowledgedAt: clock.now() })
    .where(
      and(
        isUnacknowledgedBy(caller),
        equalsAny(pushDeliveries.notificationId, ids),
      ),
    );
}

export async function deleteExpiredNotifications({ db, clock }) {
  const minCreatedAt = addDuration(clock.now(), { days: -RETENTION_DAYS });
  await db
    .delete(notifications)
    .where(lt(notifications.createdAt, minCreatedAt));
}
