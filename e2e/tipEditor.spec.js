import { createGuest } from "../server/test/factories/stays.js";
import { createTip, listTips } from "../server/test/factories/tips.js";
import { expect, test } from "./support/fixtures.js";
import { openManagedTipList, waitForIdleMap } from "./support/localSteps.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from "./support/phone.js";

test("a tip published from the manager's location appears on a guest's open list", async ({
  hostel,
  openApp,
}) => {
  const guestPage = await openApp(await createGuest(hostel));
  await openTab(guestPage, "Local");
  const page = await openApp(hostel.manager);
  await openManagedTipList(page);

  await pressButton(page, "New tip");
  await selectOption(page, "Music");
  await fillField(page, "Name", "Tango cellar");
  await fillField(page, "Description", "Free before nine.");
  await pressButton(page, "Use my location");
  await getButton(page, "Move the pin").waitFor();
  await pressButton(page, "Publish tip");

  await expect(
    getButton(guestPage, /Tango cellar.*Music.*190 m from hostel/),
  ).toBeVisible();
});

test("dragging the map below the pin moves a tip", async ({
  hostel,
  openApp,
}) => {
  await createTip(hostel, { lat: -34.9065, lng: -56.2 });
  const page = await openApp(hostel.manager);
  await openManagedTipList(page);
  await pressButton(page, /Plaza Independencia/);
  await pressButton(page, "Move the pin");
  const map = await waitForIdleMap(page.getByRole("dialog"));

  await map.dragTo(map, {
    sourcePosition: { x: 100, y: 100 },
    targetPosition: { x: 232, y: 100 },
    steps: 4,
  });
  await expect
    .poll(async () => Number(await map.getAttribute("data-map-lng")))
    .toBeCloseTo(-56.202, 3);
  await pressSheetButton(page, "Use this spot");
  await pressButton(page, "Save");
  await getButton(page, "New tip").waitFor();

  expect(await listTips(hostel)).toMatchObject([
    { lat: expect.closeTo(-34.9065, 3), lng: expect.closeTo(-56.202, 3) },
  ]);
});

test("pasted coordinates move a tip", async ({ hostel, openApp }) => {
  await createTip(hostel);
  const page = await openApp(hostel.manager);
  await openManagedTipList(page);
  await pressButton(page, /Plaza Independencia/);

  await pressButton(page, "Paste from a maps app");
  await fillField(page, "Coordinates or link", "(-34.9057, -56.2117)");
  await pressSheetButton(page, "Use this spot");
  await getText(page, "710 m from hostel").waitFor();
  await pressButton(page, "Save");
  await getButton(page, "New tip").waitFor();

  expect(await listTips(hostel)).toMatchObject([
    { lat: -34.9057, lng: -56.2117 },
  ]);
});

test("a manager deletes a tip after confirming", async ({
  hostel,
  openApp,
}) => {
  await createTip(hostel);
  const page = await openApp(hostel.manager);
  await openManagedTipList(page);
  await pressButton(page, /Plaza Independencia/);

  await pressButton(page, "Delete tip");
  await pressSheetButton(page, "Delete");

  await expect(getText(page, "No tips yet")).toBeVisible();
});
