import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue } from "react-native-reanimated";
import { spacing } from "@assets/scales";
import DragHandle from "./DragHandle";
import { useRowDrag } from "./useRowDrag";

const DraggableRow = ({ onHeightChange, renderContent, ...dragOptions }) => {
  const { dragGesture, rowStyle, isDragged } = useRowDrag(dragOptions);

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.row, rowStyle]}
    >
      {renderContent({
        dragHandle: <DragHandle gesture={dragGesture} />,
        isDragged,
      })}
    </Animated.View>
  );
};

const DraggableRows = ({ items, renderItem, onDrop }) => {
  const activeDrag = useSharedValue(null);
  const [heightsById, setHeightsById] = useState({});
  const rowHeights = items.map(({ id }) => heightsById[id] ?? 0);

  return (
    <View style={styles.rows}>
      {items.map((item, index) => (
        <DraggableRow
          key={item.id}
          index={index}
          rowHeights={rowHeights}
          activeDrag={activeDrag}
          onDrop={onDrop}
          onHeightChange={(height) =>
            setHeightsById((heights) => ({ ...heights, [item.id]: height }))
          }
          renderContent={(dragProps) =>
            renderItem({ item, index, ...dragProps })
          }
        />
      ))}
    </View>
  );
};

/**
 * A short list whose rows are dragged by a handle. It does not scroll during a drag,
 * and the caller must also offer a way to reorder that needs no dragging.
 * @param {{ id: string }[]} props.items
 * @param {(row: { item, index, dragHandle, isDragged }) => React.ReactNode} props.renderItem
 * @param {(fromIndex: number, toIndex: number) => void} props.onMove
 */
const ReorderableList = ({ items, renderItem, onMove }) => {
  const [dropCount, setDropCount] = useState(0);

  function handleDrop(fromIndex, toIndex) {
    if (fromIndex !== toIndex) {
      onMove(fromIndex, toIndex);
    }
    setDropCount((count) => count + 1);
  }

  // Remounting clears the drag's transforms in the commit that changes the order, so no frame shows both.
  return (
    <DraggableRows
      key={dropCount}
      items={items}
      renderItem={renderItem}
      onDrop={handleDrop}
    />
  );
};

// The gap is padding, so that it is part of a row's measured height.
const styles = StyleSheet.create({
  rows: { marginBottom: -spacing.sm },
  row: { paddingBottom: spacing.sm },
});

export default ReorderableList;
