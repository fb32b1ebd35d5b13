import { eq, or } from "drizzle-orm";
import { notifications } from "../../db/schema/notifications.js";
import { announceNotificationChange } from "./notifications.service.js";

/** Deletes the user's notifications, and other people's notifications that name or quote the user. */
export async function eraseUserData(context, tx, { userId }) {
  const rows = await tx
    .delete(notifications)
    .where(
      or(
        eq(notifications.userId, userId),
        eq(notifications.subjectUserId, userId),
      ),
    )
    .returning({ userId: notifications.userId });

  const affectedUserIds = new Set(rows.map((row) => row.userId));
  announceNotificationChange(context, tx, [...affectedUserIds]);
}
