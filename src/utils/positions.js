import { getDistance } from "geolib";
import { t } from "i18next";
import round from "lodash/round";
import coverage from "@assets/map/coverage.json";

// A position is `{ lat, lng }` in degrees. MapLibre takes `[lng, lat]`.
export const toLngLat = ({ lat, lng }) => [lng, lat];
export const fromLngLat = ([lng, lat]) => ({ lat, lng });

/** Returns the position of a tip or a hostel, or null when it has none. */
export function getPosition({ lat, lng }) {
  return lat === null ? null : { lat, lng };
}

export function getDistanceMeters(start, end) {
  return getDistance(toLngLat(start), toLngLat(end));
}

export function isInBundledMap({ lat, lng }) {
  const { west, south, east, north } = coverage;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** "250 m", "1.1 km" or "24 km" */
export function formatDistance(meters) {
  const roundedMeters = Math.max(10, round(meters, -1));
  if (roundedMeters < 1000) {
    return t("map.meters", { distance: roundedMeters });
  }
  const kilometers = meters / 1000;
  return t("map.kilometers", {
    distance: round(kilometers, kilometers < 10 ? 1 : 0),
  });
}
