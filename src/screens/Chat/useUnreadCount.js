import { useSelector } from "react-redux";
import sumBy from "lodash/sumBy";
import { useGetUnreadCountsQuery } from "@api";
import { useActiveStay, useCurrentHostel, useMode } from "@hooks/useAccount";

const selectOpenThreadId = (state) => state.notifications.openThreadId;

function useUnreadCountArguments() {
  const hostelId = useCurrentHostel()?.id;
  const stay = useActiveStay();
  return { hostelId, stayId: useMode() === "guest" ? stay?.id : undefined };
}

/** Sums the unread messages of the threads that pass `isCounted`, except the thread on screen. */
export function useUnreadCount(isCounted) {
  const queryArguments = useUnreadCountArguments();
  const openThreadId = useSelector(selectOpenThreadId);
  // A tab badge keeps this query current, so a list row that mounts starts no request.
  const { currentData } = useGetUnreadCountsQuery(queryArguments, {
    skip: !queryArguments.hostelId,
    refetchOnMountOrArgChange: false,
  });

  const threads = currentData?.threads.filter(
    (thread) => thread.id !== openThreadId && isCounted(thread),
  );
  return sumBy(threads, "unreadCount");
}
