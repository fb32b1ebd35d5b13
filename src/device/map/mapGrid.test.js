import { fromLngLat, getDistanceMeters } from "@utils/positions";
import { createGridGeometry } from "./mapGrid";

const getLengthKilometers = ([start, end]) =>
  Math.round(getDistanceMeters(fromLngLat(start), fromLngLat(end)) / 1000);

test("the grid is as wide as it is high at latitude 60", () => {
  const { coordinates } = createGridGeometry({ lat: 60, lng: 10 });

  expect(coordinates.slice(0, 2).map(getLengthKilometers)).toEqual([13, 13]);
});
