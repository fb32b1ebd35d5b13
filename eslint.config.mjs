import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";
import importAliases from "./importAliases.js";

const APP_FILES = [
  "index.js",
  "App.js",
  "src/**/*.{js,jsx}",
  "test/**/*.{js,jsx}",
  "dev/preview/**/*.{js,jsx}",
];
const JEST_FILES = ["src/**/*.test.{js,jsx}", "test/**/*.{js,jsx}"];

// Each layer may import only the layers after it.
const APP_LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "redux",
  "api",
  "utils",
  "assets",
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map(
    (higherLayer) => `./src/${higherLayer}`,
  ),
}));

const productionZones = [
  {
    target: ["./src", "./App.js", "./index.js"],
    from: ["./dev", "./test", "./server"],
  },
  {
    target: ["./App.js", ...APP_LAYERS.map((layer) => `./src/${layer}`)],
    from: "./src/device",
  },
  { target: "./server/src", from: ["./server/dev", "./server/test"] },
];

export default [
  { ignores: ["android/", "ios/", "**/build/", "map/", "src/api/generated/"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,mjs}"],
    plugins: { import: importPlugin },
    languageOptions: {
      parserOptions: { ecmaVersion: "latest", sourceType: "module" },
    },
    settings: {
      "import/extensions": [".js", ".jsx", ".mjs"],
      "import/ignore": ["node_modules"],
      "import/resolver": {
        alias: {
          map: Object.entries(importAliases),
          extensions: [".js", ".jsx", ".json", ".ios.js"],
        },
      },
    },
    rules: {
      curly: "error",
      eqeqeq: "error",
      "max-lines": ["error", 300],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "object-shorthand": "error",
      "prefer-const": "error",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
    },
  },
  {
    files: ["index.js", "App.js", "src/**/*.{js,jsx}", "server/src/**/*.js"],
    ignores: JEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...productionZones] },
      ],
    },
  },
  {
    files: ["**/*.{js,mjs}"],
    ignores: APP_FILES,
    languageOptions: { globals: globals.node },
  },
  {
    files: APP_FILES,
    plugins: { react, "react-hooks": reactHooks, "react-native": reactNative },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...reactNative.environments["react-native"].globals,
        URL: "readonly",
      },
    },
    settings: { react: { version: "detect" } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      "no-console": "error",
      "react/prop-types": "off",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-native/no-color-literals": "error",
      "react-native/no-inline-styles": "error",
    },
  },
  {
    files: JEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["dev/{preview,panel}/**/*.{js,jsx}", "e2e/**/*.js"],
    languageOptions: { globals: globals.browser },
  },
];
