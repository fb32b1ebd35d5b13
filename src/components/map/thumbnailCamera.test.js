import { findCameraWithHostel } from "./thumbnailCamera";

const LISBON = { lat: 38.71, lng: -9.14 };

test("centres between a position and a hostel without streets", () => {
  expect(findCameraWithHostel({ lat: 38.73, lng: -9.14 }, LISBON)).toEqual({
    lat: expect.closeTo(38.72),
    lng: expect.closeTo(-9.14),
    zoom: expect.closeTo(10.9, 1),
  });
});

test.each([
  ["the hostel's own position", LISBON, LISBON],
  ["a position 270 km away", { lat: 41.15, lng: -8.61 }, LISBON],
  [
    "a hostel with streets",
    { lat: -34.8, lng: -56.2 },
    { lat: -34.9, lng: -56.2 },
  ],
])("returns null for %s", (title, position, hostelPosition) => {
  expect(findCameraWithHostel(position, hostelPosition)).toBeNull();
});
