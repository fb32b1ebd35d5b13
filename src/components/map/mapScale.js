import { getDistanceMeters } from "@utils/positions";

const EQUATOR_METERS = 40_075_017;
// At zoom 0, MapLibre draws the world 512 points wide.
const WORLD_WIDTH = 512;
const MAX_BAR_WIDTH = 100;
const MIN_BAR_METERS = 10;

function getMetersPerPoint({ center, zoom }) {
  const parallelMeters =
    EQUATOR_METERS * Math.cos((center.lat * Math.PI) / 180);
  return parallelMeters / (WORLD_WIDTH * 2 ** zoom);
}

/** Returns the highest zoom at which `position` is within `maxOffset`, `{ x, y }` in points, of `center`. */
export function getFittingZoom({ center, position, maxOffset }) {
  const { lat, lng } = center;
  const metersPerPoint = Math.max(
    getDistanceMeters(center, { lat, lng: position.lng }) / maxOffset.x,
    getDistanceMeters(center, { lat: position.lat, lng }) / maxOffset.y,
  );
  return Math.log2(getMetersPerPoint({ center, zoom: 0 }) / metersPerPoint);
}

/** Returns the longest round distance that fits the scale bar, and its width in points. */
export function getMapScale({ center, zoom }) {
  const metersPerPoint = getMetersPerPoint({ center, zoom });
  const maxMeters = Math.max(MIN_BAR_METERS, metersPerPoint * MAX_BAR_WIDTH);

  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const factor = [5, 2].find((value) => value * magnitude <= maxMeters) ?? 1;
  const meters = factor * magnitude;
  return { meters, width: Math.round(meters / metersPerPoint) };
}
