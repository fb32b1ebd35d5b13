import { sql } from "drizzle-orm";
import { isStaffNotification } from "./notifications.rules.js";

/**
 * Stores `content` for each user, and a delivery for each of their phones unless they muted its kind.
 * With a `broadcastId` the deliveries wait for sendBroadcast. Without one, the caller sends the returned pushes.
 * @returns {Promise<{ id: string, pushToken: string }[]>} `id` is the notification's.
 */
export async function insertNotifications(
  { clock },
  tx,
  { userIds, content, subjectUserId = null, broadcastId = null },
) {
  const { hostelId, kind, title, body, target } = content;
  const now = clock.now();
  const deliveryStatus = broadcastId ? "queued" : "sent";

  // One statement for any number of users. The row lock skips an account that is being deleted.
  const { rows } = await tx.execute(sql`
    with inserted as (
      insert into notifications (user_id, hostel_id, subject_user_id, kind, title, body, target, is_staff_only, created_at)
      select id, ${hostelId}, ${subjectUserId}, ${kind}, ${title}, ${body},
        ${JSON.stringify(target)}, ${isStaffNotification(content)}, ${now}
      from users where id = any(${sql.param(userIds)}) for key share
      returning id, user_id, kind
    ), pushes as (
      select inserted.id, sessions.id as session_id, sessions.push_token
      from inserted
      join sessions using (user_id)
      left join muted_notification_kinds as muted using (user_id, kind)
      where sessions.push_token is not null and sessions.expires_at > ${now} and muted.kind is null
    ), deliveries as (
      insert into push_deliveries (notification_id, session_id, broadcast_id, status)
      select id, session_id, ${broadcastId}, ${deliveryStatus} from pushes
    )
    select id, push_token as "pushToken" from pushes
  `);
  return rows;
}

/** Resolves with whether the sender accepted the push, and never rejects. A phone fetches what it missed. */
export async function sendPush(
  { pushSender, logger },
  { pushToken, title, body, id, hostelId, kind, target },
) {
  try {
    await pushSender.send(pushToken, title, body, {
      id,
      hostelId,
      kind,
      target,
    });
    return true;
  } catch (error) {
    logger.warn({ error, notificationId: id }, "Push failed");
    return false;
  }
}
