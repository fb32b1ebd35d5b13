import { and, eq, isNull, sql } from "drizzle-orm";
import { defineBatchedQuery } from "../../db/batchedQuery.js";
import { selectJsonRows } from "../../db/json.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import { bookings } from "../../db/schema/bookings.js";
import { userBlocks, userMutes } from "../../db/schema/moderation.js";
import { stays } from "../../db/schema/stays.js";
import { readReceipts, threads } from "../../db/schema/threads.js";
import { getThreadAccess } from "./threads.rules.js";

// One statement loads everything that decides access to a thread of any kind.
const selectThread = defineBatchedQuery({
  name: "select_thread",
  parameterTypes: { threadId: "uuid", callerId: "uuid" },
  buildQuery: (db, { threadId, callerId }) =>
    selectJsonRows(db, {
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
      // The caller's readerId is one of these two.
      lastReadSequencesByReaderId: sql`(
        select json_object_agg(${readReceipts.readerId}, ${readReceipts.lastReadSequence}) from ${readReceipts}
        where ${readReceipts.threadId} = ${threads.id} and ${readReceipts.readerId} = any(array[${callerId}, ${threads.hostelId}])
      )`,
    })
      .from(threads)
      .leftJoin(
        stays,
        and(eq(stays.id, threads.stayId), isNull(stays.removedAt)),
      )
      .leftJoin(bookings, eq(bookings.id, stays.bookingId))
      .leftJoin(activities, eq(activities.id, threads.id))
      .where(eq(threads.id, threadId)),
});

/** @returns {Promise<{ thread: object, access: import("./threads.rules.js").ThreadAccess }>} */
export async function loadThreadAccess({ db, clock }, { caller, threadId }) {
  const [thread] = await selectThread(db, {
    threadId,
    callerId: caller.userId,
  });
  return {
    thread,
    access: getThreadAccess({ caller, thread, now: clock.now() }),
  };
}
