import { eq } from "drizzle-orm";
import { invites } from "../../db/schema/team.js";

/** An invite holds an email address and no reference to its user. */
export async function eraseUserData(context, tx, { email }) {
  await tx.delete(invites).where(eq(invites.email, email));
}
