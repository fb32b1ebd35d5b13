import { randomUUID } from "node:crypto";
import { and, eq, gt, isNull } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { hostels } from "../../db/schema/hostels.js";
import { invites } from "../../db/schema/team.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { sendEmail } from "../../email/sendEmail.js";
import { getTranslator } from "../../i18n.js";
import { enqueueJob } from "../../jobs/jobQueue.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { findUserByEmail } from "../users/users.service.js";
import { grantMembership } from "./memberships.service.js";

const INVITE_VALIDITY_DAYS = 7;

const inviteFields = {
  id: invites.id,
  hostelId: invites.hostelId,
  email: invites.email,
  role: invites.role,
  expiresAt: invites.expiresAt,
  acceptedAt: invites.acceptedAt,
};

async function getInvite(tx, inviteId) {
  const [invite] = await tx
    .select(inviteFields)
    .from(invites)
    .where(eq(invites.id, inviteId));
  return invite;
}

export async function acceptPendingInvites({ clock, realtime }, tx, user) {
  const acceptedInvites = await tx
    .update(invites)
    .set({ acceptedAt: clock.now() })
    .where(
      and(
        eq(invites.email, user.email),
        isNull(invites.acceptedAt),
        gt(invites.expiresAt, clock.now()),
      ),
    )
    .returning(inviteFields);

  for (const { hostelId, role } of acceptedInvites) {
    await grantMembership(tx, { userId: user.id, hostelId, role });
    runAfterCommit(tx, () => realtime.refreshAccess([user.id]));
  }
}

/** Replaces an earlier invite to the same address. Takes effect at once when the address has an account. */
export function createInvite(
  context,
  { caller, id = randomUUID(), hostelId, email, role },
) {
  assertManagerAccess(caller, hostelId);

  return runTransaction(context.db, async (tx) => {
    if (
      await isRepeatedCreate(tx, {
        table: invites,
        id,
        ownerCondition: eq(invites.createdBy, caller.userId),
      })
    ) {
      return getInvite(tx, id);
    }

    const createdAt = context.clock.now();
    const expiresAt = addDuration(createdAt, { days: INVITE_VALIDITY_DAYS });
    const row = {
      id,
      hostelId,
      email,
      role,
      createdBy: caller.userId,
      createdAt,
      expiresAt,
      acceptedAt: null,
    };
    await tx
      .insert(invites)
      .values(row)
      .onConflictDoUpdate({
        target: [invites.email, invites.hostelId],
        set: row,
      });

    const invitedUser = await findUserByEmail(tx, email);
    if (invitedUser) {
      await acceptPendingInvites(context, tx, invitedUser);
    }
    const { locale } = invitedUser ?? caller.user;
    await enqueueJob(context, tx, {
      name: "sendInviteEmail",
      payload: { inviteId: id, locale },
    });
    return getInvite(tx, id);
  });
}

export async function sendInviteEmail(context, { inviteId, locale }) {
  const [invite] = await context.db
    .select({
      email: invites.email,
      role: invites.role,
      hostelName: hostels.name,
    })
    .from(invites)
    .innerJoin(hostels, eq(hostels.id, invites.hostelId))
    .where(eq(invites.id, inviteId));
  if (!invite) {
    return;
  }

  const t = getTranslator(locale);
  const { email, role, hostelName } = invite;
  await sendEmail(context, {
    to: email,
    locale,
    subject: t("team.inviteEmail.subject", { hostelName }),
    intro: t("team.inviteEmail.intro", { hostelName, context: role }),
    outro: t("team.inviteEmail.outro", { days: INVITE_VALIDITY_DAYS }),
  });
}
