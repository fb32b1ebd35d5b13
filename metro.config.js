const os = require("node:os");
const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const escapeRegExp = require("lodash/escapeRegExp");

const createDirectoryPattern = (name) =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's default is a single worker on a two-core machine.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  resolver: { blockList: ["server", "build"].map(createDirectoryPattern) },
});
