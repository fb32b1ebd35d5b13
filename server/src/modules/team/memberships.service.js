import { eq } from "drizzle-orm";
import { memberships } from "../../db/schema/team.js";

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
