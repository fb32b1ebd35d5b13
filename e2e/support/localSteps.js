import { openTab, pressButton, selectOption } from "./phone.js";

// Software rendering takes several seconds for the first frame.
const MAP_TIMEOUT_MS = 90_000;

/** Waits until the top map in `scope` has drawn every tile, and returns it. */
export async function waitForIdleMap(scope) {
  const map = scope.locator("[data-map-state]:visible").last();
  await map
    .locator(":scope[data-map-state=idle]")
    .waitFor({ timeout: MAP_TIMEOUT_MS });
  return map;
}

export async function openLocalMap(page) {
  await openTab(page, "Local");
  await selectOption(page, "Map");
  return waitForIdleMap(page);
}

export async function openManagedTipList(page) {
  await openTab(page, "Manage");
  await pressButton(page, /^Content/);
  await pressButton(page, /^Local tips/);
}
