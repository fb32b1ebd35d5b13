import { ConflictError, NotFoundError } from "../../http/errors.js";
import { findMessage } from "../threads/messages.service.js";
import { loadThreadAccess } from "../threads/threadAccess.service.js";
import { isPrivateThread } from "../threads/threads.rules.js";

/** Returns `{ thread, message }` for a message in a hostel or activity thread that the caller may read. */
export async function loadCommunityMessage(context, { caller, messageId }) {
  const message = await findMessage(context.db, messageId);
  if (!message?.authorId) {
    throw new NotFoundError(
      "MESSAGE_NOT_FOUND",
      `messageId=${messageId} does not exist or was erased`,
    );
  }

  const { thread } = await loadThreadAccess(context, {
    caller,
    threadId: message.threadId,
  });
  if (isPrivateThread(thread)) {
    throw new ConflictError(
      "MESSAGE_IS_PRIVATE",
      `messageId=${messageId} is in a thread of kind=${thread.kind}`,
    );
  }
  return { thread, message };
}
