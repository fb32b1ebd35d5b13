import { eq } from "drizzle-orm";
import {
  pendingIdentities,
  platformIdentities,
  signInCodes,
} from "../../db/schema/users.js";
import { requestAppleTokenRevocation } from "./appleTokenRevocation.service.js";

export async function eraseUserData(context, tx, { userId, email }) {
  await tx
    .delete(signInCodes)
    .where(eq(signInCodes.emailHash, context.keyring.hash(email)));
  await tx.delete(pendingIdentities).where(eq(pendingIdentities.email, email));

  const identities = await tx
    .delete(platformIdentities)
    .where(eq(platformIdentities.userId, userId))
    .returning();
  for (const { encryptedRefreshToken } of identities) {
    if (encryptedRefreshToken) {
      await requestAppleTokenRevocation(context, tx, encryptedRefreshToken);
    }
  }
}
