import uniq from "lodash/uniq";
import { fromLngLat, getDistanceMeters } from "@utils/positions";
import { createRingCoordinates } from "./mapRings";

test("every point of a ring is radiusMeters from its centre at latitude 60", () => {
  const center = { lat: 60, lng: 10 };

  const distancesMeters = createRingCoordinates(center, 500).map((point) =>
    getDistanceMeters(center, fromLngLat(point)),
  );

  expect(uniq(distancesMeters)).toEqual([500]);
});
