import { useMemo } from "react";
import { useSelector } from "react-redux";
import { useCurrentHostel, useMe, useMode } from "@hooks/useAccount";
import { selectOutboxMessages } from "@redux/slices/outboxSlice";
import { buildMessageRows } from "./messageRows";

/** Returns the rows of `history` and of the thread's unsent messages. Empty until `history` has loaded. */
export function useMessageRows({ threadId, history, unreadBoundary }) {
  const userId = useMe().user.id;
  const { timezone } = useCurrentHostel();
  const showsHiddenMessages = useMode() === "staff";
  const allOutboxMessages = useSelector(selectOutboxMessages);
  // Leaves out `lastReadSequence`, which changes again after each new message.
  const { messages, hasOlderMessages, recipientReceipt, postRestriction } =
    history ?? {};

  return useMemo(() => {
    if (!messages) {
      return [];
    }
    const outboxMessages = allOutboxMessages.filter(
      (message) => message.threadId === threadId,
    );
    return buildMessageRows({
      history: {
        messages,
        hasOlderMessages,
        recipientReceipt,
        postRestriction,
      },
      outboxMessages,
      unreadBoundary,
      userId,
      timezone,
      showsHiddenMessages,
    });
  }, [
    allOutboxMessages,
    hasOlderMessages,
    messages,
    postRestriction,
    recipientReceipt,
    showsHiddenMessages,
    threadId,
    timezone,
    unreadBoundary,
    userId,
  ]);
}
