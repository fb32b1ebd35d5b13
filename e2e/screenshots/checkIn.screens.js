import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../../server/test/factories/checkIns.js";
import { createHostel } from "../../server/test/factories/hostels.js";
import {
  createGuest,
  setBookingStatus,
} from "../../server/test/factories/stays.js";
import { getResponseBody } from "../../server/test/factories/users.js";
import {
  fillField,
  getText,
  pressButton,
  pressSheetButton,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { LONG_NAME } from "./longName.js";

const REJECT_REASON = "The passport number is one digit short.";

const joinDemoBooking = (demo) =>
  getResponseBody(
    demo.newUser.post("/stays/join", { reference: "REF123", surname: "Lopez" }),
  );

test("check-in form", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, t("stayStatus.open.action"));
  await capture(page, "check-in-form");
  await pressButton(page, t("checkIn.readTerms"));
  await capture(page, "check-in-terms");
  await pressSheetButton(page, t("common.close"));

  await fillField(page, t("checkIn.fullName"), "Ana Lopez");
  await fillField(page, t("checkIn.birthDate"), "03052020");
  await page.getByLabel(t("checkIn.nationality")).click();
  await capture(page, "check-in-country");
  await page.getByRole("searchbox").fill("atlantis");
  await capture(page, "check-in-country-no-matches");
  await page.getByRole("searchbox").fill("po");
  await capture(page, "check-in-country-search");
  await getText(page, "Portugal").click();
  await pressButton(page, t("checkIn.submit"));
  await getText(page, t("errors.GUEST_UNDER_AGE")).waitFor();
  await capture(page, "check-in-errors");

  await setOffline(page, true);
  await pressButton(page, t("common.back"));
  await capture(page, "home-draft-offline");
  await pressButton(page, t("stayStatus.draft.action"));
  await capture(page, "check-in-draft-offline");
});

test("check-in statuses", async ({
  demo,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const stay = await joinDemoBooking(demo);
  const page = await openApp(demo.newUser);

  async function captureHome(status) {
    await getText(page, t(`stayStatus.${status}.title`)).waitFor();
    await capture(page, `home-${status}`);
  }

  await captureHome("open");
  const checkIn = await createSubmittedCheckIn({ ...demo.newUser, stay });
  await captureHome("submitted");
  await captureLoadStates(page, "check-in-submitted", {
    url: "**/checkins/*",
    open: () => pressButton(page, t("stayStatus.submitted.action")),
  });
  await getText(page, "XDB482913").waitFor();
  await capture(page, "check-in-submitted");
  await pressButton(page, t("common.back"));

  await demo.staff.post(`/checkins/${checkIn.id}/reject`, {
    rejectReason: REJECT_REASON,
  });
  await captureHome("rejected");
  await pressButton(page, t("stayStatus.rejected.action"));
  await getText(page, REJECT_REASON).waitFor();
  await capture(page, "check-in-rejected");

  await pressButton(page, t("checkIn.submit"));
  await getText(page, t("checkIn.explanation.submitted")).waitFor();
  await demo.staff.post(`/checkins/${checkIn.id}/confirm`);
  await getText(page, t("checkInQr.worksOffline")).waitFor();
  await capture(page, "check-in-qr");
  await pressButton(page, t("common.back"));
  await captureHome("confirmed");
  await setBookingStatus(demo.hostel, stay.bookingId, "in_house");
  await captureHome("inHouse");
  await setBookingStatus(demo.hostel, stay.bookingId, "checked_out");
  await captureHome("checkedOut");
  await setBookingStatus(demo.hostel, stay.bookingId, "cancelled");
  await captureHome("cancelled");
});

test("check-in before it opens", async ({ server, openApp, capture, t }) => {
  const hostel = await createHostel(server, { wifiName: "Guests" });
  const guest = await createGuest(hostel, {
    booking: { arrival: "2030-03-20", departure: "2030-03-31" },
  });
  const page = await openApp(guest);
  await pressButton(page, t("home.wifi"));
  await pressSheetButton(page, t("wifi.openCheckIn"));
  await getText(page, t("checkIn.explanation.notOpen")).waitFor();
  await capture(page, "check-in-not-open");
});

test("check-in after it closes", async ({ hostel, openApp, capture, t }) => {
  const guest = await createGuest(hostel);
  const page = await openApp(guest);
  await pressButton(page, t("stayStatus.open.action"));
  await setBookingStatus(hostel, guest.stay.bookingId, "checked_out");
  await getText(page, t("checkIn.explanation.closed")).waitFor();
  await capture(page, "check-in-closed");
});

test("home before and after the stay", async ({
  server,
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const guest = await createGuest(hostel, {
    booking: { arrival: "2030-03-20", departure: "2030-03-31" },
  });
  const page = await openApp(guest);
  await getText(page, t("stayStatus.notOpen.message")).waitFor();
  await capture(page, "home-not-open");
  await captureLoadStates(page, "join-qr", {
    url: "**/join-tokens",
    open: () => getText(page, t("home.companionTitle")).click(),
  });
  await getText(page, t("joinQr.validity")).waitFor();
  await capture(page, "join-qr");
  await page.close();

  await server.advanceTime({ days: 20 });
  const laterPage = await openApp(guest);
  await getText(laterPage, t("stayStatus.ended.title")).waitFor();
  await capture(laterPage, "home-ended");
});

test("long names on home and the QR code", async ({
  server,
  openApp,
  capture,
  t,
}) => {
  const hostel = await createHostel(server, { name: LONG_NAME });
  const guest = await createGuest(hostel, {
    displayName: LONG_NAME,
    booking: { room: "Mixed dorm with balcony 12, top bunk B" },
  });
  await createConfirmedCheckIn(hostel, guest);
  const page = await openApp(guest);
  await getText(page, t("stayStatus.confirmed.title")).waitFor();
  await capture(page, "home-long-name");
  await pressButton(page, t("stayStatus.confirmed.action"));
  await capture(page, "check-in-qr-long-name");
});
