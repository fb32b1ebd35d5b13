import { getMapScale } from "./mapScale";

test.each([
  [0, { meters: 200, width: 42 }],
  [60, { meters: 200, width: 84 }],
])("at zoom 14 and latitude %d, the bar is %j", (lat, expected) => {
  expect(getMapScale({ center: { lat, lng: 0 }, zoom: 14 })).toEqual(expected);
});
