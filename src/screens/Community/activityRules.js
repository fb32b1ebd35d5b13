/** False once the activity is cancelled or removed. */
export function isActivityOpen({ status }) {
  return status === "scheduled" || status === "started";
}

/** Returns the translation key of why a user who is not a member cannot join, or null. */
export function getJoinRestrictionKey({ status, memberCount, cap }) {
  if (status !== "scheduled") {
    return `activity.status.${status}`;
  }
  return memberCount >= cap ? "errors.ACTIVITY_FULL" : null;
}

export function getCreatorName({ creatorId, members }) {
  return members.find(({ userId }) => userId === creatorId).displayName;
}
