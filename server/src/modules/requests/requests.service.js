import { and, eq, inArray, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { bookings } from "../../db/schema/bookings.js";
import { requests } from "../../db/schema/requests.js";
import { stays } from "../../db/schema/stays.js";
import { threads } from "../../db/schema/threads.js";
import { users } from "../../db/schema/users.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import {
  assertStaffAccess,
  assertStayOwnerOrStaffAccess,
  getOwnStay,
} from "../access/access.rules.js";
import { getImageJpeg } from "../images/images.service.js";
import {
  lastMessagePreview,
  selectGuestUnreadCount,
  staffUnreadCount,
} from "../threads/threads.sql.js";

const claimers = alias(users, "claimers");

/** Conditions by filter name. */
export const REQUEST_FILTERS = {
  active: () => inArray(requests.status, ["open", "claimed"]),
  unclaimed: () => eq(requests.status, "open"),
  mine: (userId) =>
    and(eq(requests.status, "claimed"), eq(requests.claimedBy, userId)),
  resolved: () => eq(requests.status, "resolved"),
};

function selectRequests(db, { userId }) {
  return db
    .select({
      id: requests.id,
      threadId: threads.id,
      hostelId: requests.hostelId,
      stayId: requests.stayId,
      guestName: users.displayName,
      room: bookings.room,
      category: requests.category,
      text: requests.text,
      photoUrl: sql`case when ${requests.photoId} is not null then '/requests/' || ${requests.id} || '/photo' end`,
      status: requests.status,
      claimedBy: requests.claimedBy,
      claimedByName: claimers.displayName,
      createdAt: requests.createdAt,
      openedAt: requests.openedAt,
      resolvedAt: requests.resolvedAt,
      lastMessage: lastMessagePreview,
      lastMessageAt: threads.lastMessageAt,
      unreadCount: sql`case when ${stays.userId} = ${userId}
        then ${selectGuestUnreadCount(userId)} else ${staffUnreadCount} end`,
    })
    .from(requests)
    .innerJoin(threads, eq(threads.id, requests.id))
    .innerJoin(stays, eq(stays.id, requests.stayId))
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .innerJoin(users, eq(users.id, stays.userId))
    .leftJoin(claimers, eq(claimers.id, requests.claimedBy));
}

/** Returns the request to its guest or to staff. */
export async function getRequest(db, { caller, requestId }) {
  const [request] = await selectRequests(db, caller).where(
    eq(requests.id, requestId),
  );
  if (!request) {
    throw new NotFoundError(
      "REQUEST_NOT_FOUND",
      `requestId=${requestId} does not exist`,
    );
  }
  assertStayOwnerOrStaffAccess(caller, request);
  return request;
}

export async function getRequestPhoto({ db }, { caller, requestId, size }) {
  const { stayId } = await getRequest(db, { caller, requestId });

  const [{ photoId }] = await db
    .select({ photoId: requests.photoId })
    .from(requests)
    .where(eq(requests.id, requestId));
  return getImageJpeg(db, { imageId: photoId, size, stayId });
}

export function listRequests({ db }, { caller, stayId, cursor, limit }) {
  getOwnStay(caller, stayId);

  return selectPage(selectRequests(db, caller), {
    where: eq(requests.stayId, stayId),
    sortBy: { createdAt: requests.createdAt, id: requests.id },
    direction: "desc",
    cursor,
    limit,
  });
}

/** Unresolved requests are a queue: unclaimed first, longest wait first. Resolved ones are newest first. */
export function listStaffRequests(
  { db },
  { caller, hostelId, filter, cursor, limit },
) {
  assertStaffAccess(caller, hostelId);

  return selectPage(selectRequests(db, caller), {
    where: and(
      eq(requests.hostelId, hostelId),
      REQUEST_FILTERS[filter](caller.userId),
    ),
    sortBy: {
      status: requests.status,
      openedAt: requests.openedAt,
      id: requests.id,
    },
    direction: filter === "resolved" ? "desc" : "asc",
    cursor,
    limit,
  });
}
