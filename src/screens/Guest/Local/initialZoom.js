import { getFittingZoom } from "@components/map/mapScale";
import { isInBundledMap } from "@utils/positions";

// About a kilometre across a phone.
const STREET_ZOOM = 14.5;
// About 40 km across. Fitting a day trip would merge the nearer pins.
const MIN_ZOOM = 9;
const FITTED_TIP_COUNT = 3;
// What the header and the card leave visible on a small phone, in points from the centre.
const MAX_OFFSET = { x: 110, y: 130 };

/** Without streets, the map zooms out until it shows the nearest of `tips`, or the hostel beside `selectedTip`. */
export function getInitialZoom({ hostel, tips, selectedTip }) {
  const center = selectedTip ?? hostel;
  if (isInBundledMap(center)) {
    return STREET_ZOOM;
  }

  const positions = selectedTip ? [hostel] : tips.slice(0, FITTED_TIP_COUNT);
  const fittingZooms = positions
    .map((position) =>
      getFittingZoom({ center, position, maxOffset: MAX_OFFSET }),
    )
    .filter((zoom) => zoom >= MIN_ZOOM);
  return Math.min(STREET_ZOOM, ...fittingZooms);
}
