const DIRECTORY_NAMES = [
  "api",
  "assets",
  "components",
  "context",
  "hooks",
  "locales",
  "navigation",
  "redux",
  "screens",
  "utils",
];

/** Shared by Babel and ESLint. jsconfig.json repeats it for editors. */
module.exports = Object.fromEntries(
  DIRECTORY_NAMES.map((name) => [`@${name}`, `./src/${name}`]),
);
