import max from "lodash/max";
import orderBy from "lodash/orderBy";
import uniqBy from "lodash/uniqBy";

// New messages displace the oldest beyond this count, which bounds the persisted cache.
const RETAINED_MESSAGE_COUNT = 200;

/**
 * @typedef {object} ThreadHistory The newest messages of a thread, with no gap.
 * @property {import("./generated/schema").Message[]} messages Newest first.
 * @property {boolean} hasOlderMessages
 * @property {number} latestSequence Every change up to this sequence has been applied.
 * @property {number} [lastReadSequence] How far the user has read. Absent from a cache that version 1.0.0 stored.
 * @property {string} visibilityKey
 * @property {boolean} isStaffView
 * @property {string | null} postRestriction
 * @property {{ lastReadSequence: number, readAt: string } | null} recipientReceipt
 */

/** @returns {ThreadHistory} */
export function createHistory({ items, nextCursor, ...threadState }) {
  return {
    ...threadState,
    messages: items,
    hasOlderMessages: nextCursor !== null,
  };
}

export function trimHistory(history, messageCount = RETAINED_MESSAGE_COUNT) {
  if (history.messages.length <= messageCount) {
    return history;
  }
  return {
    ...history,
    messages: history.messages.slice(0, messageCount),
    hasOlderMessages: true,
  };
}

/** Keeps the latest version of each message. An unchanged message keeps its identity, so its row does not re-render. */
function mergeMessages(history, changedMessages) {
  const { messages, hasOlderMessages } = history;
  const oldestSequence = hasOlderMessages ? messages.at(-1).sequence : 0;
  const changesInRange = changedMessages.filter(
    ({ sequence }) => sequence >= oldestSequence,
  );

  const versions = orderBy(
    [...messages, ...changesInRange],
    ["sequence", "changeSequence"],
    ["desc", "desc"],
  );
  return trimHistory(
    { ...history, messages: uniqBy(versions, "id") },
    Math.max(RETAINED_MESSAGE_COUNT, messages.length),
  );
}

/** Applies a page that holds every change after `history.latestSequence`. */
export function applyChanges(history, { items, nextCursor, ...threadState }) {
  return {
    ...mergeMessages(history, items),
    ...threadState,
    latestSequence: Math.max(
      history.latestSequence,
      threadState.latestSequence,
    ),
    // The cache is ahead of the server until the read receipt arrives there.
    lastReadSequence: max([
      history.lastReadSequence,
      threadState.lastReadSequence,
    ]),
  };
}

/** After a gap `latestSequence` stays, so that the next catch-up fetches what the gap holds. */
export function applyNewMessage(history, message) {
  const isNextChange = message.changeSequence === history.latestSequence + 1;
  return {
    ...mergeMessages(history, [message]),
    latestSequence: isNextChange
      ? message.changeSequence
      : history.latestSequence,
  };
}

export function applyOlderPage(history, { items, nextCursor }) {
  return {
    ...history,
    messages: [...history.messages, ...items],
    hasOlderMessages: nextCursor !== null,
  };
}

export function hasAllMessagesAfter(history, sequence) {
  return (
    !history?.hasOlderMessages ||
    history.messages.at(-1).sequence <= sequence + 1
  );
}
