const importAliases = require("./importAliases");

module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    ["module-resolver", { alias: importAliases }],
    "react-native-worklets/plugin",
  ],
  env: { production: { plugins: ["./scripts/inlineApiUrlPlugin.js"] } },
};
