/** Returns other users' messages after `lastReadSequence`, or none when it is null or undefined. */
export function listUnreadMessages(messages, { lastReadSequence, userId }) {
  return messages.filter(
    ({ sequence, authorId }) =>
      sequence > (lastReadSequence ?? Infinity) && authorId !== userId,
  );
}
