import {
  LONG_HOSTEL_NAME,
  openSettings,
  pressRow,
} from "../support/manageSteps.js";
import {
  fillField,
  getText,
  pressButton,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";

test("settings", async ({ demo, openApp, capture, captureLoadStates, t }) => {
  const page = await openApp(demo.hostel.manager);
  await captureLoadStates(page, "manage-settings", {
    url: "**/hostels/*/settings",
    open: () => openSettings(page, t),
  });
  await getText(page, t("settings.forGuests")).waitFor();
  await capture(page, "manage-settings");

  await pressRow(page, t("hostelProfile.title"));
  await capture(page, "manage-profile");
  await getText(page, t("errors.CURRENCY_LOCKED")).scrollIntoViewIfNeeded();
  await capture(page, "manage-profile-region");

  const titleKeysByName = {
    "review-url": "reviewUrl.title",
    poster: "poster.title",
    "pms-connected": "pmsConnection.title",
    "house-guide": "houseGuideEditor.title",
  };
  for (const [name, titleKey] of Object.entries(titleKeysByName)) {
    await pressButton(page, t("common.back"));
    await pressRow(page, t(titleKey));
    await capture(page, `manage-${name}`);
  }
  await pressButton(page, t("houseGuideEditor.remove", { number: 1 }));
  await capture(page, "manage-house-guide-remove");
});

test("settings of a new hostel", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openSettings(page, t);

  await pressRow(page, t("hostelProfile.title"));
  await fillField(page, t("hostelProfile.name"), "");
  await fillField(page, t("hostelProfile.checkInTime"), "29:00");
  await pressButton(page, t("common.save"));
  await getText(page, t("errors.TIME_INVALID")).waitFor();
  await capture(page, "manage-profile-errors");
  await page.getByLabel(new RegExp(`^${t("hostelProfile.currency")}`)).click();
  await capture(page, "manage-profile-currency");
  await page.getByRole("searchbox").fill("peso");
  await getText(page, "ARS").click();
  await page.getByLabel(new RegExp(`^${t("hostelProfile.timezone")}`)).click();
  await capture(page, "manage-profile-timezone");
  await page.getByRole("searchbox").fill("argentin");
  await getText(page, "Buenos Aires").click();
  await capture(page, "manage-profile-region-changed");

  await pressButton(page, t("common.back"));
  await pressRow(page, t("reviewUrl.title"));
  await fillField(page, t("reviewUrl.label"), "reviews");
  await pressButton(page, t("common.save"));
  await getText(page, t("reviewUrl.invalid")).waitFor();
  await capture(page, "manage-review-url-invalid");

  await pressButton(page, t("common.back"));
  await pressRow(page, t("houseGuideEditor.title"));
  await capture(page, "manage-house-guide-empty");
  await fillField(page, t("houseGuideEditor.wifiName"), "Seaside");
  await page.route(`**/hostels/${hostel.id}`, (route) =>
    route.fulfill({ status: 500, json: { code: "INTERNAL_ERROR" } }),
  );
  await pressButton(page, t("common.save"));
  await page.getByRole("alert").waitFor();
  await capture(page, "manage-house-guide-save-error");
  await setOffline(page, true);
  await capture(page, "manage-house-guide-offline");
});

test("printable poster", async ({ server, hostel, page, locale, capture }) => {
  const posterUrl = `${server.url}/hostels/${hostel.id}/poster?locale=${locale.split("-")[0]}`;

  async function capturePoster(name) {
    await page.goto(posterUrl);
    // `capture` puts the document title in the file name.
    await page.evaluate(() => {
      document.title = "PosterPage";
    });
    await capture(page, name);
  }

  await capturePoster("manage-poster-page");
  await hostel.manager.patch(`/hostels/${hostel.id}`, {
    name: LONG_HOSTEL_NAME,
  });
  await capturePoster("manage-poster-page-long-name");
});
