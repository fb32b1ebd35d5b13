import fs from "node:fs";
import { FileSource, PMTiles, TileType } from "pmtiles";

const MAGIC_NUMBER = "PMTiles";
// The source layers without which src/device/map/mapStyle.js draws no usable map.
const REQUIRED_LAYER_IDS = ["earth", "water", "roads"];
// Each tile becomes one file, and an APK holds at most 65,535.
const MAX_TILE_COUNT = 20_000;

function rejectAsCorrupt(cause) {
  throw new Error(`the archive is truncated or corrupt (${cause.message})`);
}

/** Returns the Web Mercator tile that contains the position. */
function getTileIndexes({ lng, lat, zoom }) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  const toIndex = (fraction) =>
    Math.min(Math.floor(fraction * 2 ** zoom), 2 ** zoom - 1);

  return {
    x: toIndex((lng + 180) / 360),
    y: toIndex((1 - mercatorY / Math.PI) / 2),
  };
}

function listTileCoordinates(header) {
  const coordinates = [];

  for (let zoom = header.minZoom; zoom <= header.maxZoom; zoom += 1) {
    const first = getTileIndexes({
      lng: header.minLon,
      lat: header.maxLat,
      zoom,
    });
    const last = getTileIndexes({
      lng: header.maxLon,
      lat: header.minLat,
      zoom,
    });
    const tileCount = (last.x - first.x + 1) * (last.y - first.y + 1);
    if (coordinates.length + tileCount > MAX_TILE_COUNT) {
      throw new Error(
        `the archive covers more than ${MAX_TILE_COUNT} tiles; extract a smaller bbox or a lower maxzoom`,
      );
    }

    for (let x = first.x; x <= last.x; x += 1) {
      for (let y = first.y; y <= last.y; y += 1) {
        coordinates.push({ zoom, x, y });
      }
    }
  }
  return coordinates;
}

function assertValidHeader(header, byteCount) {
  const expectedByteCount = header.tileDataOffset + header.tileDataLength;
  if (byteCount < expectedByteCount) {
    throw new Error(
      `the archive is truncated: it has ${byteCount} bytes, expected ${expectedByteCount}`,
    );
  }
  if (header.tileType !== TileType.Mvt) {
    throw new Error(
      `the archive has tileType=${TileType[header.tileType]}, expected Mvt (vector tiles)`,
    );
  }
}

function assertProtomapsSchema(metadata) {
  const layerIds = (metadata.vector_layers ?? []).map((layer) => layer.id);
  const missingLayerIds = REQUIRED_LAYER_IDS.filter(
    (id) => !layerIds.includes(id),
  );
  if (missingLayerIds.length > 0) {
    throw new Error(
      `the archive is not a Protomaps basemap: it lacks the layers ${missingLayerIds.join(", ")}`,
    );
  }
}

/** Returns the archive's `header` and its uncompressed `tiles`. Throws when the app cannot draw it. */
export async function readMapArchive(archivePath) {
  const bytes = fs.readFileSync(archivePath);
  if (bytes.toString("ascii", 0, MAGIC_NUMBER.length) !== MAGIC_NUMBER) {
    throw new Error("the file is not a PMTiles archive");
  }

  const archive = new PMTiles(new FileSource(new File([bytes], archivePath)));
  const header = await archive.getHeader().catch(rejectAsCorrupt);
  assertValidHeader(header, bytes.length);
  assertProtomapsSchema(await archive.getMetadata().catch(rejectAsCorrupt));

  const tiles = [];
  for (const { zoom, x, y } of listTileCoordinates(header)) {
    const tile = await archive.getZxy(zoom, x, y).catch(rejectAsCorrupt);
    if (tile) {
      tiles.push({ zoom, x, y, bytes: Buffer.from(tile.data) });
    }
  }
  if (tiles.length === 0) {
    throw new Error("the archive has no tile inside its bounds");
  }
  return { header, tiles };
}
