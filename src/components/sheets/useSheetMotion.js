import { useEffect, useRef } from "react";
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const ENTRY_OFFSET = 120;
const DISMISS_OFFSET = 80;

/** Slides the view with `panelStyle` up on mount. Dragging the view with `dragHandlers` down calls `onDismiss`. */
export function useSheetMotion(onDismiss) {
  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRY_OFFSET);
  const dragStartYRef = useRef(0);
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0));
  }, [offset]);

  const getDragOffset = ({ nativeEvent }) =>
    Math.max(0, nativeEvent.pageY - dragStartYRef.current);
  const resetOffset = () => offset.set(withTiming(0));

  const dragHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      dragStartYRef.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => offset.set(getDragOffset(event)),
    onResponderRelease: (event) =>
      getDragOffset(event) >= DISMISS_OFFSET ? onDismiss() : resetOffset(),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: resetOffset,
  };

  return { panelStyle, dragHandlers };
}
