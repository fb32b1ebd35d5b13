import { and, eq, ne, notExists } from "drizzle-orm";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { userBlocks } from "../../db/schema/moderation.js";
import { messages, threads } from "../../db/schema/threads.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { selectUnreadCount } from "../threads/threads.sql.js";
import { buildMemberAccessCondition } from "./activities.conditions.js";

const memberId = activityMembers.userId;

/** Lists the members who meet `condition` and still have access to the hostel. */
async function listRecipientIds(context, tx, { activity, condition }) {
  const { id, hostelId } = activity;
  const hasHostelAccess = await buildMemberAccessCondition(
    context,
    tx,
    hostelId,
  );

  const rows = await tx
    .select({ userId: memberId })
    .from(activityMembers)
    .innerJoin(threads, eq(threads.id, activityMembers.activityId))
    .where(and(eq(threads.id, id), hasHostelAccess, condition));
  return rows.map(({ userId }) => userId);
}

async function notifyMembers(
  context,
  tx,
  { activity, condition, kind, messageKey },
) {
  const { id, hostelId, title, creatorId } = activity;

  await notifyUsers(context, tx, {
    userIds: await listRecipientIds(context, tx, { activity, condition }),
    hostelId,
    kind,
    messageKey,
    values: { title },
    target: { type: "activity", id, threadId: id },
    subjectUserId: creatorId,
  });
}

export function notifyActivityClosed(
  context,
  tx,
  { activity, actorId, messageKey },
) {
  return notifyMembers(context, tx, {
    activity,
    condition: ne(memberId, actorId),
    kind: "activity",
    messageKey,
  });
}

/**
 * Notifies the members for whom `message` is the first unread one.
 * The notification omits the text, which staff may hide later.
 */
export async function notifyActivityMessage(context, tx, message) {
  const [activity] = await tx
    .select()
    .from(activities)
    .where(eq(activities.id, message.threadId));

  const isShownToMember = (authorId) =>
    and(
      ne(memberId, authorId),
      notExists(
        tx
          .select()
          .from(userBlocks)
          .where(
            and(
              eq(userBlocks.userId, memberId),
              eq(userBlocks.blockedUserId, authorId),
            ),
          ),
      ),
    );
  const unreadCount = selectUnreadCount(
    memberId,
    isShownToMember(messages.authorId),
  );

  await notifyMembers(context, tx, {
    activity,
    condition: and(isShownToMember(message.authorId), eq(unreadCount, 1)),
    kind: "message",
    messageKey: "community.activityMessage",
  });
}
