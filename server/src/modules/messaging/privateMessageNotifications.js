import { listStaffUserIds } from "../access/access.service.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { getTextPreview } from "../threads/messages.rules.js";

const GUEST_TARGET_TYPES = { staff: "guestChat", request: "request" };
const STAFF_TARGET_TYPES = { staff: "staffChat", request: "staffRequest" };

/** A claimed request goes to its owner alone, unless they have left the team. */
async function listStaffRecipientIds(tx, { hostelId, claimedBy }) {
  const staffUserIds = await listStaffUserIds(tx, { hostelId });
  return staffUserIds.includes(claimedBy) ? [claimedBy] : staffUserIds;
}

/** Notifies the other side of a staff or request thread. */
export async function notifyPrivateMessage(
  context,
  tx,
  { thread, message, claimedBy },
) {
  const { id, kind, hostelId, stayId } = thread;
  const { authorId, authorName, isFromStaff } = message;
  const targetTypes = isFromStaff ? GUEST_TARGET_TYPES : STAFF_TARGET_TYPES;
  const userIds = isFromStaff
    ? [thread.guestUserId]
    : await listStaffRecipientIds(tx, { hostelId, claimedBy });

  await notifyUsers(context, tx, {
    userIds: userIds.filter((userId) => userId !== authorId),
    hostelId,
    kind: "message",
    messageKey: isFromStaff ? "inbox.staffMessage" : "inbox.guestMessage",
    values: { authorName, text: getTextPreview(message.text) },
    target: { type: targetTypes[kind], id, stayId, threadId: id },
    subjectUserId: authorId,
  });
}
