import memoize from "lodash-es/memoize.js";
import { addDays, getInstant } from "../../calendar.js";
import { ForbiddenError, NotFoundError } from "../../http/errors.js";

/**
 * @typedef {object} Caller The signed-in user and everything that decides their access, loaded once per request.
 * @property {string} userId
 * @property {string} sessionId
 * @property {string} tokenHash
 * @property {Date} sessionExpiresAt
 * @property {string | null} pushToken
 * @property {{ id, email, displayName, locale, campaignsEnabled, communityRulesAccepted, createdAt }} user
 * @property {{ hostelId: string, role: "staff" | "manager", timezone: string }[]} memberships
 * @property {CallerStay[]} stays Excludes stays that staff removed.
 *
 * @typedef {object} CallerStay
 * @property {string} id
 * @property {string} hostelId
 * @property {string} timezone
 * @property {string} bookingId
 * @property {string} bookingStatus
 * @property {string} arrival
 * @property {string} departure
 * @property {Date} joinedAt
 * @property {Date} accessEndsAt
 * @property {"active" | "ended" | "cancelled"} accessStatus
 */

/**
 * Access lasts through the day after departure, so it ends at the start of the second day.
 * Memoized, because every request runs this time zone conversion. Callers must not mutate the Date.
 */
export const getAccessEndsAt = memoize(
  ({ departure, timezone }) =>
    getInstant({ date: addDays(departure, 2), timezone }),
  ({ departure, timezone }) => `${departure} ${timezone}`,
);

export function getAccessStatus({ bookingStatus, accessEndsAt, now }) {
  if (bookingStatus === "cancelled") {
    return "cancelled";
  }
  return now < accessEndsAt ? "active" : "ended";
}

export function listActiveStays(caller) {
  return caller.stays.filter((stay) => stay.accessStatus === "active");
}

/** Returns the earliest instant at which the caller's session or one of their active stays ends. */
export function getNextAccessExpiry(caller) {
  const stayExpiries = listActiveStays(caller).map((stay) => stay.accessEndsAt);
  return new Date(Math.min(caller.sessionExpiresAt, ...stayExpiries));
}

export function findMembership(caller, hostelId) {
  return caller.memberships.find(
    (membership) => membership.hostelId === hostelId,
  );
}

export function findActiveStay(caller, hostelId) {
  return listActiveStays(caller).find((stay) => stay.hostelId === hostelId);
}

/** Returns the caller's membership. A manager has all staff rights. */
export function assertStaffAccess(caller, hostelId) {
  const membership = findMembership(caller, hostelId);
  if (!membership) {
    throw new ForbiddenError(
      "STAFF_ROLE_REQUIRED",
      `userId=${caller.userId} is not staff of the hostel`,
    );
  }
  return membership;
}

/** Returns the caller's membership. */
export function assertManagerAccess(caller, hostelId) {
  const membership = findMembership(caller, hostelId);
  if (membership?.role !== "manager") {
    throw new ForbiddenError(
      "MANAGER_ROLE_REQUIRED",
      `userId=${caller.userId} is not a manager of the hostel`,
    );
  }
  return membership;
}

/** A hostel's content is open to its staff and to guests with an active stay. */
export function assertContentAccess(caller, hostelId) {
  if (!findMembership(caller, hostelId) && !findActiveStay(caller, hostelId)) {
    throw new ForbiddenError(
      "STAY_NOT_ACTIVE",
      `userId=${caller.userId} has no active stay at the hostel`,
    );
  }
}

/** Returns the caller's stay in any access status. */
export function getOwnStay(caller, stayId) {
  const stay = caller.stays.find(({ id }) => id === stayId);
  if (!stay) {
    throw new NotFoundError(
      "STAY_NOT_FOUND",
      `userId=${caller.userId} does not hold the stay`,
    );
  }
  return stay;
}

export function getOwnActiveStay(caller, stayId) {
  const stay = getOwnStay(caller, stayId);
  if (stay.accessStatus !== "active") {
    throw new ForbiddenError(
      "STAY_NOT_ACTIVE",
      `stayId=${stayId} has accessStatus=${stay.accessStatus}`,
    );
  }
  return stay;
}

/** For records that are private to a stay. A companion on the same booking has no access. */
export function assertStayOwnerOrStaffAccess(caller, { stayId, hostelId }) {
  if (!findMembership(caller, hostelId)) {
    getOwnStay(caller, stayId);
  }
}
