// Without `createdAt`, GiftedChat draws no day separators. Its own use the phone's time zone, not the hostel's.
const convertToListItem = (row) => ({
  _id: row.message.id,
  user: { _id: row.message.authorId },
  row,
});

/** The divider is an item of its own, so that the list reports when it is on screen. */
export function buildListItems(rows, unreadBoundary) {
  const dividerItem = {
    _id: `unread-${unreadBoundary}`,
    system: true,
    isDivider: true,
    unreadBoundary,
  };
  return rows.flatMap((row) =>
    row.isFirstUnread
      ? [convertToListItem(row), dividerItem]
      : convertToListItem(row),
  );
}
