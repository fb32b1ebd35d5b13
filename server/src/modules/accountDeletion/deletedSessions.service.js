import { eq, lte } from "drizzle-orm";
import { deletedAccountSessions, sessions } from "../../db/schema/users.js";
import { hashToken } from "../../keyring.js";

/** Keeps each session's token hash until the session would have expired, so that a repeated deletion succeeds too. */
export async function recordDeletedSessions(tx, userId) {
  const userSessions = tx
    .select({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  await tx.insert(deletedAccountSessions).select(userSessions);
}

export async function isDeletedAccountToken({ db }, token) {
  const sessionCount = await db.$count(
    deletedAccountSessions,
    eq(deletedAccountSessions.tokenHash, hashToken(token)),
  );
  return sessionCount > 0;
}

export async function purgeDeletedSessions({ db, clock }) {
  await db
    .delete(deletedAccountSessions)
    .where(lte(deletedAccountSessions.expiresAt, clock.now()));
}
