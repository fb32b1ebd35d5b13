import { and, eq, isNull, sql } from "drizzle-orm";
import {
  defineBatchLoader,
  selectArrayPlaceholder,
} from "../../db/batchLoader.js";
import { definePreparedQuery } from "../../db/preparedQuery.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { bookings } from "../../db/schema/bookings.js";
import { userBlocks, userMutes } from "../../db/schema/moderation.js";
import { stays } from "../../db/schema/stays.js";
import { threads } from "../../db/schema/threads.js";
import { getThreadAccess } from "./threads.rules.js";

const lookups = sql`unnest(
  ${selectArrayPlaceholder("threadIds", "uuid")}, ${selectArrayPlaceholder("callerIds", "uuid")}
) as lookups (thread_id, caller_id)`;
const callerId = sql`lookups.caller_id`;

// One statement loads everything that decides access to a thread of any kind.
const selectThreads = definePreparedQuery("select_threads", (db) =>
  db
    .select({
      callerId,
      id: threads.id,
      kind: threads.kind,
      hostelId: threads.hostelId,
      stayId: threads.stayId,
      latestSequence: threads.latestSequence,
      // Null once the stay is removed or its account is deleted.
      guestUserId: stays.userId,
      departure: bookings.departure,
      isActivityHidden: activities.hidden,
      activityCancelledAt: activities.cancelledAt,
      isCallerMember: sql`exists(
        select from ${activityMembers}
        where ${activityMembers.activityId} = ${activities.id} and ${activityMembers.userId} = ${callerId}
      )`,
      isCallerMuted: sql`exists(
        select from ${userMutes}
        where ${userMutes.hostelId} = ${threads.hostelId} and ${userMutes.userId} = ${callerId}
      )`,
      blockedUserIds: sql`array(
        select ${userBlocks.blockedUserId} from ${userBlocks}
        where ${userBlocks.userId} = ${callerId} order by 1
      )`,
    })
    .from(threads)
    .innerJoin(lookups, eq(threads.id, sql`lookups.thread_id`))
    .leftJoin(stays, and(eq(stays.id, threads.stayId), isNull(stays.removedAt)))
    .leftJoin(bookings, eq(bookings.id, stays.bookingId))
    .leftJoin(activities, eq(activities.id, threads.id)),
);

const loadThread = defineBatchLoader(async (db, keys) => {
  const rows = await selectThreads(db, {
    threadIds: keys.map((key) => key.threadId),
    callerIds: keys.map((key) => key.callerId),
  });
  return keys.map((key) =>
    rows.find(
      (row) => row.id === key.threadId && row.callerId === key.callerId,
    ),
  );
});

/** @returns {Promise<{ thread: object, access: import("./threads.rules.js").ThreadAccess }>} */
export async function loadThreadAccess({ db, clock }, { caller, threadId }) {
  const thread = await loadThread(db, { threadId, callerId: caller.userId });
  return {
    thread,
    access: getThreadAccess({ caller, thread, now: clock.now() }),
  };
}
