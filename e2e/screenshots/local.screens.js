import { createHostel } from "../../server/test/factories/hostels.js";
import { createGuest } from "../../server/test/factories/stays.js";
import { createTip } from "../../server/test/factories/tips.js";
import { waitForIdleMap } from "../support/localSteps.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  restartWithoutCache,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { captureRefetchStates } from "./refetchStates.js";

const LONG_TITLE =
  "Miradouro de São Pedro de Alcântara & Elevador da Glória bar";

async function openManagedTipList(page, t) {
  await openTab(page, t("manage.title"));
  await getText(page, t("manage.sections.content")).click();
  await getText(page, t("content.tips.title")).click();
}

test("tips", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.guests.tom);
  await openTab(page, t("local.title"));
  await capture(page, "local-list");
  await selectOption(page, t("tip.categories.other"));
  await pressButton(page, /Getting around/);
  await capture(page, "local-tip-no-position");
  await pressButton(page, t("common.back"));
  await selectOption(page, t("common.all"));
  await pressButton(page, /Plaza Independencia/);
  await waitForIdleMap(page);
  await capture(page, "local-tip");
  await getText(page, t("tip.planActivityMessage")).scrollIntoViewIfNeeded();
  await capture(page, "local-tip-end");
  await pressButton(page, t("map.showOnMap"));
  await getButton(page, t("map.yourHostel")).waitFor();
  await waitForIdleMap(page);
  await capture(page, "local-map");
  await setOffline(page, true);
  await pressButton(page, t("map.showHostel"));
  await waitForIdleMap(page);
  await capture(page, "local-map-hostel-offline");
});

test("house guide", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.guests.tom, {
    deviceSettings: { isLocationPermissionDenied: true },
  });
  await pressButton(page, t("home.wifi"));
  await capture(page, "local-wifi");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("home.houseGuide"));
  await waitForIdleMap(page);
  await capture(page, "local-house-guide");
  await getButton(page, t("checkIn.termsTitle")).scrollIntoViewIfNeeded();
  await capture(page, "local-house-guide-end");
  await pressButton(page, t("common.back"));
  await openTab(page, t("local.title"));
  await selectOption(page, t("local.map"));
  await waitForIdleMap(page);
  await capture(page, "local-map-denied");
});

test("a new hostel outside the bundled map", async ({
  server,
  openApp,
  capture,
  t,
}) => {
  const hostel = await createHostel(server, {
    lat: 38.7107,
    lng: -9.1396,
    wifiName: "Guests",
  });
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, t("home.wifi"));
  await capture(page, "local-wifi-locked");
  await pressSheetButton(page, t("common.close"));
  await openTab(page, t("local.title"));
  await capture(page, "local-empty");

  const tip = await createTip(hostel, {
    title: LONG_TITLE,
    lat: 38.7125,
    lng: -9.1375,
  });
  await getText(page, LONG_TITLE).waitFor();
  await selectOption(page, t("tip.categories.food"));
  await capture(page, "local-empty-category");
  await selectOption(page, t("local.map"));
  await waitForIdleMap(page);
  await selectOption(page, t("tip.categories.sights"));
  await capture(page, "local-map-no-streets");
  await getText(page, LONG_TITLE).click();
  await hostel.manager.delete(`/tips/${tip.id}`);
  await getText(page, t("tip.deletedTitle")).waitFor();
  await capture(page, "local-tip-deleted");
});

const LISBON_TIPS = [
  {
    title: "Pastel de nata bakery",
    category: "food",
    lat: 38.7108,
    lng: -9.1437,
  },
  { title: "Castle walls", category: "sights", lat: 38.7139, lng: -9.1335 },
  { title: "Pink Street", category: "nightlife", lat: 38.7072, lng: -9.1436 },
  { title: "Fado in Alfama", category: "music", lat: 38.7114, lng: -9.129 },
  { title: "Ginjinha stand", category: "food", lat: 38.7149, lng: -9.1388 },
  { title: LONG_TITLE, category: "sights", lat: 38.7153, lng: -9.1441 },
];

