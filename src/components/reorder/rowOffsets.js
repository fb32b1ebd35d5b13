import sum from "lodash/sum";

/** Returns, for each index, the vertical offset that moves the row at `fromIndex` there. */
export function listDropOffsets(rowHeights, fromIndex) {
  return rowHeights.map((height, toIndex) =>
    toIndex < fromIndex
      ? -sum(rowHeights.slice(toIndex, fromIndex))
      : sum(rowHeights.slice(fromIndex + 1, toIndex + 1)),
  );
}

export function findNearestIndex(dropOffsets, dragOffset) {
  "worklet";
  const distances = dropOffsets.map((offset) => Math.abs(offset - dragOffset));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the offset by which the row at `index` makes room for the dragged row. */
export function getShiftOffset(index, { fromIndex, toIndex, rowHeight }) {
  "worklet";
  if (fromIndex < index && index <= toIndex) {
    return -rowHeight;
  }
  if (toIndex <= index && index < fromIndex) {
    return rowHeight;
  }
  return 0;
}
