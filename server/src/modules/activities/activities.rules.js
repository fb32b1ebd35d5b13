import { ConflictError } from "../../http/errors.js";

export const ACTIVITY_STATUSES = [
  "scheduled",
  "started",
  "cancelled",
  "removed",
];

export function getActivityStatus({ hidden, cancelledAt, startsAt }, now) {
  if (hidden) {
    return "removed";
  }
  if (cancelledAt) {
    return "cancelled";
  }
  return now < startsAt ? "scheduled" : "started";
}

export function assertActivityJoinable({ id, status, memberCount, cap }) {
  if (status !== "scheduled") {
    throw new ConflictError(
      "ACTIVITY_CLOSED",
      `activityId=${id} has status=${status}`,
    );
  }
  if (memberCount >= cap) {
    throw new ConflictError(
      "ACTIVITY_FULL",
      `activityId=${id} reached cap=${cap}`,
    );
  }
}
