import { createHostel } from "../server/test/factories/hostels.js";
import { createGuest } from "../server/test/factories/stays.js";
import { createTip } from "../server/test/factories/tips.js";
import { countPixels } from "../server/test/support/countPixels.js";
import { expect, test } from "./support/fixtures.js";
import { openLocalMap, waitForIdleMap } from "./support/localSteps.js";
import {
  getButton,
  getText,
  openTab,
  pressButton,
  selectOption,
} from "./support/phone.js";

const WATER_COLOR = "93c8e6";
const PARK_COLOR = "d3eacf";
const LOCATION_DENIED = {
  deviceSettings: { isLocationPermissionDenied: true },
};

test("the map draws water and parks from the bundled tiles", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(await createGuest(hostel));

  await openLocalMap(page);

  const screenshot = await page.screenshot();
  expect(await countPixels(screenshot, WATER_COLOR)).toBeGreaterThan(5000);
  expect(await countPixels(screenshot, PARK_COLOR)).toBeGreaterThan(1000);
});

test("no request leaves for another host", async ({
  server,
  hostel,
  openApp,
}) => {
  await createTip(hostel);
  const page = await openApp(await createGuest(hostel));
  const urls = [];
  page.context().on("request", (request) => urls.push(new URL(request.url())));

  await page.reload();
  await openLocalMap(page);

  const networkUrls = urls.filter((url) => url.protocol !== "data:");
  expect(networkUrls.map((url) => url.pathname)).toContain(
    "/preview/map/tiles/14/5634/9889.pbf",
  );
  expect([...new Set(networkUrls.map((url) => url.origin))]).toEqual([
    server.previewUrl,
  ]);
});

test("a pin shows a card that opens its tip", async ({ hostel, openApp }) => {
  await createTip(hostel, {
    title: "Teatro Solís",
    body: "Tours at four.",
    lat: -34.90786,
    lng: -56.20101,
  });
  const page = await openApp(await createGuest(hostel));
  await openLocalMap(page);

  await pressButton(page, "Teatro Solís");
  await pressButton(page, /Sights · 330 m from hostel/);

  await expect(getText(page, "Tours at four.")).toBeVisible();
});

test("a cluster zooms in until its pins are apart", async ({
  hostel,
  openApp,
}) => {
  await createTip(hostel, { title: "Bakery", lat: -34.9075, lng: -56.2016 });
  await createTip(hostel, { title: "Wine bar", lat: -34.9075, lng: -56.201 });
  const page = await openApp(await createGuest(hostel), LOCATION_DENIED);
  await openLocalMap(page);

  await pressButton(page, "2 tips here");

  await expect(getButton(page, "Bakery")).toBeInViewport();
  await expect(getButton(page, "Wine bar")).toBeInViewport();
});

test("with location denied, the map centres on the hostel", async ({
  hostel,
  openApp,
}) => {
  await createTip(hostel);
  const page = await openApp(await createGuest(hostel), LOCATION_DENIED);

  const map = await (await openLocalMap(page)).boundingBox();

  const pin = await getButton(page, "Your hostel").boundingBox();
  expect(pin.x + pin.width / 2).toBeCloseTo(map.x + map.width / 2, -1);
  expect(pin.y + pin.height).toBeCloseTo(map.y + map.height / 2, -1);
  await expect(page.getByRole("img", { name: "You are here" })).toBeHidden();
});

test("with location denied, the list shows no distances", async ({
  hostel,
  openApp,
}) => {
  await createTip(hostel);
  const page = await openApp(await createGuest(hostel), LOCATION_DENIED);
  await openLocalMap(page);

  await selectOption(page, "List");

  await expect(getButton(page, /Palm trees/)).toBeVisible();
  await expect(page.getByText("from hostel")).toBeHidden();
});

test("a hostel outside the bundled map gets pins and a scale", async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server, { lat: 38.7107, lng: -9.1396 });
  await createTip(hostel, { title: "Miradouro", lat: 38.7125, lng: -9.1365 });
  const page = await openApp(await createGuest(hostel));

  await openLocalMap(page);

  await expect(getButton(page, "Your hostel")).toBeInViewport();
  await expect(getButton(page, "Miradouro")).toBeInViewport();
  await expect(page.getByRole("img", { name: "Scale: 200 m" })).toBeVisible();
});

/** Opens Local for a hostel without streets, whose only tip is 4 km away. */
async function openRuralHostel({ server, openApp }) {
  const hostel = await createHostel(server, { lat: 37.32, lng: -8.8 });
  await createTip(hostel, { title: "Surf beach", lat: 37.33, lng: -8.845 });
  const page = await openApp(await createGuest(hostel));
  await openTab(page, "Local");
  return page;
}

test("without streets, the map opens with the nearest tip's name in view", async ({
  server,
  openApp,
}) => {
  const page = await openRuralHostel({ server, openApp });

  await selectOption(page, "Map");

  const map = await waitForIdleMap(page);
  await expect(map.getByText("Surf beach")).toBeInViewport({ ratio: 1 });
});

test("without streets, a tip's small map also shows the hostel", async ({
  server,
  openApp,
}) => {
  const page = await openRuralHostel({ server, openApp });

  await pressButton(page, /Surf beach/);

  await expect(
    getButton(page, "Show on the map").getByText("Your hostel"),
  ).toBeInViewport({ ratio: 1 });
});
