import CountBadge from "@components/CountBadge";
import { useStaffInboxCounts } from "./useStaffInboxCounts";

/** Counts what waits for this staff member: unclaimed requests, replies to their own, and unread chats. */
const StaffInboxBadge = () => {
  const counts = useStaffInboxCounts();
  if (!counts) {
    return null;
  }

  return (
    <CountBadge
      count={
        counts.requestCounts.unclaimed +
        counts.unreadOwnRequestCount +
        counts.unreadChatCount
      }
    />
  );
};

export default StaffInboxBadge;
