import once from "lodash/once";

const BASE_PATH = "/preview/maplibre-gl";

function appendToHead(tagName, properties) {
  document.head.append(
    Object.assign(document.createElement(tagName), properties),
  );
}

/** Loads maplibre-gl outside the bundle, because it finds its worker through `import.meta.url`. */
export const loadMapLibre = once(async () => {
  await new Promise((onload) =>
    appendToHead("link", {
      rel: "stylesheet",
      href: `${BASE_PATH}/maplibre-gl.css`,
      onload,
    }),
  );

  return new Promise((resolve) => {
    window.resolveMapLibre = resolve;
    appendToHead("script", {
      type: "module",
      textContent: `import("${BASE_PATH}/maplibre-gl.mjs").then(resolveMapLibre);`,
    });
  });
});
