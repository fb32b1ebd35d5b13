import { eq, lte } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { appleTokenRevocations } from "../../db/schema/users.js";
import { enqueueJob } from "../../jobs/jobQueue.js";

const RETRY_DURATION = { days: 7 };

function enqueueRevocation(context, tx, revocationId) {
  return enqueueJob(context, tx, {
    name: "revokeAppleToken",
    payload: { revocationId },
    key: revocationId,
  });
}

/** Apple requires this at account deletion. It is a job, so that an outage at Apple blocks no deletion. */
export async function requestAppleTokenRevocation(
  context,
  tx,
  encryptedRefreshToken,
) {
  const [{ id }] = await tx
    .insert(appleTokenRevocations)
    .values({
      encryptedRefreshToken,
      expiresAt: addDuration(context.clock.now(), RETRY_DURATION),
    })
    .returning({ id: appleTokenRevocations.id });
  await enqueueRevocation(context, tx, id);
}

export async function revokeAppleToken(
  { db, keyring, oidcProviders },
  { revocationId },
) {
  const hasRevocationId = eq(appleTokenRevocations.id, revocationId);
  const [revocation] = await db
    .select()
    .from(appleTokenRevocations)
    .where(hasRevocationId);
  if (!revocation) {
    return;
  }

  await oidcProviders.apple.revokeRefreshToken(
    keyring.decrypt(revocation.encryptedRefreshToken),
  );
  await db.delete(appleTokenRevocations).where(hasRevocationId);
}

/** Drops the revocations older than RETRY_DURATION and retries the others. */
export async function scheduleAppleTokenRevocations(context) {
  const { db, clock } = context;
  await db
    .delete(appleTokenRevocations)
    .where(lte(appleTokenRevocations.expiresAt, clock.now()));

  const revocations = await db
    .select({ id: appleTokenRevocations.id })
    .from(appleTokenRevocations);
  for (const { id } of revocations) {
    await enqueueRevocation(context, db, id);
  }
}
