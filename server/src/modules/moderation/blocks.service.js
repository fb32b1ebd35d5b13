import { and, eq, ne } from "drizzle-orm";
import { userBlocks } from "../../db/schema/moderation.js";
import { users } from "../../db/schema/users.js";
import { acquireAdvisoryLock, runTransaction } from "../../db/transaction.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";

// Every read of a community thread loads the caller's blocks.
const MAX_BLOCKS_PER_USER = 200;

export function listBlockedUsers({ db }, { caller, cursor, limit }) {
  const query = db
    .select({ id: users.id, displayName: users.displayName })
    .from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedUserId));

  return selectPage(query, {
    where: eq(userBlocks.userId, caller.userId),
    sortBy: { id: userBlocks.blockedUserId },
    cursor,
    limit,
  });
}

/** Does not count `blockedUserId`, so that a repeated block succeeds at the limit. */
async function assertBelowBlockLimit(tx, { userId, blockedUserId }) {
  await acquireAdvisoryLock(tx, `blocks:${userId}`);
  const blockCount = await tx.$count(
    userBlocks,
    and(
      eq(userBlocks.userId, userId),
      ne(userBlocks.blockedUserId, blockedUserId),
    ),
  );
  if (blockCount >= MAX_BLOCKS_PER_USER) {
    throw new ConflictError(
      "TOO_MANY_BLOCKS",
      `userId=${userId} has blocked ${blockCount} users`,
    );
  }
}

export async function blockUser({ db, realtime }, { caller, blockedUserId }) {
  const { userId } = caller;
  const otherUserCount = await db.$count(
    users,
    and(eq(users.id, blockedUserId), ne(users.id, userId)),
  );
  if (otherUserCount === 0) {
    throw new NotFoundError(
      "USER_NOT_FOUND",
      `userId=${blockedUserId} is not another user`,
    );
  }

  await runTransaction(db, async (tx) => {
    await assertBelowBlockLimit(tx, { userId, blockedUserId });
    await tx
      .insert(userBlocks)
      .values({ userId, blockedUserId })
      .onConflictDoNothing();
  });
  await realtime.extendAccess([userId]);
}

export async function unblockUser({ db, realtime }, { caller, blockedUserId }) {
  await db
    .delete(userBlocks)
    .where(
      and(
        eq(userBlocks.userId, caller.userId),
        eq(userBlocks.blockedUserId, blockedUserId),
      ),
    );
  realtime.refreshAccess([caller.userId]);
}
