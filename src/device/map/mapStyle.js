import coverage from "@assets/map/coverage.json";
import {
  createAreaLayers,
  createLabelLayers,
  createRoadLayers,
  SOURCE_ID,
} from "./mapLayers";
import mapPalettes from "./mapPalettes";

/** Returns the MapLibre style. `baseUrl` is the address of the directory that scripts/unpackMap.mjs writes. */
export function createMapStyle({ baseUrl, colorScheme }) {
  const palette = mapPalettes[colorScheme];

  return {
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
}
