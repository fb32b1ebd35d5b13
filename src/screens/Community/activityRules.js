/** False once the activity is cancelled or removed. */
export function isActivityOpen({ status }) {
  return status === "scheduled" || status === "started";
}

export function isUserAttending(activity) {
  return activity.isMember && isActivityOpen(activity) && !activity.isPast;
}

/** Returns the translation key of why a user who is not a member cannot join, or null. */
export function getJoinRestrictionKey({ status, isPast, memberCount, cap }) {
  if (status === "started" && isPast) {
    return "activity.status.past";
  }
  if (status !== "scheduled") {
    return `activity.status.${status}`;
  }
  return memberCount >= cap ? "errors.ACTIVITY_FULL" : null;
}

export function getCreatorName({ creatorId, members }) {
  return members.find(({ userId }) => userId === creatorId).displayName;
}
