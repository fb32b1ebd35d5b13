import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { notifyActivityMessage } from "../activities/activityNotifications.js";
import { recordRequestReply } from "../requests/requestStatus.service.js";
import { appendMessage, emitNewMessage } from "../threads/messages.service.js";
import { loadThreadAccess } from "../threads/threadAccess.service.js";
import {
  assertPostingAllowed,
  isPrivateThread,
  listThreadRooms,
} from "../threads/threads.rules.js";
import { maskOffensiveWords } from "../threads/wordFilter.js";
import { notifyPrivateMessage } from "./privateMessageNotifications.js";

/** Writes what a new message changes outside its thread. */
async function applyMessageEffects(context, tx, { thread, message }) {
  if (thread.kind === "activity") {
    await notifyActivityMessage(context, tx, message);
    return;
  }

  const reply = { ...message, createdAt: new Date(message.createdAt) };
  const request =
    thread.kind === "request" ? await recordRequestReply(tx, reply) : null;
  await notifyPrivateMessage(context, tx, {
    thread,
    message,
    claimedBy: request?.claimedBy,
  });
  runAfterCommit(tx, () =>
    context.realtime.invalidateTags(listThreadRooms(thread), ["inbox"]),
  );
}

function storeMessage(context, { thread, input }) {
  // A hostel message changes nothing else, so its one statement needs no transaction.
  if (thread.kind === "hostel") {
    return appendMessage(context, context.db, input);
  }

  return runTransaction(context.db, async (tx) => {
    const { message, isRepeat } = await appendMessage(context, tx, input);
    if (!isRepeat) {
      await applyMessageEffects(context, tx, { thread, message });
    }
    return { message, isRepeat };
  });
}

export async function sendMessage(context, { caller, threadId, id, text }) {
  const { thread, access } = await loadThreadAccess(context, {
    caller,
    threadId,
  });
  assertPostingAllowed({ caller, thread, access });

  const storedText = isPrivateThread(thread) ? text : maskOffensiveWords(text);
  const { message, isRepeat } = await storeMessage(context, {
    thread,
    input: { caller, access, threadId, id, text: storedText },
  });
  if (!isRepeat) {
    emitNewMessage(context, { thread, message });
  }
  return message;
}
