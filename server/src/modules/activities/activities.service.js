import { and, eq, exists, gte, isNull, lt, not, or, sql } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { messages } from "../../db/schema/threads.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getHostelRoom } from "../../realtime/rooms.js";
import { loadThreadAccess } from "../threads/threadAccess.service.js";
import { isNotBlocked } from "../threads/threads.sql.js";
import { getActivityStatus } from "./activities.rules.js";

// Members still use the chat while the activity is under way.
const LISTED_HOURS_AFTER_START = 6;

const getEarliestListedStart = (instant) =>
  addDuration(instant, { hours: -LISTED_HOURS_AFTER_START });

export function isListedActivity({ hostelId, instant }) {
  return and(
    eq(activities.hostelId, hostelId),
    gte(activities.startsAt, getEarliestListedStart(instant)),
    not(activities.hidden),
    isNull(activities.cancelledAt),
  );
}

/** A guest whose stay has ended sees no activity or member from after `visibleUntil`. */
function selectActivities(db, { visibleUntil }) {
  return db
    .select({
      id: activities.id,
      threadId: activities.id,
      hostelId: activities.hostelId,
      creatorId: activities.creatorId,
      isCreatedByStaff: messages.isFromStaff,
      cardMessageId: messages.id,
      title: activities.title,
      startsAt: activities.startsAt,
      meetingPoint: activities.meetingPoint,
      cap: activities.cap,
      hidden: activities.hidden,
      cancelledAt: activities.cancelledAt,
      members: sql`(
        select coalesce(json_agg(
          json_build_object('userId', ${users.id}, 'displayName', ${users.displayName})
          order by ${users.id} <> ${activities.creatorId}, ${activityMembers.joinedAt}, ${users.id}
        ), '[]')
        from ${activityMembers} join ${users} on ${users.id} = ${activityMembers.userId}
        where ${activityMembers.activityId} = ${activities.id} and ${activityMembers.joinedAt} < ${visibleUntil}
      )`,
    })
    .from(activities)
    .innerJoin(
      messages,
      and(
        eq(messages.activityId, activities.id),
        lt(messages.createdAt, visibleUntil),
      ),
    );
}

function serializeActivity(row, { caller, now }) {
  const { cancelledAt, ...activity } = row;
  return {
    ...activity,
    status: getActivityStatus(row, now),
    isPast: row.startsAt < getEarliestListedStart(now),
    memberCount: row.members.length,
    isMember: row.members.some(({ userId }) => userId === caller.userId),
  };
}

function throwActivityNotFound(activityId) {
  throw new NotFoundError(
    "ACTIVITY_NOT_FOUND",
    `activityId=${activityId} does not exist or was removed`,
  );
}

/** Access to an activity is access to its hostel's thread. Returns that `{ thread, access }`. */
export async function loadActivityAccess(context, { caller, activityId }) {
  const [activity] = await context.db
    .select({ hostelId: activities.hostelId })
    .from(activities)
    .where(eq(activities.id, activityId));
  if (!activity) {
    throwActivityNotFound(activityId);
  }
  return loadThreadAccess(context, { caller, threadId: activity.hostelId });
}

export async function loadActivity(
  { clock },
  tx,
  { caller, access, activityId },
) {
  const [row] = await selectActivities(tx, access).where(
    eq(activities.id, activityId),
  );
  if (!row || (row.hidden && !access.isStaff)) {
    throwActivityNotFound(activityId);
  }
  return serializeActivity(row, { caller, now: clock.now() });
}

/**
 * Calls `assertAccess(caller, hostelId)`, then runs `callback(tx, { activity, thread, access })`
 * in a transaction that holds the activity's row lock.
 */
export async function runActivityTransaction(
  context,
  { caller, activityId, assertAccess },
  callback,
) {
  const { thread, access } = await loadActivityAccess(context, {
    caller,
    activityId,
  });
  assertAccess(caller, thread.hostelId);

  return runTransaction(context.db, async (tx) => {
    await tx
      .select({ id: activities.id })
      .from(activities)
      .where(eq(activities.id, activityId))
      .for("no key update");
    // A second statement sees the members that the lock's last holder added.
    const activity = await loadActivity(context, tx, {
      caller,
      access,
      activityId,
    });
    return callback(tx, { activity, thread, access });
  });
}

export async function getActivity(context, { caller, activityId }) {
  const { access } = await loadActivityAccess(context, { caller, activityId });
  return loadActivity(context, context.db, { caller, access, activityId });
}

export async function listActivities(
  context,
  { caller, hostelId, cursor, limit },
) {
  const { access } = await loadThreadAccess(context, {
    caller,
    threadId: hostelId,
  });
  const now = context.clock.now();
  const instant = new Date(Math.min(now, access.visibleUntil));
  const callerMembership = context.db
    .select()
    .from(activityMembers)
    .where(
      and(
        eq(activityMembers.activityId, activities.id),
        eq(activityMembers.userId, caller.userId),
      ),
    );

  const page = await selectPage(selectActivities(context.db, access), {
    where: and(
      isListedActivity({ hostelId, instant }),
      // A member who has blocked the creator still needs the activity, to read its chat or to leave.
      or(
        isNotBlocked(activities.creatorId, access.blockedUserIds),
        exists(callerMembership),
      ),
    ),
    sortBy: { startsAt: activities.startsAt, id: activities.id },
    cursor,
    limit,
  });
  return {
    ...page,
    items: page.items.map((row) => serializeActivity(row, { caller, now })),
  };
}

export function announceActivityUpdate({ realtime }, tx, { id, hostelId }) {
  runAfterCommit(tx, () =>
    realtime.emit(getHostelRoom(hostelId), "activity:update", {
      activityId: id,
    }),
  );
}
