import maxBy from "lodash-es/maxBy.js";
import minBy from "lodash-es/minBy.js";
import { ForbiddenError, NotFoundError } from "../../http/errors.js";
import {
  getActivityRoom,
  getHostelRoom,
  getRequestRoom,
  getStaffRoom,
  getStayRoom,
} from "../../realtime/rooms.js";
import { findMembership, getAccessEndsAt } from "../access/access.rules.js";

const HISTORY_BEFORE_JOIN_MS = 7 * 24 * 60 * 60 * 1000;

const UNBOUNDED_WINDOW = {
  visibleFrom: new Date("1970-01-01T00:00:00Z"),
  visibleUntil: new Date("9999-01-01T00:00:00Z"),
};

export const POST_RESTRICTIONS = [
  "STAY_NOT_ACTIVE",
  "ACTIVITY_CLOSED",
  "USER_MUTED",
];

/**
 * @typedef {object} ThreadAccess What one caller may do in one thread.
 * @property {boolean} isStaff
 * @property {string} readerId The key of the caller's read receipt.
 * @property {Date} visibleFrom
 * @property {Date} visibleUntil Exclusive.
 * @property {string[]} blockedUserIds The authors whose messages are left out.
 * @property {string | null} postRestriction One of POST_RESTRICTIONS, or null when the caller may post.
 */

export function isPrivateThread({ kind }) {
  return kind === "staff" || kind === "request";
}

const ROOM_GETTERS = {
  hostel: getHostelRoom,
  staff: getStayRoom,
  request: getRequestRoom,
  activity: getActivityRoom,
};

/** Staff may read every thread of their hostel. */
export function listThreadRooms({ id, kind, hostelId }) {
  return [ROOM_GETTERS[kind](id), getStaffRoom(hostelId)];
}

/** Returns the active stay that was joined first, else the stay that ended last. */
function findCommunityStay(caller, hostelId) {
  const listStays = (accessStatus) =>
    caller.stays.filter(
      (stay) =>
        stay.hostelId === hostelId && stay.accessStatus === accessStatus,
    );

  return (
    minBy(listStays("active"), "joinedAt") ??
    maxBy(listStays("ended"), "accessEndsAt")
  );
}

function findHostelThreadAccess({ caller, thread }) {
  const access = {
    isStaff: Boolean(findMembership(caller, thread.hostelId)),
    readerId: caller.userId,
    blockedUserIds: thread.blockedUserIds,
    postRestriction: null,
    ...UNBOUNDED_WINDOW,
  };
  if (access.isStaff) {
    return access;
  }

  const stay = findCommunityStay(caller, thread.hostelId);
  if (!stay) {
    return null;
  }
  const visibleFrom = new Date(stay.joinedAt - HISTORY_BEFORE_JOIN_MS);
  if (stay.accessStatus === "ended") {
    return {
      ...access,
      visibleFrom,
      visibleUntil: stay.accessEndsAt,
      postRestriction: "STAY_NOT_ACTIVE",
    };
  }
  return {
    ...access,
    visibleFrom,
    postRestriction: thread.isCallerMuted ? "USER_MUTED" : null,
  };
}

function findActivityThreadAccess({ caller, thread }) {
  const access = findHostelThreadAccess({ caller, thread });
  const isOpenToGuest = thread.isCallerMember && !thread.isActivityHidden;
  if (!access || !(access.isStaff || isOpenToGuest)) {
    return null;
  }

  const isClosed = thread.isActivityHidden || thread.activityCancelledAt;
  return {
    ...access,
    visibleFrom: UNBOUNDED_WINDOW.visibleFrom,
    postRestriction: isClosed ? "ACTIVITY_CLOSED" : access.postRestriction,
  };
}

/** A cancelled booking keeps its private threads open until its dates have passed. */
function findPrivateThreadAccess({ caller, thread, now }) {
  const ownStay = caller.stays.find((stay) => stay.id === thread.stayId);
  const membership = findMembership(caller, thread.hostelId);
  if (!ownStay && !membership) {
    return null;
  }

  const accessEndsAt =
    ownStay?.accessEndsAt ??
    getAccessEndsAt({
      departure: thread.departure,
      timezone: membership.timezone,
    });
  const isOpen = thread.guestUserId !== null && now < accessEndsAt;
  return {
    ...UNBOUNDED_WINDOW,
    isStaff: !ownStay,
    readerId: ownStay ? caller.userId : thread.hostelId,
    blockedUserIds: [],
    postRestriction: isOpen ? null : "STAY_NOT_ACTIVE",
  };
}

const ACCESS_FINDERS = {
  hostel: findHostelThreadAccess,
  activity: findActivityThreadAccess,
  staff: findPrivateThreadAccess,
  request: findPrivateThreadAccess,
};

/** @returns {ThreadAccess} Throws the same error for an undefined `thread` and for one that `caller` may not read. */
export function getThreadAccess({ caller, thread, now }) {
  const access = thread && ACCESS_FINDERS[thread.kind]({ caller, thread, now });
  if (!access) {
    throw new NotFoundError(
      "THREAD_NOT_FOUND",
      `userId=${caller.userId} has no access to the thread`,
    );
  }
  return access;
}

export function assertPostingAllowed({ caller, thread, access }) {
  if (access.postRestriction) {
    throw new ForbiddenError(
      access.postRestriction,
      `threadId=${thread.id} is read-only for userId=${caller.userId}`,
    );
  }

  const requiresRules = !isPrivateThread(thread) && !access.isStaff;
  if (requiresRules && !caller.user.communityRulesAccepted) {
    throw new ForbiddenError(
      "COMMUNITY_RULES_NOT_ACCEPTED",
      `userId=${caller.userId} has communityRulesAccepted=false`,
    );
  }
}

/** Changes whenever `access` covers other messages, which no change sequence would report. */
export function getVisibilityKey({
  isStaff,
  visibleFrom,
  visibleUntil,
  blockedUserIds,
}) {
  return [
    isStaff,
    visibleFrom.getTime(),
    visibleUntil.getTime(),
    ...blockedUserIds,
  ].join(":");
}
