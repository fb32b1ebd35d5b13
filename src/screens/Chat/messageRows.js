import { hasAllMessagesAfter } from "@api/threadHistory";
import { getLocalDate } from "@utils/dates";
import { listUnreadMessages } from "./unreadMessages";

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

function isSameGroup(newerMessage, olderMessage) {
  if (!newerMessage || !olderMessage) {
    return false;
  }
  const gapMs =
    Date.parse(newerMessage.createdAt) - Date.parse(olderMessage.createdAt);
  return (
    newerMessage.authorId === olderMessage.authorId && gapMs < MAX_GROUP_GAP_MS
  );
}

/** Staff see hidden messages so that they can restore them. */
function isDisplayed({ status }, showsHiddenMessages) {
  return status === "visible" || (status === "hidden" && showsHiddenMessages);
}

/**
 * Returns the props of each MessageRow, newest first. All but `message` are primitives, so the rows can be memoized.
 * @param {object} input
 * @param {import("@api/threadHistory").ThreadHistory} input.history
 * @param {number | null} input.unreadBoundary From useUnreadBoundary. No group spans it.
 * @param {import("@redux/slices/outboxSlice").OutboxMessage[]} input.outboxMessages Oldest first.
 */
export function buildMessageRows({
  history,
  outboxMessages,
  unreadBoundary,
  userId,
  timezone,
  showsHiddenMessages,
}) {
  const receipt = history.recipientReceipt;
  const unsentMessages = outboxMessages.filter(
    ({ id }) => !history.messages.some((message) => message.id === id),
  );
  const messages = [
    ...unsentMessages.reverse(),
    ...history.messages.filter((message) =>
      isDisplayed(message, showsHiddenMessages),
    ),
  ];
  const dates = messages.map(({ createdAt }) =>
    getLocalDate(timezone, createdAt),
  );
  const lastReadMessage =
    receipt &&
    messages.find(
      ({ authorId, sequence }) =>
        authorId === userId && sequence <= receipt.lastReadSequence,
    );
  const firstUnreadMessage =
    hasAllMessagesAfter(history, unreadBoundary) &&
    listUnreadMessages(messages, {
      lastReadSequence: unreadBoundary,
      userId,
    }).at(-1);
  const continuesGroup = (index) =>
    messages[index] !== firstUnreadMessage &&
    isSameGroup(messages[index], messages[index + 1]);

  return messages.map((message, index) => {
    const startsDay = dates[index] !== dates[index + 1];
    return {
      message,
      isOwn: message.authorId === userId,
      isFirstUnread: message === firstUnreadMessage,
      separatorDate: startsDay ? dates[index] : null,
      startsGroup: startsDay || !continuesGroup(index),
      endsGroup: !continuesGroup(index - 1),
      canRetry: message.deliveryStatus === "failed" && !history.postRestriction,
      readAt: message === lastReadMessage ? receipt.readAt : null,
    };
  });
}
