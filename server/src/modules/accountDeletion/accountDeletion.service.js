import { eq } from "drizzle-orm";
import { stays } from "../../db/schema/stays.js";
import { memberships } from "../../db/schema/team.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { NotFoundError } from "../../http/errors.js";
import {
  listBookingUserIds,
  listStaffUserIds,
} from "../access/access.service.js";
import {
  consumeSignInCode,
  sendSignInCode,
} from "../auth/signInCodes.service.js";
import { importModuleFiles } from "../moduleFiles.js";
import { assertNotLastManager } from "../team/memberships.service.js";
import { deleteUser, findUserByEmail } from "../users/users.service.js";
import { recordDeletedSessions } from "./deletedSessions.service.js";

const erasureFiles = await importModuleFiles(".erasure.js");

/** Returns undefined when a concurrent request has deleted the account. */
async function lockAccount(tx, userId) {
  // FOR UPDATE here would deadlock with a write that holds the stay and then references the user.
  const [user] = await tx
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  if (!user) {
    return undefined;
  }

  // Waits for every open transaction that adds a row to one of the stays, so that the erasure sees that row.
  const userStays = await tx
    .select({
      id: stays.id,
      hostelId: stays.hostelId,
      bookingId: stays.bookingId,
    })
    .from(stays)
    .where(eq(stays.userId, userId))
    .orderBy(stays.id)
    .for("update");
  const userMemberships = await tx
    .select({ hostelId: memberships.hostelId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.hostelId);
  return {
    userId,
    email: user.email,
    stays: userStays,
    memberships: userMemberships,
  };
}

/** Returns the staff and companions whose apps may have cached the account's data. */
async function listRelatedUserIds(tx, account) {
  const bookingIds = account.stays.map(({ bookingId }) => bookingId);
  const hostelIds = [...account.stays, ...account.memberships].map(
    ({ hostelId }) => hostelId,
  );

  const userIds = await listBookingUserIds(tx, bookingIds);
  for (const hostelId of new Set(hostelIds)) {
    userIds.push(...(await listStaffUserIds(tx, { hostelId })));
  }
  return [...new Set(userIds)];
}

/** Waits for every open transaction that added a reference to the user, and blocks new ones until `tx` ends. */
async function blockUserReferences(tx, userId) {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for("update");
}

/** Calls `eraseUserData` of every *.erasure.js file. */
async function eraseAccountData(context, tx, account) {
  const { userId, email } = account;
  const stayIds = account.stays.map(({ id }) => id);

  for (const { eraseUserData } of erasureFiles) {
    await eraseUserData(context, tx, { userId, email, stayIds });
  }
}

/** Erases the account's data and deletes the user, all in one transaction. */
export function deleteAccount(context, { userId }) {
  return runTransaction(context.db, async (tx) => {
    const account = await lockAccount(tx, userId);
    if (!account) {
      return;
    }
    for (const { hostelId } of account.memberships) {
      await assertNotLastManager(tx, { userId, hostelId });
    }

    // The first pass takes the locks that a write takes before it references the user, which avoids a deadlock.
    // The second erases what such writes committed in the meantime.
    await eraseAccountData(context, tx, account);
    await blockUserReferences(tx, userId);
    await eraseAccountData(context, tx, account);
    await recordDeletedSessions(tx, userId);
    await deleteUser(tx, userId);

    const relatedUserIds = await listRelatedUserIds(tx, account);
    runAfterCommit(tx, () =>
      context.realtime.refreshAccess([userId, ...relatedUserIds]),
    );
  });
}

/** Sends the code whether or not `email` has an account, so the answer reveals nothing. */
export function sendDeletionCode(context, { email, locale, ipAddress }) {
  return sendSignInCode(context, {
    email,
    locale,
    ipAddress,
    messageKey: "accountDeletion.codeEmail",
  });
}

export async function deleteAccountWithCode(context, { email, code }) {
  await consumeSignInCode(context, { email, code });

  const user = await findUserByEmail(context.db, email);
  if (!user) {
    throw new NotFoundError("ACCOUNT_NOT_FOUND", "email has no account");
  }
  await deleteAccount(context, { userId: user.id });
}
