import { and, eq, isNull } from "drizzle-orm";
import { invites } from "../../db/schema/team.js";

/** Deletes the invites to the user's address, and the pending invites that the user sent. */
export async function eraseUserData(context, tx, { userId, email }) {
  await tx.delete(invites).where(eq(invites.email, email));
  await tx
    .delete(invites)
    .where(and(eq(invites.createdBy, userId), isNull(invites.acceptedAt)));
}
