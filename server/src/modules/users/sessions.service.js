import { eq, lte } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { sessions } from "../../db/schema/users.js";
import { acquireAdvisoryLock, runAfterCommit } from "../../db/transaction.js";
import { generateToken, hashToken } from "../../keyring.js";

const SESSION_DURATION = { days: 90 };

/** Returns the session's token. Only its hash is stored. */
export async function createSession({ clock }, tx, userId) {
  const token = generateToken();
  const createdAt = clock.now();

  await tx.insert(sessions).values({
    userId,
    tokenHash: hashToken(token),
    createdAt,
    expiresAt: addDuration(createdAt, SESSION_DURATION),
  });
  return token;
}

export async function revokeSession({ db, realtime }, { caller }) {
  await db.delete(sessions).where(eq(sessions.id, caller.sessionId));
  realtime.refreshAccess([caller.userId]);
}

export async function setPushToken({ realtime }, tx, { caller, pushToken }) {
  const affectedUserIds = [caller.userId];

  if (pushToken) {
    // After an offline sign-out, the previous session on the same phone still holds the token.
    await acquireAdvisoryLock(tx, `pushToken:${pushToken}`);
    const previousSessions = await tx
      .update(sessions)
      .set({ pushToken: null })
      .where(eq(sessions.pushToken, pushToken))
      .returning({ userId: sessions.userId });
    affectedUserIds.push(...previousSessions.map((session) => session.userId));
  }

  await tx
    .update(sessions)
    .set({ pushToken })
    .where(eq(sessions.id, caller.sessionId));
  runAfterCommit(tx, () => realtime.refreshAccess(affectedUserIds));
}

export async function deleteExpiredSessions({ db, clock }) {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}