test("tips without streets", async ({ server, openApp, capture, t }) => {
  const hostel = await createHostel(server, { lat: 38.7107, lng: -9.1396 });
  await Promise.all(LISBON_TIPS.map((tip) => createTip(hostel, tip)));
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, t("home.houseGuide"));
  await waitForIdleMap(page);
  await capture(page, "local-no-streets-house-guide");
  await pressButton(page, t("common.back"));
  await openTab(page, t("local.title"));
  await pressButton(page, /Pastel de nata bakery/);
  await waitForIdleMap(page);
  await getButton(page, t("map.showOnMap")).scrollIntoViewIfNeeded();
  await capture(page, "local-no-streets-tip");
  await pressButton(page, t("common.back"));
  await selectOption(page, t("local.map"));
  await waitForIdleMap(page);
  await capture(page, "local-no-streets-map");
});

test("tip editor without streets", async ({ server, openApp, capture, t }) => {
  const hostel = await createHostel(server, { lat: 38.7107, lng: -9.1396 });
  const page = await openApp(hostel.manager);
  await openManagedTipList(page, t);
  await pressButton(page, t("content.createFirst"));
  await pressButton(page, t("pastePosition.title"));
  await fillField(page, t("pastePosition.label"), "Rua Augusta 24");
  await pressSheetButton(page, t("positionField.confirm"));
  await getText(page, t("pastePosition.invalid")).waitFor();
  await capture(page, "local-no-streets-paste");
  await fillField(page, t("pastePosition.label"), "38.7114, -9.1385");
  await pressSheetButton(page, t("positionField.confirm"));
  await waitForIdleMap(page);
  await getText(page, /120 m/).scrollIntoViewIfNeeded();
  await capture(page, "local-no-streets-editor");
  await pressButton(page, t("positionField.movePin"));
  await waitForIdleMap(page.getByRole("dialog"));
  await capture(page, "local-no-streets-picker");
});

test("load states", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, t("home.wifi"));
  await capture(page, "local-wifi-missing");

  await captureLoadStates(page, "local", {
    url: "**/tips?*",
    async open() {
      await restartWithoutCache(page);
      await openTab(page, t("local.title"));
    },
  });
  await captureLoadStates(page, "local-house-guide", {
    url: `**/hostels/${hostel.id}`,
    async open() {
      await restartWithoutCache(page);
      await pressButton(page, t("home.houseGuide"));
    },
  });
  await captureLoadStates(page, "local-wifi", {
    url: `**/hostels/${hostel.id}`,
    async open() {
      await restartWithoutCache(page);
      await pressButton(page, t("home.wifi"));
    },
  });
  await getText(page, t("wifi.missingTitle")).waitFor();
});

test("load states of a tip", async ({ hostel, openApp, capture, t }) => {
  const tip = await createTip(hostel, { lat: null, lng: null });
  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("local.title"));
  await getText(page, tip.title).click();

  await captureRefetchStates(page, "local-tip", {
    url: "**/tips?*",
    invalidate: () => createTip(hostel, { title: "Empanada stall" }),
    capture,
    t,
  });
  await getText(page, tip.body).waitFor();
});

test("clustered pins", async ({ hostel, openApp, capture, t }) => {
  const position = { lat: -34.9072, lng: -56.2022 };
  await createTip(hostel, position);
  await createTip(hostel, {
    ...position,
    category: "food",
    title: "Empanada stall",
    body: "Under the arcade, beside the gate.",
  });
  await createTip(hostel, { category: "music", lat: -34.909, lng: -56.203 });
  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("local.title"));
  await selectOption(page, t("local.map"));
  await waitForIdleMap(page);
  await capture(page, "local-map-cluster");
  await pressButton(page, t("map.cluster", { count: 2 }));
  await capture(page, "local-map-cluster-list");
});

test("tip editor", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.hostel.manager);
  await openManagedTipList(page, t);
  await capture(page, "local-managed-list");
  await pressButton(page, /Punta Carretas lighthouse/);
  await capture(page, "local-editor");
  await getButton(page, t("tipEditor.delete")).scrollIntoViewIfNeeded();
  await waitForIdleMap(page);
  await capture(page, "local-editor-position");
  await pressButton(page, t("positionField.movePin"));
  await waitForIdleMap(page.getByRole("dialog"));
  await capture(page, "local-editor-picker");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("tipEditor.delete"));
  await capture(page, "local-editor-delete");
});

test("first tip", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);
  await captureLoadStates(page, "local-managed", {
    url: "**/tips?*",
    open: () => openManagedTipList(page, t),
  });
  await capture(page, "local-managed-empty");
  await pressButton(page, t("content.createFirst"));
  await pressButton(page, t("tipEditor.publish"));
  await capture(page, "local-editor-errors");
});
