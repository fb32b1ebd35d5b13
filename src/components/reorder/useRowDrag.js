import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  findNearestIndex,
  getShiftOffset,
  listDropOffsets,
} from "./rowOffsets";

// Less than the distance at which the enclosing ScrollView takes the touch.
const ACTIVATION_DISTANCE = 2;
const TIMING = { duration: 150 };

/**
 * Moves the view with `rowStyle` while `dragGesture` is active, and out of the way while another row is dragged.
 * @param options.activeDrag The list's shared value: null, or `{ fromIndex, toIndex, rowHeight }`.
 */
export function useRowDrag({ index, rowHeights, activeDrag, onDrop }) {
  const [isDragged, setIsDragged] = useState(false);
  const dragOffset = useSharedValue(0);
  const dropOffsets = listDropOffsets(rowHeights, index);
  const minOffset = Math.min(...dropOffsets);
  const maxOffset = Math.max(...dropOffsets);

  // The checks of activeDrag ignore a second finger on another row.
  const dragGesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      if (activeDrag.get()) {
        return;
      }
      const rowHeight = rowHeights[index];
      activeDrag.set({ fromIndex: index, toIndex: index, rowHeight });
      scheduleOnRN(setIsDragged, true);
    })
    .onUpdate(({ translationY }) => {
      const drag = activeDrag.get();
      if (drag?.fromIndex !== index) {
        return;
      }
      dragOffset.set(clamp(translationY, minOffset, maxOffset));
      const toIndex = findNearestIndex(dropOffsets, translationY);
      if (toIndex !== drag.toIndex) {
        activeDrag.set({ ...drag, toIndex });
      }
    })
    .onEnd(() => {
      const drag = activeDrag.get();
      if (drag?.fromIndex !== index) {
        return;
      }
      dragOffset.set(
        withTiming(dropOffsets[drag.toIndex], TIMING, (isFinished) => {
          // A new drag of this row interrupts the animation and ends with its own drop.
          if (isFinished) {
            scheduleOnRN(onDrop, index, drag.toIndex);
          }
        }),
      );
    });

  const shiftOffset = useDerivedValue(() => {
    const drag = activeDrag.get();
    return withTiming(drag ? getShiftOffset(index, drag) : 0, TIMING);
  });
  const rowStyle = useAnimatedStyle(() => ({
    zIndex: activeDrag.get()?.fromIndex === index ? 1 : 0,
    transform: [{ translateY: dragOffset.get() + shiftOffset.get() }],
  }));

  return { dragGesture, rowStyle, isDragged };
}
