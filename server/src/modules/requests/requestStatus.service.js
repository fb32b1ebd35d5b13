import { and, eq } from "drizzle-orm";
import { requests } from "../../db/schema/requests.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { ConflictError } from "../../http/errors.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { notifyUsers } from "../notifications/notifications.service.js";
import { getTextPreview } from "../threads/messages.rules.js";
import { loadThreadAccess } from "../threads/threadAccess.service.js";
import { listThreadRooms } from "../threads/threads.rules.js";
import { getReplyChanges } from "./requests.rules.js";
import { getRequest, REQUEST_FILTERS } from "./requests.service.js";

/** Applies `changes` only while the request meets `condition`, and returns its current state either way. */
async function updateRequestStatus(
  context,
  { caller, requestId, condition, changes, messageKey },
) {
  const { db, realtime } = context;
  const { hostelId, stayId, text } = await getRequest(db, {
    caller,
    requestId,
  });
  assertStaffAccess(caller, hostelId);
  const { thread, access } = await loadThreadAccess(context, {
    caller,
    threadId: requestId,
  });

  return runTransaction(db, async (tx) => {
    const { rowCount } = await tx
      .update(requests)
      .set(changes)
      .where(and(eq(requests.id, requestId), condition));

    if (rowCount > 0 && messageKey && !access.postRestriction) {
      await notifyUsers(context, tx, {
        userIds: [thread.guestUserId],
        hostelId,
        kind: "message",
        messageKey,
        values: {
          staffName: caller.user.displayName,
          text: getTextPreview(text),
        },
        target: { type: "request", id: requestId, stayId, threadId: requestId },
        subjectUserId: caller.userId,
      });
    }
    runAfterCommit(tx, () =>
      realtime.invalidateTags(listThreadRooms(thread), ["inbox"]),
    );
    return getRequest(tx, { caller, requestId });
  });
}

/** Of two concurrent claims, the first owns the request and the second is told who does. */
export async function claimRequest(context, { caller, requestId }) {
  const request = await updateRequestStatus(context, {
    caller,
    requestId,
    condition: REQUEST_FILTERS.unclaimed(),
    changes: { status: "claimed", claimedBy: caller.userId },
    messageKey: "inbox.requestClaimed",
  });

  const { status, claimedBy, claimedByName } = request;
  if (status === "resolved") {
    throw new ConflictError(
      "REQUEST_ALREADY_RESOLVED",
      `requestId=${requestId} has status=resolved`,
    );
  }
  if (claimedBy !== caller.userId) {
    throw new ConflictError(
      "REQUEST_ALREADY_CLAIMED",
      `requestId=${requestId} has claimedBy=${claimedBy}`,
      { claimedByName },
    );
  }
  return request;
}

/** Any staff member may release a claim, so that a request does not wait for someone whose shift has ended. */
export function releaseRequest(context, { caller, requestId }) {
  return updateRequestStatus(context, {
    caller,
    requestId,
    condition: eq(requests.status, "claimed"),
    changes: { status: "open", claimedBy: null },
  });
}

export function resolveRequest(context, { caller, requestId }) {
  return updateRequestStatus(context, {
    caller,
    requestId,
    condition: REQUEST_FILTERS.active(),
    changes: {
      status: "resolved",
      resolvedBy: caller.userId,
      resolvedAt: context.clock.now(),
    },
    messageKey: "inbox.requestResolved",
  });
}

/** Undoes a resolve. The caller becomes the owner. */
export function reopenRequest(context, { caller, requestId }) {
  return updateRequestStatus(context, {
    caller,
    requestId,
    condition: REQUEST_FILTERS.resolved(),
    changes: {
      status: "claimed",
      claimedBy: caller.userId,
      resolvedBy: null,
      resolvedAt: null,
    },
    messageKey: "inbox.requestClaimed",
  });
}

/** Updates the request whose thread received `message`, and returns its row. */
export async function recordRequestReply(tx, message) {
  const isRequest = eq(requests.id, message.threadId);
  const [request] = await tx
    .select()
    .from(requests)
    .where(isRequest)
    .for("no key update");

  const changes = getReplyChanges(request, message);
  if (changes) {
    await tx.update(requests).set(changes).where(isRequest);
  }
  return { ...request, ...changes };
}
