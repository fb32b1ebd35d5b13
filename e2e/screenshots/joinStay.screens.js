import { createHostel } from "../../server/test/factories/hostels.js";
import { createBooking } from "../../server/test/factories/stays.js";
import {
  createUser,
  getResponseBody,
} from "../../server/test/factories/users.js";
import {
  fillField,
  getText,
  openAppLink,
  pressButton,
  scanQrCode,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";

test("join by reference", async ({ server, hostel, openApp, capture, t }) => {
  const otherHostel = await createHostel(server, { name: "Hilltop Hostel" });
  await createBooking(hostel, { reference: "REF123" });
  await createBooking(otherHostel, { reference: "REF123" });
  const user = await createUser(server);
  const page = await openApp(user);

  async function submitReference(reference) {
    await fillField(page, t("joinStay.reference"), reference);
    await fillField(page, t("joinStay.surname"), "Lopez");
    await pressButton(page, t("joinStay.submit"));
  }

  await getText(page, t("joinStay.title")).waitFor();
  await capture(page, "join");
  await submitReference("REF123");
  await getText(page, t("joinStay.whichHostel")).waitFor();
  await capture(page, "join-hostel-choice");
  await submitReference("REF128");
  await getText(page, t("errors.BOOKING_NOT_FOUND")).waitFor();
  await capture(page, "join-not-found");

  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await user.post("/stays/join", { reference: "REF128", surname: "Lopez" });
  }
  await submitReference("REF128");
  await getText(page, t("joinStay.lockedTitle")).waitFor();
  await capture(page, "join-locked");
});

test("join by code", async ({ server, hostel, openApp, capture, t }) => {
  const booking = await createBooking(hostel);
  const joinToken = await getResponseBody(
    hostel.manager.post(`/bookings/${booking.id}/join-tokens`),
  );
  await server.advanceTime({ minutes: 11 });
  const page = await openApp(await createUser(server));

  await getText(page, t("joinStay.scan")).click();
  await capture(page, "join-scanner");
  await scanQrCode(page, "Lunch menu");
  await getText(page, t("joinQrScanner.unknownCode")).waitFor();
  await capture(page, "join-scanner-unknown");
  await scanQrCode(page, `topbunk://hostel/${hostel.id}`);
  await getText(page, hostel.name).waitFor();
  await setOffline(page, true);
  await capture(page, "join-poster-offline");

  await setOffline(page, false);
  await openAppLink(page, joinToken.url);
  await getText(page, t("joinStay.codeExpiredTitle")).waitFor();
  await capture(page, "join-code-expired");
});
