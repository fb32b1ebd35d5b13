import { and, eq, isNull } from "drizzle-orm";
import { invites, memberships } from "../../db/schema/team.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { releaseClaimedAlerts } from "../feedback/alerts.service.js";
import { releaseClaimedRequests } from "../requests/requestClaims.service.js";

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

/** Returns the managers' user ids. Their rows stay locked until `tx` ends. */
async function lockManagers(tx, hostelId) {
  const managers = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(eq(memberships.hostelId, hostelId), eq(memberships.role, "manager")),
    )
    .orderBy(memberships.userId)
    .for("update");
  return managers.map(({ userId }) => userId);
}

/** Checks the role again under a lock, so that a manager cannot change the team during their own removal or demotion. */
export async function assertCurrentManager(tx, { userId, hostelId }) {
  const managerIds = await lockManagers(tx, hostelId);
  if (!managerIds.includes(userId)) {
    throw new ForbiddenError(
      "MANAGER_ROLE_REQUIRED",
      `userId=${userId} is no longer a manager of hostelId=${hostelId}`,
    );
  }
}

/** Throws LAST_MANAGER when `userId` is the only manager of `hostelId`. */
export async function assertNotLastManager(tx, { userId, hostelId }) {
  // Without the lock, two managers could both leave at once.
  const managerIds = await lockManagers(tx, hostelId);

  if (managerIds.length === 1 && managerIds[0] === userId) {
    throw new ConflictError(
      "LAST_MANAGER",
      `userId=${userId} is the only manager of hostelId=${hostelId}`,
      { hostelId },
    );
  }
}

/** A former manager could otherwise regain the role through a pending invite to their second address. */
async function revokeSentInvites(tx, { userId, hostelId }) {
  await tx
    .delete(invites)
    .where(
      and(
        eq(invites.hostelId, hostelId),
        eq(invites.createdBy, userId),
        isNull(invites.acceptedAt),
      ),
    );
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
    await assertCurrentManager(tx, { userId: caller.userId, hostelId });
    if (role !== "manager") {
      await assertNotLastManager(tx, { userId, hostelId });
      await revokeSentInvites(tx, { userId, hostelId });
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
    await assertCurrentManager(tx, { userId: caller.userId, hostelId });
    await assertNotLastManager(tx, { userId, hostelId });
    await revokeSentInvites(tx, { userId, hostelId });
    await tx.delete(memberships).where(matchesMembership({ userId, hostelId }));
    await releaseClaimedAlerts(context, tx, { userId, hostelId });
    await releaseClaimedRequests(context, tx, { userId, hostelId });
    propagateMembershipChange(context, tx, { userId, hostelId });
  });
}
