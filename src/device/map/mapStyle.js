import coverage from "@assets/map/coverage.json";
import { isInBundledMap } from "@utils/positions";
import { createGridGeometry } from "./mapGrid";
import {
  createAreaLayers,
  createLabelLayers,
  createRoadLayers,
  SOURCE_ID,
} from "./mapLayers";
import mapPalettes from "./mapPalettes";
import { addDistanceRings } from "./mapRings";

const GRID_ID = "grid";
// Further out, the grid's lines would merge.
const MIN_GRID_ZOOM = 12;

function addGrid(style, { center, palette }) {
  const source = { type: "geojson", data: createGridGeometry(center) };
  const layer = {
    id: GRID_ID,
    type: "line",
    source: GRID_ID,
    minzoom: MIN_GRID_ZOOM,
    paint: { "line-color": palette.grid, "line-dasharray": [2, 3] },
  };

  return {
    ...style,
    sources: { ...style.sources, [GRID_ID]: source },
    layers: [...style.layers, layer],
  };
}

/**
 * Returns the MapLibre style, which has a grid when `center` is outside the bundled map, and then also rings around `ringCenter`.
 * `baseUrl` is the address of the directory that scripts/unpackMap.mjs writes.
 */
export function createMapStyle({ baseUrl, colorScheme, center, ringCenter }) {
  const palette = mapPalettes[colorScheme];

  const style = {
    version: 8,
    glyphs: `${baseUrl}/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      [SOURCE_ID]: {
        type: "vector",
        tiles: [`${baseUrl}/tiles/{z}/{x}/{y}.pbf`],
        bounds: [coverage.west, coverage.south, coverage.east, coverage.north],
        minzoom: coverage.minZoom,
        maxzoom: coverage.maxZoom,
      },
    },
    layers: [
      {
        id: "land",
        type: "background",
        paint: { "background-color": palette.land },
      },
      ...createAreaLayers(palette),
      ...createRoadLayers(palette),
      ...createLabelLayers(palette),
    ],
  };
  if (isInBundledMap(center)) {
    return style;
  }

  const gridStyle = addGrid(style, { center, palette });
  return ringCenter
    ? addDistanceRings(gridStyle, { center: ringCenter, palette })
    : gridStyle;
}
