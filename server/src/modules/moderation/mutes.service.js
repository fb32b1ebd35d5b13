import { and, desc, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { bookings } from "../../db/schema/bookings.js";
import { userMutes } from "../../db/schema/moderation.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getStaffRoom, getUserRoom } from "../../realtime/rooms.js";
import { assertStaffAccess } from "../access/access.rules.js";

const moderators = alias(users, "moderators");

export function listMutedUsers({ db }, { caller, hostelId, cursor, limit }) {
  assertStaffAccess(caller, hostelId);

  const latestRoom = db
    .select({ room: bookings.room })
    .from(stays)
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .where(and(eq(stays.userId, users.id), eq(stays.hostelId, hostelId)))
    .orderBy(desc(bookings.arrival))
    .limit(1);
  const query = db
    .select({
      id: users.id,
      displayName: users.displayName,
      room: sql`${latestRoom}`,
      mutedByName: moderators.displayName,
      mutedAt: userMutes.mutedAt,
    })
    .from(userMutes)
    .innerJoin(users, eq(users.id, userMutes.userId))
    .leftJoin(moderators, eq(moderators.id, userMutes.mutedBy));

  return selectPage(query, {
    where: eq(userMutes.hostelId, hostelId),
    sortBy: { id: userMutes.userId },
    cursor,
    limit,
  });
}

function announceMuteChange({ realtime }, { hostelId, userId }) {
  realtime.invalidateTags(getUserRoom(userId), ["messages"]);
  realtime.invalidateTags(getStaffRoom(hostelId), ["mutes"]);
}

export async function muteUser(context, { caller, hostelId, userId }) {
  const { db, clock } = context;
  assertStaffAccess(caller, hostelId);
  const stayCount = await db.$count(
    stays,
    and(eq(stays.hostelId, hostelId), eq(stays.userId, userId)),
  );
  if (stayCount === 0) {
    throw new NotFoundError(
      "USER_NOT_FOUND",
      `userId=${userId} has no stay at hostelId=${hostelId}`,
    );
  }

  await db
    .insert(userMutes)
    .values({ hostelId, userId, mutedBy: caller.userId, mutedAt: clock.now() })
    .onConflictDoNothing();
  announceMuteChange(context, { hostelId, userId });
}

export async function unmuteUser(context, { caller, hostelId, userId }) {
  assertStaffAccess(caller, hostelId);

  await context.db
    .delete(userMutes)
    .where(and(eq(userMutes.hostelId, hostelId), eq(userMutes.userId, userId)));
  announceMuteChange(context, { hostelId, userId });
}
