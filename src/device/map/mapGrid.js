import range from "lodash/range";

// About 110 m.
const CELL_HEIGHT_DEGREES = 0.001;
const CELL_COUNT_FROM_CENTER = 60;

/** Returns the GeoJSON lines of square cells around `center`. They show movement and zoom where there are no streets. */
export function createGridGeometry({ lat, lng }) {
  const cellWidthDegrees =
    CELL_HEIGHT_DEGREES / Math.cos((lat * Math.PI) / 180);
  const getCorner = (columnIndex, rowIndex) => [
    lng + columnIndex * cellWidthDegrees,
    lat + rowIndex * CELL_HEIGHT_DEGREES,
  ];
  const firstIndex = -CELL_COUNT_FROM_CENTER;
  const lastIndex = CELL_COUNT_FROM_CENTER;

  return {
    type: "MultiLineString",
    coordinates: range(firstIndex, lastIndex + 1).flatMap((index) => [
      [getCorner(index, firstIndex), getCorner(index, lastIndex)],
      [getCorner(firstIndex, index), getCorner(lastIndex, index)],
    ]),
  };
}
