import { randomUUID } from "node:crypto";
import { and, eq, gt } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { activities, activityMembers } from "../../db/schema/activities.js";
import {
  acquireAdvisoryLock,
  runAfterCommit,
  runTransaction,
} from "../../db/transaction.js";
import { ConflictError, FieldError } from "../../http/errors.js";
import { assertContentAccess } from "../access/access.rules.js";
import { appendMessage, emitNewMessage } from "../threads/messages.service.js";
import { loadThreadAccess } from "../threads/threadAccess.service.js";
import { assertPostingAllowed } from "../threads/threads.rules.js";
import { createThread } from "../threads/threads.service.js";
import { maskOffensiveWords } from "../threads/wordFilter.js";
import { announceActivityUpdate, loadActivity } from "./activities.service.js";

const MAX_DAYS_AHEAD = 365;
const MAX_DAILY_ACTIVITIES_PER_USER = 30;

function assertStartTime({ startsAt, now }) {
  if (startsAt <= now) {
    throw new FieldError(
      "startsAt",
      "ACTIVITY_START_IN_PAST",
      `startsAt=${startsAt.toISOString()} is not in the future`,
    );
  }
  if (startsAt > addDuration(now, { days: MAX_DAYS_AHEAD })) {
    throw new FieldError(
      "startsAt",
      "TOO_LARGE",
      `startsAt is more than ${MAX_DAYS_AHEAD} days ahead`,
    );
  }
}

async function assertBelowDailyLimit(tx, { userId, now }) {
  await acquireAdvisoryLock(tx, `activities:${userId}`);
  const recentCount = await tx.$count(
    activities,
    and(
      eq(activities.creatorId, userId),
      gt(activities.createdAt, addDuration(now, { days: -1 })),
    ),
  );
  if (recentCount >= MAX_DAILY_ACTIVITIES_PER_USER) {
    throw new ConflictError(
      "TOO_MANY_ACTIVITIES",
      `userId=${userId} created ${recentCount} activities in 24 hours`,
    );
  }
}

/** Inserts the activity with its thread and with its creator as the first member. */
async function insertActivity(
  { clock },
  tx,
  { userId, id, hostelId, title, startsAt, meetingPoint, cap },
) {
  const now = clock.now();
  assertStartTime({ startsAt, now });
  await assertBelowDailyLimit(tx, { userId, now });

  await createThread(tx, { id, kind: "activity", hostelId });
  await tx.insert(activities).values({
    id,
    hostelId,
    creatorId: userId,
    title: maskOffensiveWords(title),
    startsAt,
    meetingPoint: maskOffensiveWords(meetingPoint),
    cap,
    createdAt: now,
  });
  await tx
    .insert(activityMembers)
    .values({ activityId: id, userId, joinedAt: now });
}

export async function createActivity(
  context,
  { caller, id = randomUUID(), hostelId, ...fields },
) {
  const { userId } = caller;
  assertContentAccess(caller, hostelId);
  const { thread, access } = await loadThreadAccess(context, {
    caller,
    threadId: hostelId,
  });
  assertPostingAllowed({ caller, thread, access });
  const ownerCondition = and(
    eq(activities.creatorId, userId),
    eq(activities.hostelId, hostelId),
  );

  await runTransaction(context.db, async (tx) => {
    if (await isRepeatedCreate(tx, { table: activities, id, ownerCondition })) {
      return;
    }

    await insertActivity(context, tx, { userId, id, hostelId, ...fields });
    const { message } = await appendMessage(context, tx, {
      caller,
      access,
      threadId: hostelId,
      activityId: id,
    });
    runAfterCommit(tx, () => emitNewMessage(context, { thread, message }));
    announceActivityUpdate(context, tx, { id, hostelId });
  });

  await context.realtime.extendAccess([userId]);
  return loadActivity(context, context.db, { caller, access, activityId: id });
}
