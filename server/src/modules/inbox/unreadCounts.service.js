import { and, eq, gte, inArray, ne } from "drizzle-orm";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { messages, threads } from "../../db/schema/threads.js";
import { assertContentAccess, getOwnStay } from "../access/access.rules.js";
import { isListedActivity } from "../activities/activities.service.js";
import { loadThreadAccess } from "../threads/threadAccess.service.js";
import {
  isNotBlocked,
  selectFirstSequence,
  selectGuestUnreadCount,
  selectUnreadCount,
} from "../threads/threads.sql.js";

function selectThreadCounts(db, unreadCount) {
  return db
    .select({ id: threads.id, kind: threads.kind, unreadCount })
    .from(threads);
}

async function listCommunityCounts(context, { caller, hostelId }) {
  const { db, clock } = context;
  const { userId } = caller;
  assertContentAccess(caller, hostelId);
  const { access } = await loadThreadAccess(context, {
    caller,
    threadId: hostelId,
  });

  const isFromOthers = and(
    ne(messages.authorId, userId),
    isNotBlocked(messages.authorId, access.blockedUserIds),
  );
  const isInHistory = gte(
    messages.sequence,
    selectFirstSequence(hostelId, access.visibleFrom),
  );
  const joinedActivityIds = db
    .select({ id: activities.id })
    .from(activityMembers)
    .innerJoin(activities, eq(activities.id, activityMembers.activityId))
    .where(
      and(
        eq(activityMembers.userId, userId),
        isListedActivity({ hostelId, instant: clock.now() }),
      ),
    );

  return selectThreadCounts(
    db,
    selectUnreadCount(userId, and(isFromOthers, isInHistory)),
  )
    .where(eq(threads.id, hostelId))
    .unionAll(
      selectThreadCounts(db, selectUnreadCount(userId, isFromOthers)).where(
        inArray(threads.id, joinedActivityIds),
      ),
    );
}

/** Without `stayId`, counts only the community. For a stay that is not active, counts only its private threads. */
export async function getUnreadCounts(context, { caller, hostelId, stayId }) {
  if (!stayId) {
    return {
      threads: await listCommunityCounts(context, { caller, hostelId }),
    };
  }

  const { accessStatus } = getOwnStay(caller, stayId);
  const privateCounts = await selectThreadCounts(
    context.db,
    selectGuestUnreadCount(caller.userId),
  ).where(eq(threads.stayId, stayId));
  const communityCounts =
    accessStatus === "active"
      ? await listCommunityCounts(context, { caller, hostelId })
      : [];
  return { threads: [...privateCounts, ...communityCounts] };
}
