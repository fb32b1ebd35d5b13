import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useIsScreenVisible } from "./useIsScreenVisible";

const ATTEMPT_INTERVAL_MS = 50;

/**
 * `startScroll` brings the item at `index` to the top of an inverted list. An `index` of -1 scrolls nowhere.
 * The list knows an item's offset only after measuring it, so each attempt advances to the last measured item,
 * which makes the list render more. A touch stops the attempts. Give `listProps` to the list.
 */
export function useScrollToIndex(listRef, index) {
  const isAnimated = !useReducedMotion();
  const isScreenVisible = useIsScreenVisible();
  const [isScrolling, setIsScrolling] = useState(false);
  const hasAttemptFailedRef = useRef(false);

  useEffect(() => {
    if (!isScrolling || !isScreenVisible) {
      return undefined;
    }

    const intervalId = setInterval(() => {
      hasAttemptFailedRef.current = false;
      if (index !== -1) {
        listRef.current?.scrollToIndex({
          index,
          viewPosition: 1,
          animated: isAnimated,
        });
      }
      setIsScrolling(hasAttemptFailedRef.current);
    }, ATTEMPT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [index, isAnimated, isScreenVisible, isScrolling, listRef]);

  function scrollToLastMeasuredItem({ highestMeasuredFrameIndex }) {
    hasAttemptFailedRef.current = true;
    listRef.current.scrollToIndex({
      index: highestMeasuredFrameIndex,
      animated: false,
    });
  }

  return {
    startScroll: () => setIsScrolling(true),
    listProps: {
      onScrollToIndexFailed: scrollToLastMeasuredItem,
      // GiftedChat's scroll handler replaces onScrollBeginDrag.
      onTouchStart: () => setIsScrolling(false),
    },
  };
}
