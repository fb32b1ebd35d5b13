import { useMemo } from "react";
import { useSelector } from "react-redux";
import { useCurrentHostel, useMe, useMode } from "@hooks/useAccount";
import { selectOutboxMessages } from "@redux/slices/outboxSlice";
import { buildMessageRows } from "./messageRows";

/** Returns the rows of `history` and of the thread's unsent messages. Empty until `history` has loaded. */
export function useMessageRows(threadId, history) {
  const userId = useMe().user.id;
  const { timezone } = useCurrentHostel();
  const showsHiddenMessages = useMode() === "staff";
  const allOutboxMessages = useSelector(selectOutboxMessages);

  return useMemo(() => {
    if (!history) {
      return [];
    }
    const outboxMessages = allOutboxMessages.filter(
      (message) => message.threadId === threadId,
    );
    return buildMessageRows({
      history,
      outboxMessages,
      userId,
      timezone,
      showsHiddenMessages,
    });
  }, [
    allOutboxMessages,
    history,
    showsHiddenMessages,
    threadId,
    timezone,
    userId,
  ]);
}
