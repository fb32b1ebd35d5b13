import { createSubmittedCheckIn } from "../../server/test/factories/checkIns.js";
import { getResponseBody } from "../../server/test/factories/users.js";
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

test("entry", async ({ server, openApp, capture, t }) => {
  const page = await openApp();
  await getButton(page, t("common.next")).waitFor();
  await capture(page, "entry-welcome");
  await pressButton(page, t("welcome.skip"));
  await fillField(page, t("signIn.email"), "ana.lopez@example.com");
  await capture(page, "entry-sign-in");
  await pressButton(page, t("signIn.sendCode"));
  await fillField(page, t("signInCode.label"), "4829");
  await capture(page, "entry-code");
  await fillField(
    page,
    t("signInCode.label"),
    server.smtp.getLatestCode("ana.lopez@example.com"),
  );
  await fillField(page, t("displayName.label"), "Ana Lopez");
  await capture(page, "entry-name");
  await pressButton(page, t("common.continue"));
  await fillField(page, t("joinStay.reference"), "REF128");
  await fillField(page, t("joinStay.surname"), "Lopez");
  await pressButton(page, t("joinStay.submit"));
  await getText(page, t("errors.BOOKING_NOT_FOUND")).waitFor();
  await capture(page, "entry-join-not-found");
  await getText(page, t("joinStay.scan")).click();
  await capture(page, "entry-scanner");
});

test("check-in", async ({ demo, openApp, capture, t }) => {
  const stay = await getResponseBody(
    demo.newUser.post("/stays/join", { reference: "REF123", surname: "Lopez" }),
  );
  const page = await openApp(demo.newUser);
  await getButton(page, t("stayStatus.open.action")).waitFor();
  await capture(page, "stay-home");
  await pressButton(page, t("stayStatus.open.action"));
  await fillField(page, t("checkIn.fullName"), "Ana Lopez");
  await fillField(page, t("checkIn.birthDate"), "03052020");
  await page.getByLabel(t("checkIn.nationality"), { exact: true }).click();
  await page.getByRole("searchbox").fill("po");
  await capture(page, "stay-check-in-country");
  await getText(page, "Portugal").click();
  await pressButton(page, t("checkIn.submit"));
  await capture(page, "stay-check-in-errors");

  const checkIn = await createSubmittedCheckIn({ ...demo.newUser, stay });
  await getText(page, "XDB482913").waitFor();
  await capture(page, "stay-check-in-submitted");
  await demo.staff.post(`/checkins/${checkIn.id}/reject`, {
    rejectReason: "The passport number is one digit short.",
  });
  await getText(page, "The passport number is one digit short.").waitFor();
  await capture(page, "stay-check-in-rejected");
  await pressButton(page, t("checkIn.submit"));
  await getText(page, t("checkIn.explanation.submitted")).waitFor();
  await demo.staff.post(`/checkins/${checkIn.id}/confirm`);
  await getText(page, t("checkInQr.worksOffline")).waitFor();
  await capture(page, "stay-check-in-qr");

  await pressButton(page, t("common.back"));
  await setOffline(page, true);
  await capture(page, "stay-home-offline");
  await getText(page, t("home.companionTitle")).click();
  await getButton(page, t("common.retry")).waitFor();
  await capture(page, "stay-join-qr-offline");
  await setOffline(page, false);
  await pressButton(page, t("common.retry"));
  await getText(page, t("joinQr.validity")).waitFor();
  await capture(page, "stay-join-qr");
});

test("ended stay and profile", async ({
  server,
  demo,
  openApp,
  capture,
  t,
}) => {
  await server.advanceTime({ days: 4 });
  const page = await openApp(demo.guests.tom);
  await getText(page, t("stayStatus.ended.title")).waitFor();
  await capture(page, "stay-home-ended");
  await pressButton(page, t("profile.title"));
  await capture(page, "stay-profile");
  await getText(page, t("stayList.title")).click();
  await capture(page, "stay-list");
  await pressButton(page, t("common.back"));
  await getText(page, t("language.title")).click();
  await capture(page, "stay-language");
});

test("reception", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.staff);
  await getText(page, "Priya Nair").waitFor();
  await capture(page, "reception-dashboard");
  await getText(page, t("dashboard.pms.synced")).click();
  await capture(page, "reception-pms-sync");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("checkInQrScanner.title"));
  await capture(page, "reception-scanner");
  await pressButton(page, t("common.back"));

  await openTab(page, t("checkInList.title"));
  await selectOption(page, t("checkInStatus.rejected"));
  await capture(page, "reception-check-ins-empty");
  await selectOption(page, t("checkInStatus.submitted"));
  await capture(page, "reception-check-ins");
  await pressButton(page, /Priya Nair/);
  await capture(page, "reception-review");
  await pressButton(page, t("checkInReview.reject"));
  await capture(page, "reception-reject");
});

test("bookings", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.staff);
  await getText(page, t("dashboard.arrivals")).click();
  await capture(page, "bookings-list");
  await pressButton(page, /Yuna Seo/);
  await capture(page, "bookings-detail");
  await pressButton(page, /Yuna Seo/);
  await capture(page, "bookings-guest");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("common.back"));
  await pressButton(page, t("manualBooking.title"));
  await capture(page, "bookings-manual");
  await pressButton(page, new RegExp(`^${t("stay.leave")}:`));
  await capture(page, "bookings-calendar");
});
