import { eq } from "drizzle-orm";
import { users } from "../../db/schema/users.js";
import { runTransaction } from "../../db/transaction.js";
import { setPushToken } from "./sessions.service.js";

export async function findUserByEmail(db, email) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** `locale` and `authSubject` apply only to a new user. */
export async function findOrCreateUser(
  { clock },
  tx,
  { email, locale, authSubject },
) {
  await tx
    .insert(users)
    .values({ email, locale, authSubject, createdAt: clock.now() })
    .onConflictDoNothing();
  return findUserByEmail(tx, email);
}

export function updateUser(
  context,
  { caller, pushToken = caller.pushToken, ...changes },
) {
  return runTransaction(context.db, async (tx) => {
    if (Object.keys(changes).length > 0) {
      await tx.update(users).set(changes).where(eq(users.id, caller.userId));
    }
    if (pushToken !== caller.pushToken) {
      await setPushToken(context, tx, { caller, pushToken });
    }
    return { ...caller.user, ...changes, pushToken };
  });
}

/** Foreign keys delete the user's sessions and memberships, and anonymise their stays. */
export async function deleteUser(tx, userId) {
  await tx.delete(users).where(eq(users.id, userId));
}
