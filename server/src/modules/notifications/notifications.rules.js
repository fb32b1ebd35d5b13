const STAFF_TARGET_TYPES = [
  "checkInReview",
  "staffRequest",
  "staffChat",
  "report",
  "alert",
];
const STAFF_KINDS = ["staff_task", "alert"];

/** Omits "alert", which is always pushed, and "campaign", which follows the user's `campaignsEnabled`. */
export const MUTABLE_KINDS = [
  "stay",
  "message",
  "order",
  "activity",
  "staff_task",
];

export function isStaffNotification({ kind, target }) {
  return STAFF_KINDS.includes(kind) || STAFF_TARGET_TYPES.includes(target.type);
}
