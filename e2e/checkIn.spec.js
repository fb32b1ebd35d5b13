import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../server/test/factories/checkIns.js";
import {
  connectFakePms,
  createStaff,
} from "../server/test/factories/hostels.js";
import { createGuest } from "../server/test/factories/stays.js";
import {
  exhaustPmsRetries,
  fillCheckInForm,
  readStoredText,
} from "./support/arrivalSteps.js";
import { expect, test } from "./support/fixtures.js";
import {
  fillField,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  setOffline,
} from "./support/phone.js";

const getCheckInQrCode = (page) =>
  page.getByRole("img", { name: "Desk pass QR code" });

async function openFirstReview(staffPage) {
  await openTab(staffPage, "Check-ins");
  await pressButton(staffPage, /Ana Lopez/);
}

test("acceptance 3: a birth date 10 years ago blocks the form with an age error", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const page = await openApp(guest);
  await pressButton(page, "Check in");
  await fillCheckInForm(page, { birthDate: "14032020" });

  await pressButton(page, "Send check-in");

  await expect(
    getText(page, "You must be 16 or older to check in."),
  ).toBeVisible();
  expect((await guest.get("/me")).body.stays[0].checkIn).toBeNull();
});

test("acceptance 4: a confirmed check-in shows the QR code and is synced", async ({
  hostel,
  openApp,
}) => {
  await connectFakePms(hostel);
  const guestPage = await openApp(await createGuest(hostel));
  const staffPage = await openApp(await createStaff(hostel));
  await pressButton(guestPage, "Check in");
  await fillCheckInForm(guestPage);
  await pressButton(guestPage, "Send check-in");

  await openFirstReview(staffPage);
  await pressButton(staffPage, "Confirm");

  await expect(getCheckInQrCode(guestPage)).toBeVisible();
  await pressButton(staffPage, "Done");
  await openTab(staffPage, "Dashboard");
  await expect(getButton(staffPage, "PMS syncs today: 1")).toBeVisible();
});

test("acceptance 4: with the PMS down, the dashboard shows the sync as failed after the retries", async ({
  server,
  hostel,
  openApp,
}) => {
  const pms = await connectFakePms(hostel);
  pms.isDown = true;
  await createSubmittedCheckIn(await createGuest(hostel));
  const staffPage = await openApp(await createStaff(hostel));
  await openFirstReview(staffPage);
  await pressButton(staffPage, "Confirm");
  await pressButton(staffPage, "Done");
  await openTab(staffPage, "Dashboard");

  await exhaustPmsRetries(server, hostel);

  await expect(getButton(staffPage, "Failed PMS sync: 1")).toBeVisible();
});

test("the button to the next check-in does not overlap its Confirm", async ({
  hostel,
  openApp,
}) => {
  await createSubmittedCheckIn(await createGuest(hostel));
  await createSubmittedCheckIn(
    await createGuest(hostel, { displayName: "Tom Becker" }),
  );
  const page = await openApp(await createStaff(hostel));
  await openFirstReview(page);
  await pressButton(page, "Confirm");
  const nextButtonBox = await getButton(page, "Next: Tom").boundingBox();

  await pressButton(page, "Next: Tom");

  await expect(getText(page, "Tom Becker")).toBeVisible();
  const confirmButtonBox = await getButton(page, "Confirm").boundingBox();
  expect(nextButtonBox.y + nextButtonBox.height).toBeLessThan(
    confirmButtonBox.y,
  );
});

test("an open review shows a colleague's decision in place of the buttons", async ({
  hostel,
  openApp,
}) => {
  const checkIn = await createSubmittedCheckIn(await createGuest(hostel));
  const page = await openApp(await createStaff(hostel));
  await openFirstReview(page);
  await getButton(page, "Confirm").waitFor();

  await hostel.manager.post(`/checkins/${checkIn.id}/confirm`);

  await expect(getText(page, "Confirmed by Marta")).toBeVisible();
  await expect(getButton(page, "Confirm")).toBeHidden();
});

test("staff retry a failed sync", async ({ server, hostel, openApp }) => {
  const pms = await connectFakePms(hostel);
  pms.isDown = true;
  await createConfirmedCheckIn(hostel, await createGuest(hostel));
  await exhaustPmsRetries(server, hostel);
  const page = await openApp(await createStaff(hostel));
  await pressButton(page, "Failed PMS sync: 1");
  pms.isDown = false;

  await pressButton(page, "Retry");

  await expect
    .poll(() => pms.events)
    .toMatchObject([{ type: "checkin.confirmed" }]);
});

test("the dashboard says when no PMS is connected", async ({
  hostel,
  openApp,
}) => {
  await createConfirmedCheckIn(hostel, await createGuest(hostel));

  const page = await openApp(await createStaff(hostel));

  await expect(getButton(page, "PMS not connected: 1")).toBeVisible();
});

test("a rejected check-in reopens with the reason and the guest's answers", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  await createSubmittedCheckIn(guest);
  const guestPage = await openApp(guest);
  const staffPage = await openApp(await createStaff(hostel));
  await openFirstReview(staffPage);

  await pressButton(staffPage, "Reject");
  await fillField(
    staffPage,
    "Reason",
    "The passport number is one digit short.",
  );
  await pressButton(staffPage, "Reject and tell the guest");

  await pressButton(guestPage, "Fix it");
  await expect(
    getText(guestPage, "The passport number is one digit short."),
  ).toBeVisible();
  await expect(getField(guestPage, "Document number")).toHaveValue("XDB482913");
});

test("a draft survives a restart", async ({ hostel, openApp }) => {
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, "Check in");
  await fillCheckInForm(page);
  await expect.poll(() => readStoredText(page)).toContain("XDB482913");

  await page.reload();

  await pressButton(page, "Continue");
  await expect(getField(page, "Document number")).toHaveValue("XDB482913");
});

test("the QR code opens after a restart with no connection", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const { checkInQrCode } = await createConfirmedCheckIn(hostel, guest);
  const page = await openApp(guest);
  await expect.poll(() => readStoredText(page)).toContain(checkInQrCode);

  await setOffline(page, true);
  await page.reload();

  await pressButton(page, "Show pass");
  await expect(getCheckInQrCode(page)).toBeVisible();
  await expect(getText(page, /^Offline/)).toBeVisible();
});
