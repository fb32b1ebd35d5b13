import { and, eq } from "drizzle-orm";
import { mutedNotificationKinds } from "../../db/schema/notifications.js";
import { getUserRoom } from "../../realtime/rooms.js";

export async function getNotificationPreferences({ db }, { caller }) {
  const rows = await db
    .select({ kind: mutedNotificationKinds.kind })
    .from(mutedNotificationKinds)
    .where(eq(mutedNotificationKinds.userId, caller.userId));
  return { mutedKinds: rows.map((row) => row.kind) };
}

export async function updateNotificationPreference(
  { db, realtime },
  { caller: { userId }, kind, isEnabled },
) {
  if (isEnabled) {
    await db
      .delete(mutedNotificationKinds)
      .where(
        and(
          eq(mutedNotificationKinds.userId, userId),
          eq(mutedNotificationKinds.kind, kind),
        ),
      );
  } else {
    await db
      .insert(mutedNotificationKinds)
      .values({ userId, kind })
      .onConflictDoNothing();
  }
  realtime.invalidateTags(getUserRoom(userId), ["notificationPreferences"]);
}
