/** Returns the number of messages that side has not read. A draft has no chat. */
export function getUnreadCount(labCase, side) {
  return labCase.unreadCounts?.[side] ?? 0;
}
