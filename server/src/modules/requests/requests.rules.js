/** A staff reply claims an open request, and a guest's reply reopens a resolved one. Returns null for no change. */
export function getReplyChanges(request, { isFromStaff, authorId, createdAt }) {
  if (isFromStaff) {
    const claim =
      request.status === "open"
        ? { status: "claimed", claimedBy: authorId }
        : {};
    return { ...claim, firstReplyAt: request.firstReplyAt ?? createdAt };
  }

  if (request.status === "resolved") {
    return {
      status: "open",
      openedAt: createdAt,
      claimedBy: null,
      resolvedBy: null,
      resolvedAt: null,
    };
  }
  return null;
}
