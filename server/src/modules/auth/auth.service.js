import { runTransaction } from "../../db/transaction.js";
import { acceptPendingInvites } from "../team/invites.service.js";
import { createSession } from "../users/sessions.service.js";
import { findOrCreateUser } from "../users/users.service.js";
import { consumeSignInCode } from "./signInCodes.service.js";

/** Opens a session for the proven owner of `email`. Creates the account on first use. */
export async function signInVerifiedEmail(context, tx, { email, locale }) {
  const user = await findOrCreateUser(context, tx, { email, locale });
  await acceptPendingInvites(context, tx, user);

  const token = await createSession(context, tx, user.id);
  return { token, user: { ...user, pushToken: null } };
}

export async function signInWithCode(context, { email, code, locale }) {
  await consumeSignInCode(context, { email, code });
  return runTransaction(context.db, (tx) =>
    signInVerifiedEmail(context, tx, { email, locale }),
  );
}
