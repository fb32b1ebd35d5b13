import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

// Byte offsets in the header of a PMTiles v3 archive.
const HEADER_OFFSETS = {
  metadataOffset: 24,
  metadataLength: 32,
  tileType: 99,
  maxZoom: 101,
};
const PNG_TILE_TYPE = 2;
const TILE_PATH = "map/tiles/14/5634/9889.pbf";

let directory;
let archive;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "topbunk-map-"));
  archive = fs.readFileSync("src/assets/map/city.pmtiles");
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function unpackArchive(bytes) {
  fs.writeFileSync(path.join(directory, "city.pmtiles"), bytes);
  return spawnSync(
    process.execPath,
    ["scripts/unpackMap.mjs", directory, path.join(directory, "map")],
    { encoding: "utf8" },
  );
}

function expectFailure(result, message) {
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
}

test("writes tiles without compression", () => {
  unpackArchive(archive);

  expect(fs.readFileSync(path.join(directory, TILE_PATH), "utf8")).toContain(
    "Plaza Independencia",
  );
});

test("writes all 256 glyph ranges", () => {
  unpackArchive(archive);

  expect(
    fs.readdirSync(path.join(directory, "map/glyphs/Roboto")),
  ).toHaveLength(256);
});

test("rejects a truncated archive", () => {
  expectFailure(
    unpackArchive(archive.subarray(0, 100_000)),
    "the archive is truncated: it has 100000 bytes",
  );
});

test("rejects an archive that ends inside its header", () => {
  expectFailure(
    unpackArchive(archive.subarray(0, 50)),
    "the archive is truncated or corrupt",
  );
});

test("rejects another file format", () => {
  expectFailure(
    unpackArchive("SQLite format 3"),
    "the file is not a PMTiles archive",
  );
});

test("rejects raster tiles", () => {
  archive.writeUInt8(PNG_TILE_TYPE, HEADER_OFFSETS.tileType);

  expectFailure(unpackArchive(archive), "tileType=Png, expected Mvt");
});

test("rejects another tile schema", () => {
  const metadata = gzipSync('{"vector_layers":[{"id":"water"}]}');
  metadata.copy(archive, archive.readUInt32LE(HEADER_OFFSETS.metadataOffset));
  archive.writeUInt32LE(metadata.length, HEADER_OFFSETS.metadataLength);

  expectFailure(unpackArchive(archive), "it lacks the layers earth, roads");
});

test("rejects an archive with too many tiles", () => {
  archive.writeUInt8(22, HEADER_OFFSETS.maxZoom);

  expectFailure(unpackArchive(archive), "more than 20000 tiles");
});

test("a corrupt tile leaves the previous output in place", () => {
  unpackArchive(archive);

  const result = unpackArchive(archive.fill(0, 200_000, 300_000));

  expectFailure(result, "the archive is truncated or corrupt");
  expect(fs.existsSync(path.join(directory, TILE_PATH))).toBe(true);
});
