import { randomUUID } from "node:crypto";
import { and, eq, gt, isNull } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { hostels } from "../../db/schema/hostels.js";
import { invites } from "../../db/schema/team.js";
import { runTransaction } from "../../db/transaction.js";
import { sendEmail } from "../../email/sendEmail.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getTranslator } from "../../i18n.js";
import { enqueueJob } from "../../jobs/jobQueue.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { findUserByEmail } from "../users/users.service.js";
import {
  assertCurrentManager,
  grantMembership,
  propagateMembershipChange,
} from "./memberships.service.js";

const INVITE_VALIDITY_DAYS = 7;
const INVITES_PER_HOSTEL = {
  name: "invitesPerHostel",
  maxCount: 100,
  windowSeconds: 3600,
};

const inviteFields = {
  id: invites.id,
  hostelId: invites.hostelId,
  email: invites.email,
  role: invites.role,
  createdAt: invites.createdAt,
  expiresAt: invites.expiresAt,
  acceptedAt: invites.acceptedAt,
};

async function getInvite(tx, inviteId) {
  const [invite] = await tx
    .select(inviteFields)
    .from(invites)
    .where(eq(invites.id, inviteId));
  if (!invite) {
    throw new NotFoundError(
      "INVITE_NOT_FOUND",
      `inviteId=${inviteId} does not exist`,
    );
  }
  return invite;
}

export async function acceptPendingInvites(context, tx, user) {
  const now = context.clock.now();
  const acceptedInvites = await tx
    .update(invites)
    .set({ acceptedAt: now })
    .where(
      and(
        eq(invites.email, user.email),
        isNull(invites.acceptedAt),
        gt(invites.expiresAt, now),
      ),
    )
    .returning(inviteFields);

  for (const { hostelId, role } of acceptedInvites) {
    await grantMembership(tx, { userId: user.id, hostelId, role });
    propagateMembershipChange(context, tx, { userId: user.id, hostelId });
  }
}

/** Replaces an earlier invite to the same address. Takes effect at once when the address has an account. */
export async function createInvite(
  context,
  { caller, id = randomUUID(), hostelId, email, role },
) {
  assertManagerAccess(caller, hostelId);
  await context.rateLimiter.consume(INVITES_PER_HOSTEL, hostelId);

  return runTransaction(context.db, async (tx) => {
    await assertCurrentManager(tx, { userId: caller.userId, hostelId });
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

/** Lists the invites that nobody has accepted, expired ones included. */
export function listInvites({ db }, { caller, hostelId, cursor, limit }) {
  assertManagerAccess(caller, hostelId);

  return selectPage(db.select(inviteFields).from(invites), {
    where: and(eq(invites.hostelId, hostelId), isNull(invites.acceptedAt)),
    sortBy: { createdAt: invites.createdAt, id: invites.id },
    direction: "desc",
    cursor,
    limit,
  });
}

export async function revokeInvite({ db, realtime }, { caller, inviteId }) {
  const { hostelId } = await getInvite(db, inviteId);
  assertManagerAccess(caller, hostelId);

  const { rowCount } = await db
    .delete(invites)
    .where(and(eq(invites.id, inviteId), isNull(invites.acceptedAt)));
  if (rowCount === 0) {
    throw new ConflictError(
      "INVITE_ALREADY_ACCEPTED",
      `inviteId=${inviteId} has already granted a membership`,
    );
  }
  realtime.invalidateTags(getStaffRoom(hostelId), ["team"]);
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
