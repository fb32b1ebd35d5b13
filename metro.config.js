const os = require("node:os");
const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const escapeRegExp = require("lodash/escapeRegExp");

const createDirectoryPattern = (name) =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines TOPBUNK_API_URL, so each value needs its own cache entries.
  cacheVersion: process.env.TOPBUNK_API_URL ?? defaultConfig.cacheVersion,
  // Metro's default is a single worker on a two-core machine.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  resolver: { blockList: ["server", "build"].map(createDirectoryPattern) },
});
