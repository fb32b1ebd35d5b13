import { and, eq } from "drizzle-orm";
import { memberships } from "../../db/schema/team.js";
import { ConflictError } from "../../http/errors.js";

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
