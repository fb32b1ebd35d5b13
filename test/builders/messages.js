/** Returns the message at `sequence` of the default stay's staff thread. */
export function buildMessage(sequence, fields) {
  return {
    id: `message-${sequence}`,
    threadId: "stay-1",
    sequence,
    changeSequence: sequence,
    authorId: "staff-1",
    authorName: "Mia Torres",
    isFromStaff: true,
    text: `Message ${sequence}`,
    activityId: null,
    status: "visible",
    createdAt: new Date(Date.UTC(2030, 2, 14, 12, sequence * 10)).toISOString(),
    ...fields,
  };
}

export function buildMessagePage(items, fields) {
  return {
    items,
    nextCursor: null,
    latestSequence: Math.max(
      0,
      ...items.map(({ changeSequence }) => changeSequence),
    ),
    lastReadSequence: 0,
    visibilityKey: "key-1",
    isStaffView: false,
    postRestriction: null,
    recipientReceipt: null,
    ...fields,
  };
}
