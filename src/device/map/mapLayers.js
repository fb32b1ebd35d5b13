// Source layers, kinds and properties are those of the Protomaps basemap v4 schema.
export const SOURCE_ID = "city";

const PARK_KINDS = ["park", "garden", "grass", "forest", "wood", "zoo"];
const SAND_KINDS = ["beach", "sand"];
const LANDMARK_KINDS = [
  "attraction",
  "museum",
  "theatre",
  "marketplace",
  "stadium",
  "station",
  "bus_station",
  "ferry_terminal",
];

const IS_POLYGON = [
  "match",
  ["geometry-type"],
  ["Polygon", "MultiPolygon"],
  true,
  false,
];
const IS_POINT = ["==", ["geometry-type"], "Point"];
const IS_VISIBLE_AT_ZOOM = [">=", ["zoom"], ["get", "min_zoom"]];

const matchKinds = (kinds) => ["match", ["get", "kind"], kinds, true, false];

const IS_MAJOR_ROAD = matchKinds(["highway", "major_road"]);
// A pedestrian street has the kind "path", but the width of a street.
const IS_STREET = [
  "any",
  matchKinds(["minor_road"]),
  ["==", ["get", "kind_detail"], "pedestrian"],
];

// "script" is set on non-Latin names only, for which the bundled font may have no glyphs.
const LABEL_TEXT = [
  "case",
  ["has", "script"],
  ["coalesce", ["get", "name:en"], ["get", "name"]],
  ["get", "name"],
];

function createFillLayer({ id, sourceLayer, filter, color, minzoom = 0 }) {
  return {
    id,
    type: "fill",
    source: SOURCE_ID,
    "source-layer": sourceLayer,
    filter,
    minzoom,
    paint: { "fill-color": color },
  };
}

/** `width` is in points at zoom 15. `outlineWidth` is added to it at every zoom. */
function createRoadLayer({ id, filter, color, width, outlineWidth = 0 }) {
  const widthStops = [
    [12, width / 5],
    [15, width],
    [18, width * 5],
  ].flatMap(([zoom, stopWidth]) => [zoom, stopWidth + outlineWidth]);

  return {
    id,
    type: "line",
    source: SOURCE_ID,
    "source-layer": "roads",
    filter,
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": color,
      "line-width": [
        "interpolate",
        ["exponential", 1.6],
        ["zoom"],
        ...widthStops,
      ],
    },
  };
}

function createLabelLayer({ id, sourceLayer, filter, color, layout }, palette) {
  return {
    id,
    type: "symbol",
    source: SOURCE_ID,
    "source-layer": sourceLayer,
    filter,
    layout: {
      "text-field": LABEL_TEXT,
      "text-font": ["Roboto"],
      "text-size": ["interpolate", ["linear"], ["zoom"], 14, 10.5, 18, 14],
      "text-max-width": 8,
      ...layout,
    },
    paint: {
      "text-color": color,
      "text-halo-color": palette.labelHalo,
      "text-halo-width": 1,
    },
  };
}

export function createAreaLayers(palette) {
  return [
    {
      id: "parks",
      sourceLayer: "landuse",
      filter: matchKinds(PARK_KINDS),
      color: palette.park,
    },
    {
      id: "sand",
      sourceLayer: "landuse",
      filter: matchKinds(SAND_KINDS),
      color: palette.sand,
    },
    {
      id: "water",
      sourceLayer: "water",
      filter: IS_POLYGON,
      color: palette.water,
    },
    {
      id: "piers",
      sourceLayer: "landuse",
      filter: matchKinds(["pier"]),
      color: palette.land,
    },
    {
      id: "buildings",
      sourceLayer: "buildings",
      filter: IS_POLYGON,
      color: palette.building,
      minzoom: 15.5,
    },
  ].map(createFillLayer);
}

export function createRoadLayers(palette) {
  const roads = [
    { id: "paths", filter: matchKinds(["path", "other"]), width: 1 },
    { id: "streets", filter: IS_STREET, width: 4 },
    { id: "majorRoads", filter: IS_MAJOR_ROAD, width: 6 },
  ];
  const outlines = roads.map((road) => ({
    ...road,
    id: `${road.id}Outline`,
    color: palette.roadOutline,
    outlineWidth: 1.2,
  }));
  const surfaces = roads.map((road) => ({ ...road, color: palette.road }));

  // Every outline lies below every surface, so that roads join at a crossing.
  return [...outlines, ...surfaces].map(createRoadLayer);
}

/** Where two labels collide, the later layer wins. */
export function createLabelLayers(palette) {
  const areaLayout = {
    "text-transform": "uppercase",
    "text-letter-spacing": 0.1,
  };

  return [
    {
      id: "roadLabels",
      sourceLayer: "roads",
      filter: ["any", IS_STREET, IS_MAJOR_ROAD],
      color: palette.label,
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 160,
        "text-max-angle": 30,
      },
    },
    {
      id: "waterLabels",
      sourceLayer: "water",
      filter: IS_POINT,
      color: palette.waterLabel,
      layout: areaLayout,
    },
    {
      id: "parkLabels",
      sourceLayer: "pois",
      filter: [
        "all",
        matchKinds([...PARK_KINDS, ...SAND_KINDS]),
        IS_VISIBLE_AT_ZOOM,
      ],
      color: palette.parkLabel,
    },
    {
      id: "landmarkLabels",
      sourceLayer: "pois",
      filter: ["all", matchKinds(LANDMARK_KINDS), IS_VISIBLE_AT_ZOOM],
      color: palette.landmarkLabel,
    },
    {
      id: "districtLabels",
      sourceLayer: "places",
      filter: matchKinds(["neighbourhood", "macrohood", "locality"]),
      color: palette.label,
      layout: areaLayout,
    },
  ].map((label) => createLabelLayer(label, palette));
}
