import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../../server/test/factories/checkIns.js";
import { connectFakePms } from "../../server/test/factories/hostels.js";
import { createGuest } from "../../server/test/factories/stays.js";
import { exhaustPmsRetries } from "../support/arrivalSteps.js";
import { expect } from "../support/fixtures.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { LONG_NAME } from "./longName.js";

test("dashboard and check-in review", async ({
  demo,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  await createSubmittedCheckIn(
    await createGuest(demo.hostel, { displayName: LONG_NAME }),
  );
  const page = await openApp(demo.staff);
  await getText(page, "Priya Nair").waitFor();
  await capture(page, "reception-dashboard");
  await getText(page, "Niamh O'Brien").scrollIntoViewIfNeeded();
  await capture(page, "reception-dashboard-arrivals");

  await captureLoadStates(page, "reception-check-ins", {
    url: /\/checkins\?/,
    open: () => openTab(page, t("checkInList.title")),
  });
  await getText(page, LONG_NAME).waitFor();
  await capture(page, "reception-check-ins");
  await selectOption(page, t("checkInStatus.confirmed"));
  await getText(page, "Yuna Seo").waitFor();
  await capture(page, "reception-check-ins-confirmed");
  await selectOption(page, t("checkInStatus.rejected"));
  await capture(page, "reception-check-ins-empty");
  await selectOption(page, t("checkInStatus.submitted"));

  await captureLoadStates(page, "reception-review", {
    url: "**/checkins/*",
    open: () => pressButton(page, /Priya Nair/),
  });
  await getButton(page, t("checkInReview.confirm")).waitFor();
  await capture(page, "reception-review");
  await pressButton(page, t("checkInReview.confirm"));
  await getButton(page, t("checkInReview.next", { name: "Mateus" })).waitFor();
  await capture(page, "reception-review-confirmed");
  await pressButton(page, t("common.back"));

  await getText(page, LONG_NAME).click();
  await pressButton(page, t("checkInReview.reject"));
  await fillField(
    page,
    t("checkInReview.reason"),
    "The passport number is one digit short.",
  );
  await capture(page, "reception-reject");
  await pressButton(page, t("checkInReview.rejectSubmit"));
  await getButton(page, t("checkInReview.next", { name: "Mateus" })).waitFor();
  await capture(page, "reception-review-rejected");
});

test("empty dashboard and scanner", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);
  await getText(page, t("dashboard.noArrivals")).waitFor();
  await getText(page, t("setup.heading")).waitFor();
  await capture(page, "reception-dashboard-empty");
  await captureLoadStates(page, "reception-dashboard", {
    url: /\/dashboard\?/,
    open: async () => {
      await page.reload();
      await getButton(page, t("checkInQrScanner.title")).waitFor();
    },
  });
  await getText(page, t("dashboard.pms.notConnected")).click();
  await capture(page, "reception-pms-not-connected");
  await pressButton(page, t("common.back"));

  await pressButton(page, t("checkInQrScanner.title"));
  await capture(page, "reception-scanner");
  await fillField(page, t("checkInQrScanner.code"), "AAA AAA");
  await pressButton(page, t("checkInQrScanner.submit"));
  await getText(page, t("errors.CHECK_IN_QR_CODE_NOT_FOUND")).waitFor();
  await capture(page, "reception-scanner-unknown");
  await pressButton(page, t("common.back"));
  await setOffline(page, true);
  await capture(page, "reception-dashboard-offline");
});

test("PMS sync", async ({
  server,
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  async function confirmGuest(surname) {
    await createConfirmedCheckIn(
      hostel,
      await createGuest(hostel, { booking: { surname } }),
    );
  }

  const pms = await connectFakePms(hostel);
  await confirmGuest("Seo");
  await expect.poll(() => pms.events).toHaveLength(1);
  pms.isDown = true;
  await confirmGuest("Wolfeschlegelsteinhausen");
  await exhaustPmsRetries(server, hostel);
  await confirmGuest("Nair");

  const page = await openApp(hostel.manager);
  await captureLoadStates(page, "reception-pms", {
    url: /\/pms-sync-items\?/,
    open: () => getText(page, t("dashboard.pms.failed")).click(),
  });
  await selectOption(page, t("pmsSync.filters.all"));
  await getText(page, /Seo/).waitFor();
  await capture(page, "reception-pms");
});
