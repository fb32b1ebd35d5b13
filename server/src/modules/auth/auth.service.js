import { runTransaction } from "../../db/transaction.js";
import { acceptPendingInvites } from "../team/invites.service.js";
import { createSession } from "../users/sessions.service.js";
import { findOrCreateUser } from "../users/users.service.js";
import { consumePendingIdentity, linkIdentity } from "./identities.service.js";
import { consumeSignInCode } from "./signInCodes.service.js";

/**
 * Opens a session for the proven owner of `email`. Creates the account on first use.
 * The optional `identity` is a platform identity to link to the account.
 */
export async function signInVerifiedEmail(
  context,
  tx,
  { email, locale, identity },
) {
  const user = await findOrCreateUser(context, tx, {
    email,
    locale,
    authSubject: identity?.authSubject,
  });
  if (identity) {
    await linkIdentity(tx, { userId: user.id, identity });
  }
  await acceptPendingInvites(context, tx, user);

  const token = await createSession(context, tx, user.id);
  return { token, user: { ...user, pushToken: null } };
}

export async function signInWithCode(
  context,
  { email, code, linkToken, locale },
) {
  await consumeSignInCode(context, { email, code });

  return runTransaction(context.db, async (tx) => {
    const identity =
      linkToken &&
      (await consumePendingIdentity(context, tx, { linkToken, email }));
    return signInVerifiedEmail(context, tx, { email, locale, identity });
  });
}
