import { addDuration } from "../../calendar.js";
import { ConflictError, FieldError } from "../../http/errors.js";

// Accepts the current minute, which is already some seconds old.
const PAST_TOLERANCE = { minutes: 1 };
const MAX_LEAD_TIME = { years: 1 };
const MAX_SEND_DELAY = { hours: 2 };

export function assertSendAtInRange({ sendAt, now }) {
  if (addDuration(sendAt, PAST_TOLERANCE) < now) {
    throw new FieldError(
      "sendAt",
      "SEND_AT_IN_PAST",
      `sendAt=${sendAt.toISOString()} is in the past`,
    );
  }
  if (sendAt > addDuration(now, MAX_LEAD_TIME)) {
    throw new FieldError(
      "sendAt",
      "SEND_AT_TOO_LATE",
      `sendAt=${sendAt.toISOString()} is more than one year ahead`,
    );
  }
}

export function assertNotStarted({ id, startedAt }) {
  if (startedAt) {
    throw new ConflictError(
      "CAMPAIGN_ALREADY_SENT",
      `campaignId=${id} has startedAt=${startedAt.toISOString()}`,
    );
  }
}

export function assertRetryable({ id, status, withdrawnAt }) {
  if (withdrawnAt) {
    throw new ConflictError(
      "CAMPAIGN_WITHDRAWN",
      `campaignId=${id} has withdrawnAt=${withdrawnAt.toISOString()}`,
    );
  }
  if (status !== "failed") {
    throw new ConflictError(
      "CAMPAIGN_NOT_FAILED",
      `campaignId=${id} has status=${status}`,
    );
  }
}

export function assertSendingFinished({ id, status, startedAt }) {
  if (!startedAt || status === "scheduled") {
    throw new ConflictError(
      "CAMPAIGN_NOT_SENT",
      `campaignId=${id} with status=${status} has not finished sending`,
    );
  }
}

/** After an outage, the text and the audience of a late campaign may both be wrong, so a manager decides. */
export function isOverdue({ sendAt, now }) {
  return now > addDuration(sendAt, MAX_SEND_DELAY);
}

/** A campaign fails when pushes were attempted and none was accepted. */
export function getFinalStatus({ audienceCount, skippedCount, failedCount }) {
  const attemptedCount = audienceCount - skippedCount;
  return failedCount > 0 && failedCount >= attemptedCount ? "failed" : "sent";
}
