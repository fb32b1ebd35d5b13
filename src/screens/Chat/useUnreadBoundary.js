import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useNavigationState, useRoute } from "@react-navigation/native";
import { useMe } from "@hooks/useAccount";
import { listUnreadMessages } from "./unreadMessages";
import { useIsScreenVisible } from "./useIsScreenVisible";

/** A tab stays mounted after the user has left it. A screen on top of it does not count as leaving. */
function useIsOtherTabSelected() {
  const { key } = useRoute();
  return useNavigationState(
    ({ type, routes, index }) => type === "tab" && routes[index].key !== key,
  );
}

/**
 * Returns the `lastReadSequence` from before the thread came on screen, or null when nothing was unread.
 * The cache and each fetch can set it, once per visit. A message from the socket cannot: it is read as it arrives.
 */
export function useUnreadBoundary({ history, fetchedAtMs, isCommunity }) {
  const userId = useMe().user.id;
  const isScreenVisible = useIsScreenVisible();
  const isOtherTabSelected = useIsOtherTabSelected();
  const [unreadBoundary, setUnreadBoundary] = useState(null);
  const isSetForVisitRef = useRef(false);

  const updateBoundary = useEffectEvent(() => {
    if (!history || isSetForVisitRef.current) {
      return;
    }
    const { messages, hasOlderMessages, lastReadSequence } = history;
    // A newcomer has not missed the pages that were written before they came.
    const isNewcomer =
      isCommunity && lastReadSequence === 0 && hasOlderMessages;
    const unreadMessages = listUnreadMessages(messages, {
      lastReadSequence,
      userId,
    });

    if (unreadMessages.length > 0 && !isNewcomer) {
      isSetForVisitRef.current = true;
      setUnreadBoundary(lastReadSequence);
    }
  });

  useEffect(() => {
    if (isScreenVisible) {
      updateBoundary();
    } else {
      isSetForVisitRef.current = false;
    }
  }, [fetchedAtMs, isScreenVisible]);

  useEffect(() => {
    if (isOtherTabSelected) {
      setUnreadBoundary(null);
    }
  }, [isOtherTabSelected]);

  return unreadBoundary;
}
