import { and, eq, isNull, sql } from "drizzle-orm";
import { equalsAny } from "../../db/conditions.js";
import { notifications } from "../../db/schema/notifications.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit } from "../../db/transaction.js";
import { getTranslator } from "../../i18n.js";
import { getUserRoom } from "../../realtime/rooms.js";
import { insertNotifications, sendPush } from "./pushDelivery.service.js";

export function announceNotificationChange({ realtime }, tx, userIds) {
  runAfterCommit(tx, () =>
    realtime.invalidateTags(userIds.map(getUserRoom), ["notifications"]),
  );
}

/**
 * Stores one notification per user, in that user's language, and pushes it right after the commit.
 * @param {object} notification
 * @param {"stay" | "message" | "order" | "activity" | "staff_task" | "alert"} notification.kind
 * @param {string} notification.messageKey A locale key with `title` and `body` entries, interpolated with `values`.
 * @param {{ type: string, id: string, stayId?: string, threadId?: string }} notification.target The record that a tap opens.
 * @param {string} [notification.subjectUserId] The user whose name or words `values` contain.
 */
export async function notifyUsers(
  context,
  tx,
  { userIds, hostelId, kind, messageKey, values, target, subjectUserId },
) {
  const localeGroups = await tx
    .select({ locale: users.locale, userIds: sql`json_agg(${users.id})` })
    .from(users)
    .where(equalsAny(users.id, userIds))
    .groupBy(users.locale);

  for (const localeGroup of localeGroups) {
    const t = getTranslator(localeGroup.locale);
    const title = t(`${messageKey}.title`, values);
    const body = t(`${messageKey}.body`, values);
    const content = { hostelId, kind, title, body, target };

    const pushes = await insertNotifications(context, tx, {
      userIds: localeGroup.userIds,
      content,
      subjectUserId,
    });
    runAfterCommit(tx, () =>
      pushes.forEach((push) => sendPush(context, { ...content, ...push })),
    );
  }
  announceNotificationChange(context, tx, userIds);
}

/** Marks the user's notifications that satisfy `condition` as read. */
export async function markNotificationsRead(
  context,
  tx,
  { userId, condition },
) {
  const { rowCount } = await tx
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        condition,
      ),
    );
  if (rowCount > 0) {
    announceNotificationChange(context, tx, [userId]);
  }
}

export function markThreadNotificationsRead(context, tx, { userId, threadId }) {
  const condition = sql`${notifications.target} ->> 'threadId' = ${threadId}`;
  return markNotificationsRead(context, tx, { userId, condition });
}
