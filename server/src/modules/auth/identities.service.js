import { and, eq, gt, lte } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import {
  pendingIdentities,
  platformIdentities,
  users,
} from "../../db/schema/users.js";
import { generateToken, hashToken } from "../../keyring.js";

// Longer than one email code, so that the user can ask for another.
const LINK_TOKEN_DURATION = { minutes: 30 };

/** Returns the email address of the account that `authSubject` is linked to, or undefined. */
export async function findLinkedEmail(db, authSubject) {
  const [user] = await db
    .select({ email: users.email })
    .from(platformIdentities)
    .innerJoin(users, eq(users.id, platformIdentities.userId))
    .where(eq(platformIdentities.authSubject, authSubject));
  return user?.email;
}

/** `identity` is `{ authSubject, encryptedRefreshToken }`. */
export async function linkIdentity(tx, { userId, identity }) {
  const row = { ...identity, userId };
  await tx
    .insert(platformIdentities)
    .values(row)
    .onConflictDoUpdate({ target: platformIdentities.authSubject, set: row });
}

/** Returns the `linkToken` that, together with the code sent to `email`, links `identity`. */
export async function createPendingIdentity(
  { db, clock },
  { email, identity },
) {
  const linkToken = generateToken();
  await db.insert(pendingIdentities).values({
    ...identity,
    email,
    linkTokenHash: hashToken(linkToken),
    expiresAt: addDuration(clock.now(), LINK_TOKEN_DURATION),
  });
  return linkToken;
}

/** Returns undefined when `linkToken` is unknown, expired or for another address. */
export async function consumePendingIdentity(
  { clock },
  tx,
  { linkToken, email },
) {
  const [identity] = await tx
    .delete(pendingIdentities)
    .where(
      and(
        eq(pendingIdentities.linkTokenHash, hashToken(linkToken)),
        eq(pendingIdentities.email, email),
        gt(pendingIdentities.expiresAt, clock.now()),
      ),
    )
    .returning({
      authSubject: pendingIdentities.authSubject,
      encryptedRefreshToken: pendingIdentities.encryptedRefreshToken,
    });
  return identity;
}

export async function deleteExpiredPendingIdentities({ db, clock }) {
  await db
    .delete(pendingIdentities)
    .where(lte(pendingIdentities.expiresAt, clock.now()));
}
