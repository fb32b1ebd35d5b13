import { useCallback, useEffect, useRef, useState } from "react";

// The list renders its first screen over several frames.
const LAYOUT_DELAY_MS = 500;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 25 };

/**
 * `direction` is "up" or "down" while the unread divider is off screen and has not been seen, and otherwise null.
 * Give `listProps` to the list.
 */
export function useDividerDirection(unreadBoundary) {
  const [direction, setDirection] = useState(null);
  const seenBoundaryRef = useRef(null);
  const viewableSequenceRef = useRef(Infinity);

  // The list does not accept a new callback after it has mounted.
  const recordViewableItems = useCallback(({ viewableItems }) => {
    for (const { item } of viewableItems) {
      if (item.isDivider) {
        seenBoundaryRef.current = item.unreadBoundary;
        setDirection(null);
      } else {
        viewableSequenceRef.current = item.row.message.sequence;
      }
    }
  }, []);

  useEffect(() => {
    if (unreadBoundary === null) {
      return undefined;
    }

    const timeoutId = setTimeout(() => {
      if (seenBoundaryRef.current !== unreadBoundary) {
        setDirection(
          viewableSequenceRef.current <= unreadBoundary ? "down" : "up",
        );
      }
    }, LAYOUT_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setDirection(null);
    };
  }, [unreadBoundary]);

  return {
    direction,
    clearDirection: () => setDirection(null),
    listProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: recordViewableItems,
    },
  };
}
