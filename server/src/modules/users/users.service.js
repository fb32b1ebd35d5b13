import { eq } from "drizzle-orm";
import { users } from "../../db/schema/users.js";
import { runTransaction } from "../../db/transaction.js";
import { UnauthenticatedError } from "../../http/errors.js";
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
  // The update changes nothing. Its row lock waits for a deletion of the account, after which the insert applies.
  const [user] = await tx
    .insert(users)
    .values({ email, locale, authSubject, createdAt: clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { locale: users.locale } })
    .returning();
  return user;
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

/**
 * Takes the lock of a foreign key, for a write of personal data that does not reference the user.
 * Call it after the write's other locks, because an account deletion locks the user's other rows first.
 */
export async function assertUserExists(tx, userId) {
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for("key share");
  if (!user) {
    throw new UnauthenticatedError();
  }
}

/** Foreign keys delete the user's sessions and memberships, and anonymise their stays. */
export async function deleteUser(tx, userId) {
  await tx.delete(users).where(eq(users.id, userId));
}
