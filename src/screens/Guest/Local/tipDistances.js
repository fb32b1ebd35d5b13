import sortBy from "lodash/sortBy";
import { getDistanceMeters, getPosition } from "@utils/positions";
import { formatDistanceFromHostel } from "@screens/common/Tips/tipText";

const STATUSES_WITH_DISTANCES = ["undetermined", "granted"];

/** Adds `position` and `distanceMeters` from the hostel. Tips without a position come last. */
export function sortTipsByDistance(tips, hostel) {
  const measuredTips = tips.map((tip) => {
    const position = getPosition(tip);
    return {
      ...tip,
      position,
      distanceMeters: position && getDistanceMeters(hostel, position),
    };
  });
  return sortBy(measuredTips, (tip) => tip.distanceMeters ?? Infinity);
}

/** Returns "250 m from hostel", or null for a tip with no position and for a guest who denied location. */
export function formatTipDistance(tip, locationStatus) {
  if (!tip.position || !STATUSES_WITH_DISTANCES.includes(locationStatus)) {
    return null;
  }
  return formatDistanceFromHostel(tip.distanceMeters);
}
