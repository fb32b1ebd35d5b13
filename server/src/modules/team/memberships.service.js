import { and, eq } from "drizzle-orm";
import { memberships } from "../../db/schema/team.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { assertManagerAccess } from "../access/access.rules.js";

function selectTeamMembers(db) {
  return db
    .select({
      userId: memberships.userId,
      displayName: users.displayName,
      email: users.email,
      role: memberships.role,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId));
}

function matchesMembership({ userId, hostelId }) {
  return and(
    eq(memberships.userId, userId),
    eq(memberships.hostelId, hostelId),
  );
}

/** Runs in the transaction that added, changed or removed the user's membership. */
export function propagateMembershipChange(
  { realtime },
  tx,
  { userId, hostelId },
) {
  runAfterCommit(tx, () => {
    realtime.refreshAccess([userId]);
    realtime.invalidateTags(getStaffRoom(hostelId), ["team"]);
  });
}

/** Adds the user to the team, or promotes them. It never demotes a manager. */
export async function grantMembership(tx, { userId, hostelId, role }) {
  await tx
    .insert(memberships)
    .values({ userId, hostelId, role })
    .onConflictDoUpdate({
      target: [memberships.userId, memberships.hostelId],
      set: { role },
      setWhere: eq(memberships.role, "staff"),
    });
}

/**
 * Throws LAST_MANAGER when `userId` is the only manager of `hostelId`.
 * The managers' rows stay locked until `tx` ends, so two managers cannot both leave at once.
 */
export async function assertNotLastManager(tx, { userId, hostelId }) {
  const managers = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(eq(memberships.hostelId, hostelId), eq(memberships.role, "manager")),
    )
    .orderBy(memberships.userId)
    .for("update");

  if (managers.length === 1 && managers[0].userId === userId) {
    throw new ConflictError(
      "LAST_MANAGER",
      `userId=${userId} is the only manager of hostelId=${hostelId}`,
      { hostelId },
    );
  }
}

export function listTeamMembers({ db }, { caller, hostelId, cursor, limit }) {
  assertManagerAccess(caller, hostelId);

  return selectPage(selectTeamMembers(db), {
    where: eq(memberships.hostelId, hostelId),
    sortBy: { displayName: users.displayName, userId: memberships.userId },
    cursor,
    limit,
  });
}

export function updateTeamMember(context, { caller, hostelId, userId, role }) {
  assertManagerAccess(caller, hostelId);

  return runTransaction(context.db, async (tx) => {
    if (role !== "manager") {
      await assertNotLastManager(tx, { userId, hostelId });
    }

    const condition = matchesMembership({ userId, hostelId });
    await tx.update(memberships).set({ role }).where(condition);
    const [member] = await selectTeamMembers(tx).where(condition);
    if (!member) {
      throw new NotFoundError(
        "TEAM_MEMBER_NOT_FOUND",
        `userId=${userId} has no membership in hostelId=${hostelId}`,
      );
    }

    propagateMembershipChange(context, tx, { userId, hostelId });
    return member;
  });
}

/** Does nothing when the user is not on the team. */
export function removeTeamMember(context, { caller, hostelId, userId }) {
  assertManagerAccess(caller, hostelId);

  return runTransaction(context.db, async (tx) => {
    await assertNotLastManager(tx, { userId, hostelId });
    await tx.delete(memberships).where(matchesMembership({ userId, hostelId }));
    propagateMembershipChange(context, tx, { userId, hostelId });
  });
}
