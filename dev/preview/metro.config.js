const { mergeConfig } = require("@react-native/metro-config");
const phoneConfig = require("../../metro.config");

/** Maps react-native to its browser renderer. Every other module resolves as written. */
function resolveRequest(context, moduleName, platform) {
  const webModuleName =
    moduleName === "react-native" ? "react-native-web" : moduleName;
  // preferNativePlatform would select a library's *.native.js files.
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    webModuleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  reporter: { update() {} },
  resolver: {
    platforms: ["web"],
    resolverMainFields: ["browser", "module", "main"],
    unstable_conditionNames: ["browser"],
    resolveRequest,
  },
  transformer: {
    assetRegistryPath: "react-native-web/dist/modules/AssetRegistry",
    asyncRequireModulePath: "metro-runtime/src/modules/asyncRequire",
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
});
