import { createConfirmedCheckIn } from "../server/test/factories/checkIns.js";
import { createHostel } from "../server/test/factories/hostels.js";
import { createGuest } from "../server/test/factories/stays.js";
import { createTip } from "../server/test/factories/tips.js";
import { expect, test } from "./support/fixtures.js";
import { getText, openTab, pressButton, setOffline } from "./support/phone.js";

/** Waits until the phone has stored every one of `texts`, then restarts it with no connection. */
async function restartOffline(page, texts) {
  for (const text of texts) {
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
      .toContain(text);
  }
  await setOffline(page, true);
  await page.reload();
  await getText(page, /^Offline/).waitFor();
}

test("the list and a tip are readable offline, although Local was never opened", async ({
  hostel,
  openApp,
}) => {
  await createTip(hostel, { openingNotes: "Open all day" });
  const page = await openApp(await createGuest(hostel));
  await restartOffline(page, ["Plaza Independencia", "houseGuideSections"]);

  await openTab(page, "Local");
  await pressButton(page, /Plaza Independencia.*380 m from hostel/);

  await expect(getText(page, "Open all day")).toBeVisible();
});

test("the house guide is readable offline", async ({ server, openApp }) => {
  const hostel = await createHostel(server, {
    address: "Ituzaingó 1400",
    houseGuideSections: [{ title: "Breakfast", body: "From 08:00 to 10:00." }],
  });
  const page = await openApp(await createGuest(hostel));
  await restartOffline(page, ["Ituzaingó 1400"]);

  await pressButton(page, "House guide");

  await expect(getText(page, "Ituzaingó 1400")).toBeVisible();
  await expect(getText(page, "From 08:00 to 10:00.")).toBeVisible();
});

test("the Wi-Fi password can be copied offline", async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server, {
    wifiName: "Guests",
    wifiPassword: "anchor-42",
  });
  const guest = await createGuest(hostel);
  await createConfirmedCheckIn(hostel, guest);
  const page = await openApp(guest);
  await restartOffline(page, ["anchor-42"]);

  await pressButton(page, "Wi-Fi");
  await pressButton(page, "Copy password");

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe("anchor-42");
});
