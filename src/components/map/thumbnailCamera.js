import { getCenter } from "geolib";
import { getDistanceMeters, isInBundledMap, toLngLat } from "@utils/positions";
import { getFittingZoom } from "./mapScale";

// Leaves room for a pin or a label on every side, in points.
const MAX_OFFSET = { x: 72, y: 34 };
// At a shorter distance, the pin would cover the hostel's label.
const MIN_DISTANCE_METERS = 30;
const MAX_DISTANCE_METERS = 30_000;

/** Returns the `{ lat, lng, zoom }` that shows `position` together with a hostel that has no street map, or null. */
export function findCameraWithHostel(position, hostelPosition) {
  if (!hostelPosition || isInBundledMap(hostelPosition)) {
    return null;
  }

  const distanceMeters = getDistanceMeters(hostelPosition, position);
  const { latitude: lat, longitude: lng } = getCenter(
    [position, hostelPosition].map(toLngLat),
  );
  const center = { lat, lng };
  // Over streets, the map cannot zoom out far enough.
  if (
    distanceMeters < MIN_DISTANCE_METERS ||
    distanceMeters > MAX_DISTANCE_METERS ||
    isInBundledMap(center)
  ) {
    return null;
  }
  return {
    ...center,
    zoom: getFittingZoom({ center, position, maxOffset: MAX_OFFSET }),
  };
}
