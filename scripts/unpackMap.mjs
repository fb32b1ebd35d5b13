// Usage: node scripts/unpackMap.mjs [sourceDirectory] [outputDirectory]
// MapLibre Native cannot read an archive from Android's assets, so the app ships one file per tile.
import fs from "node:fs";
import path from "node:path";
import { readMapArchive } from "./readMapArchive.mjs";

const GLYPHS_PER_RANGE = 256;
const GLYPH_RANGE_COUNT = 256;
// The protobuf message glyphs { stacks { name: "", range: "" } }.
const EMPTY_GLYPH_RANGE = Buffer.from("0a040a001200", "hex");

const [sourceDirectory = "src/assets/map", outputDirectory = "map"] =
  process.argv.slice(2);
const archivePath = path.join(sourceDirectory, "city.pmtiles");

function writeOutputFile(relativePath, bytes) {
  const filePath = path.join(outputDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, bytes);
}

function writeTiles(tiles) {
  fs.rmSync(path.join(outputDirectory, "tiles"), {
    recursive: true,
    force: true,
  });
  for (const { zoom, x, y, bytes } of tiles) {
    writeOutputFile(`tiles/${zoom}/${x}/${y}.pbf`, bytes);
  }
}

/** MapLibre Native never draws a tile whose labels need a missing range, so every range is written. */
function writeGlyphs() {
  for (let index = 0; index < GLYPH_RANGE_COUNT; index += 1) {
    const firstCodePoint = index * GLYPHS_PER_RANGE;
    const fileName = `${firstCodePoint}-${firstCodePoint + GLYPHS_PER_RANGE - 1}.pbf`;
    const sourcePath = path.join(sourceDirectory, "glyphs", fileName);
    writeOutputFile(
      `glyphs/Roboto/${fileName}`,
      fs.existsSync(sourcePath)
        ? fs.readFileSync(sourcePath)
        : EMPTY_GLYPH_RANGE,
    );
  }
}

/** The app imports this file, so it is committed beside the archive. */
function writeCoverage({ minLon, minLat, maxLon, maxLat, minZoom, maxZoom }) {
  const coverage = {
    west: minLon,
    south: minLat,
    east: maxLon,
    north: maxLat,
    minZoom,
    maxZoom,
  };
  fs.writeFileSync(
    path.join(sourceDirectory, "coverage.json"),
    `${JSON.stringify(coverage, null, 2)}\n`,
  );
}

try {
  const { header, tiles } = await readMapArchive(archivePath);
  writeTiles(tiles);
  writeGlyphs();
  writeCoverage(header);
  console.log(`Unpacked ${tiles.length} map tiles into ${outputDirectory}`);
} catch (error) {
  console.error(`Cannot unpack ${archivePath}: ${error.message}`);
  process.exitCode = 1;
}
