import { useSelector } from "react-redux";
import sumBy from "lodash/sumBy";
import { api } from "@api";
import { useActiveStay, useCurrentHostel, useMode } from "@hooks/useAccount";

const selectOpenThreadId = (state) => state.notifications.openThreadId;

function useUnreadCountArguments() {
  const hostelId = useCurrentHostel()?.id;
  const stay = useActiveStay();
  return { hostelId, stayId: useMode() === "guest" ? stay?.id : undefined };
}

/** Keeps the counts current. useUnreadCount only reads them, so a list row that mounts starts no request. */
export function useUnreadCountSubscription() {
  api.endpoints.getUnreadCounts.useQuerySubscription(useUnreadCountArguments());
}

/** Sums the unread messages of the threads that pass `isCounted`, except the thread on screen. */
export function useUnreadCount(isCounted) {
  const queryArguments = useUnreadCountArguments();
  const openThreadId = useSelector(selectOpenThreadId);
  const { currentData } =
    api.endpoints.getUnreadCounts.useQueryState(queryArguments);

  const threads = currentData?.threads.filter(
    (thread) => thread.id !== openThreadId && isCounted(thread),
  );
  return sumBy(threads, "unreadCount");
}
