import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { assertStaffAccess } from "../access/access.rules.js";
import { changeMessageStatus } from "../threads/messages.service.js";
import { listThreadRooms } from "../threads/threads.rules.js";
import { announceThreadUpdate } from "../threads/threads.service.js";
import { loadCommunityMessage } from "./communityMessages.js";
import { resolveMessageReports } from "./reports.service.js";

/** Hides `message` and resolves its reports. Does not check access. */
export async function applyMessageHide(context, tx, { thread, message }) {
  const changeSequence = await changeMessageStatus(tx, {
    message,
    fromStatus: "visible",
    toStatus: "hidden",
  });
  await resolveMessageReports(context, tx, {
    hostelId: thread.hostelId,
    messageId: message.id,
  });

  if (changeSequence) {
    const { id, threadId, sequence } = message;
    runAfterCommit(tx, () =>
      context.realtime.emit(listThreadRooms(thread), "message:hide", {
        id,
        threadId,
        sequence,
        changeSequence,
      }),
    );
  }
}

export async function hideMessage(context, { caller, messageId }) {
  const { thread, message } = await loadCommunityMessage(context, {
    caller,
    messageId,
  });
  assertStaffAccess(caller, thread.hostelId);

  await runTransaction(context.db, (tx) =>
    applyMessageHide(context, tx, { thread, message }),
  );
}

export async function restoreMessage(context, { caller, messageId }) {
  const { thread, message } = await loadCommunityMessage(context, {
    caller,
    messageId,
  });
  assertStaffAccess(caller, thread.hostelId);

  await runTransaction(context.db, async (tx) => {
    await changeMessageStatus(tx, {
      message,
      fromStatus: "hidden",
      toStatus: "visible",
    });
    // The event has no text, because the room includes guests whose history starts after this message.
    announceThreadUpdate(context, tx, thread);
  });
}
