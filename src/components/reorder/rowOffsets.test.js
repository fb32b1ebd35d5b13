import {
  findNearestIndex,
  getShiftOffset,
  listDropOffsets,
} from "./rowOffsets";

const listShiftOffsets = (drag) =>
  [0, 1, 2, 3].map((index) => getShiftOffset(index, drag));

test("drop offsets add up the heights of the rows in between", () => {
  expect(listDropOffsets([50, 80, 60, 70], 1)).toEqual([-50, 0, 60, 130]);
});

test.each([
  [-26, 0],
  [29, 1],
  [31, 2],
  [500, 3],
])("a drag by %i drops at index %i", (dragOffset, expectedIndex) => {
  expect(findNearestIndex([-50, 0, 60, 130], dragOffset)).toBe(expectedIndex);
});

test("a drag down shifts the rows that it passes up", () => {
  const drag = { fromIndex: 0, toIndex: 2, rowHeight: 50 };

  expect(listShiftOffsets(drag)).toEqual([0, -50, -50, 0]);
});

test("a drag up shifts the rows that it passes down", () => {
  const drag = { fromIndex: 3, toIndex: 1, rowHeight: 70 };

  expect(listShiftOffsets(drag)).toEqual([0, 70, 70, 0]);
});
