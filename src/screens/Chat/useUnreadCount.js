import { useMemo } from "react";
import { useSelector } from "react-redux";
import sumBy from "lodash/sumBy";
import { api } from "@api";
import { useActiveStay, useCurrentHostel, useMode } from "@hooks/useAccount";

function useUnreadCountArguments() {
  const hostelId = useCurrentHostel()?.id;
  const stay = useActiveStay();
  return { hostelId, stayId: useMode() === "guest" ? stay?.id : undefined };
}

/** Keeps the counts current. useUnreadCount only reads them, so a list row that mounts starts no request. */
export function useUnreadCountSubscription() {
  api.endpoints.getUnreadCounts.useQuerySubscription(useUnreadCountArguments());
}

/**
 * Sums the unread messages of the threads that pass `isCounted`, except the thread on screen.
 * The caller re-renders only when that sum changes.
 */
export function useUnreadCount(isCounted) {
  const { hostelId, stayId } = useUnreadCountArguments();
  const selectCountsQuery = useMemo(
    () => api.endpoints.getUnreadCounts.select({ hostelId, stayId }),
    [hostelId, stayId],
  );

  return useSelector((state) => {
    const { openThreadId } = state.notifications;
    const threads = selectCountsQuery(state).data?.threads.filter(
      (thread) => thread.id !== openThreadId && isCounted(thread),
    );
    return sumBy(threads, "unreadCount");
  });
}
