import range from "lodash/range";
import { formatDistance } from "@utils/positions";

const RINGS_ID = "rings";
// Below its minZoom, a ring would merge with the next one.
const RINGS = [
  { radiusMeters: 250, minZoom: 13 },
  { radiusMeters: 500, minZoom: 12 },
  { radiusMeters: 1000, minZoom: 11 },
  { radiusMeters: 2000, minZoom: 10 },
  { radiusMeters: 5000, minZoom: 9 },
  { radiusMeters: 10_000, minZoom: 8 },
  { radiusMeters: 20_000, minZoom: 7 },
];
const METERS_PER_LATITUDE_DEGREE = 111_320;
const SEGMENT_COUNT = 90;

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

function createRingFeature(center, { radiusMeters, minZoom }) {
  return {
    type: "Feature",
    properties: { label: formatDistance(radiusMeters), minZoom },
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
      paint: { "fill-color": palette.water, "fill-opacity": 0.04 },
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
  ].map((layer) => ({
    ...layer,
    source: RINGS_ID,
    filter: [">=", ["zoom"], ["get", "minZoom"]],
  }));
}

/** Returns the MapLibre `style` with labelled circles around `center`. */
export function addDistanceRings(style, { center, palette }) {
  const features = RINGS.map((ring) => createRingFeature(center, ring));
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
