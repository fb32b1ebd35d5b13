import range from "lodash/range";
import { formatDistance } from "@utils/positions";

const RINGS_ID = "rings";
const RADII_METERS = [250, 500, 1000, 2000];
const METERS_PER_LATITUDE_DEGREE = 111_320;
const SEGMENT_COUNT = 90;
// Further out, the inner rings would merge.
const MIN_RING_ZOOM = 12;

/** Returns a closed list of `[lng, lat]` points around `center`. */
export function createRingCoordinates(center, radiusMeters) {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);

  return [...range(SEGMENT_COUNT), 0].map((index) => {
    const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
    return [
      center.lng + lngRadius * Math.sin(angle),
      center.lat - latRadius * Math.cos(angle),
    ];
  });
}

function createRingFeature(center, radiusMeters) {
  return {
    type: "Feature",
    properties: { label: formatDistance(radiusMeters) },
    geometry: {
      type: "Polygon",
      coordinates: [createRingCoordinates(center, radiusMeters)],
    },
  };
}

function createRingLayers(palette) {
  return [
    {
      id: "ringAreas",
      type: "fill",
      // The areas overlap, so the colour is strongest at the centre.
      paint: { "fill-color": palette.water, "fill-opacity": 0.06 },
    },
    {
      id: "ringOutlines",
      type: "line",
      paint: { "line-color": palette.waterLabel, "line-opacity": 0.4 },
    },
    {
      id: "ringLabels",
      type: "symbol",
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 300,
        "text-field": ["get", "label"],
        "text-font": ["Roboto"],
        "text-size": 12,
        "text-offset": [0, -0.8],
      },
      paint: { "text-color": palette.waterLabel },
    },
  ].map((layer) => ({ ...layer, source: RINGS_ID, minzoom: MIN_RING_ZOOM }));
}

/** Returns the MapLibre `style` with labelled circles around `center`. */
export function addDistanceRings(style, { center, palette }) {
  const features = RADII_METERS.map((radiusMeters) =>
    createRingFeature(center, radiusMeters),
  );
  const source = {
    type: "geojson",
    data: { type: "FeatureCollection", features },
  };

  return {
    ...style,
    sources: { ...style.sources, [RINGS_ID]: source },
    layers: [...style.layers, ...createRingLayers(palette)],
  };
}
