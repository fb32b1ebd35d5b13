import { and, eq, isNull, sql } from "drizzle-orm";
import { equalsAny } from "../../db/conditions.js";
import { notifications } from "../../db/schema/notifications.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit } from "../../db/transaction.js";
import { getTranslator } from "../../i18n.js";
import { getUserRoom } from "../../realtime/rooms.js";

/**
 * Stores one notification per user, in that user's language.
 * @param {object} notification
 * @param {"stay" | "message" | "order" | "activity" | "campaign" | "staff_task" | "alert"} notification.kind
 * @param {string} notification.messageKey A locale key with `title` and `body` entries, interpolated with `values`.
 * @param {{ type: string, id: string, stayId?: string }} notification.target The record that a tap opens.
 * @param {string} [notification.subjectUserId] The user whose name or words `values` contain.
 */
export async function notifyUsers(
  { clock },
  tx,
  { userIds, hostelId, kind, messageKey, values, target, subjectUserId },
) {
  const recipients = await tx
    .select({ id: users.id, locale: users.locale })
    .from(users)
    .where(equalsAny(users.id, userIds));
  if (recipients.length === 0) {
    return;
  }

  const rows = recipients.map((recipient) => {
    const t = getTranslator(recipient.locale);
    const title = t(`${messageKey}.title`, values);
    const body = t(`${messageKey}.body`, values);
    return {
      userId: recipient.id,
      hostelId,
      subjectUserId,
      kind,
      title,
      body,
      target,
      createdAt: clock.now(),
    };
  });
  await tx.insert(notifications).values(rows);
}

/** Marks the user's notifications whose `target.threadId` is `threadId` as read. */
export async function markThreadNotificationsRead(
  { clock, realtime },
  tx,
  { userId, threadId },
) {
  const { rowCount } = await tx
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        sql`${notifications.target} ->> 'threadId' = ${threadId}`,
      ),
    );
  if (rowCount > 0) {
    runAfterCommit(tx, () =>
      realtime.invalidateTags(getUserRoom(userId), ["notifications"]),
    );
  }
}
