import { createConfirmedCheckIn } from "../../server/test/factories/checkIns.js";
import { createAlert } from "../../server/test/factories/feedback.js";
import {
  createBooking,
  createGuest,
} from "../../server/test/factories/stays.js";
import {
  getButton,
  getText,
  pressButton,
  pressSheetButton,
  scanQrCode,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { LONG_NAME } from "./longName.js";

test("booking list", async ({
  demo,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(demo.hostel.manager);
  await getText(page, "Yuna Seo").waitFor();
  await captureLoadStates(page, "bookings-list", {
    url: /\/bookings\?/,
    open: () => getText(page, t("dashboard.arrivals")).click(),
  });
  await getText(page, "Yuna Seo").waitFor();
  await capture(page, "bookings-list");
  await captureLoadStates(page, "bookings-detail", {
    url: "**/bookings/*",
    open: () => pressButton(page, /Yuna Seo/),
  });
  await getButton(page, t("booking.markArrived")).waitFor();
  await capture(page, "bookings-detail");
  await pressButton(page, t("booking.markArrived"));
  await pressButton(page, t("booking.markCheckedOut"));
  await capture(page, "bookings-check-out");
  await pressSheetButton(page, t("common.cancel"));
  await pressButton(page, t("common.back"));

  await selectOption(page, t("bookingList.filters.all"));
  await getText(page, "Søren Møller").waitFor();
  await capture(page, "bookings-list-all");
  await page.getByRole("searchbox").fill("Zhang");
  await getText(page, t("bookingList.noMatchTitle")).waitFor();
  await capture(page, "bookings-list-no-match");

  await getButton(page, t("manualBooking.title")).first().click();
  await capture(page, "bookings-manual");
  await pressButton(page, t("manualBooking.submit"));
  await getText(page, t("errors.REQUIRED")).waitFor();
  await capture(page, "bookings-manual-errors");
  await pressButton(page, new RegExp(`^${t("stay.leave")}:`));
  await capture(page, "bookings-calendar");
});

test("manual booking with a long name", async ({
  hostel,
  openApp,
  capture,
  t,
}) => {
  await createBooking(hostel, { surname: LONG_NAME, guestCount: 2 });
  const page = await openApp(hostel.manager);
  await getText(page, LONG_NAME).click();
  await pressButton(page, t("booking.edit"));
  await capture(page, "bookings-editor");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("booking.editName"));
  await capture(page, "bookings-name");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("booking.cancel"));
  await capture(page, "bookings-cancel");
  await pressSheetButton(page, t("booking.cancel"));
  await getText(page, t("bookingStatus.cancelled")).scrollIntoViewIfNeeded();
  await capture(page, "bookings-detail-cancelled");
});

test("guest detail", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const guest = await createGuest(hostel);
  const { checkInQrCode } = await createConfirmedCheckIn(hostel, guest);
  const page = await openApp(hostel.manager);
  await pressButton(page, t("checkInQrScanner.title"));
  await captureLoadStates(page, "guest", {
    url: "**/stays/*",
    open: () => scanQrCode(page, checkInQrCode),
  });
  await getButton(page, t("booking.markArrived")).waitFor();
  await capture(page, "guest");
  await setOffline(page, true);
  await capture(page, "guest-offline");
  await setOffline(page, false);

  await createAlert(hostel, guest);
  await getText(page, t("alerts.claim")).waitFor();
  await getText(page, /No hot water/).waitFor();
  await capture(page, "guest-alert");
  await pressButton(page, t("guestDetail.remove"));
  await capture(page, "guest-remove");
  await pressSheetButton(page, t("guestDetail.remove"));
  await getText(page, t("guestDetail.removed")).scrollIntoViewIfNeeded();
  await capture(page, "guest-removed");
});
