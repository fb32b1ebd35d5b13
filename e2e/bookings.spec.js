import { createConfirmedCheckIn } from "../server/test/factories/checkIns.js";
import { createAlert } from "../server/test/factories/feedback.js";
import { createStaff } from "../server/test/factories/hostels.js";
import {
  createBooking,
  createGuest,
  setBookingStatus,
} from "../server/test/factories/stays.js";
import { expect, test } from "./support/fixtures.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  scanQrCode,
  selectOption,
} from "./support/phone.js";

async function openBookings(openApp, hostel) {
  const page = await openApp(await createStaff(hostel));
  await openTab(page, "Manage");
  await pressButton(page, /^Bookings/);
  return page;
}

test("staff scan a check-in QR code and mark the guest arrived", async ({
  hostel,
  openApp,
}) => {
  const { checkInQrCode } = await createConfirmedCheckIn(
    hostel,
    await createGuest(hostel),
  );
  const page = await openApp(await createStaff(hostel));
  await pressButton(page, "Scan a desk pass");
  await scanQrCode(page, checkInQrCode);

  await pressButton(page, "Mark arrived");

  await expect(getButton(page, "Mark checked out")).toBeVisible();
});

test("Mark arrived is in view for a guest with an open alert", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const { checkInQrCode } = await createConfirmedCheckIn(hostel, guest);
  await createAlert(hostel, guest);
  const page = await openApp(await createStaff(hostel));
  await pressButton(page, "Scan a desk pass");

  await scanQrCode(page, checkInQrCode);

  await getText(page, "This stay").waitFor();
  await getText(page, "I'll handle it").waitFor();
  await expect(getButton(page, "Mark arrived")).toBeInViewport({ ratio: 1 });
});

test("a check-out needs a confirmation", async ({ hostel, openApp }) => {
  const booking = await createBooking(hostel);
  await setBookingStatus(hostel, booking.id, "in_house");
  const page = await openBookings(openApp, hostel);
  await pressButton(page, /Lopez/);

  await pressButton(page, "Mark checked out");
  await pressSheetButton(page, "Mark checked out");

  await expect(getButton(page, "Undo check-out")).toBeVisible();
});

test("staff undo a mistaken arrival", async ({ hostel, openApp }) => {
  const booking = await createBooking(hostel);
  await setBookingStatus(hostel, booking.id, "in_house");
  const page = await openBookings(openApp, hostel);
  await pressButton(page, /Lopez/);

  await pressButton(page, "Undo arrival");

  await expect(getButton(page, "Mark arrived")).toBeVisible();
});

test("an unknown typed code shows an error", async ({ hostel, openApp }) => {
  const page = await openApp(await createStaff(hostel));
  await pressButton(page, "Scan a desk pass");

  await fillField(page, "Pass code", "AAA AAA");
  await pressButton(page, "Find guest");

  await expect(getText(page, "No current guest has this pass.")).toBeVisible();
});

test("a manual booking offers its join QR code", async ({
  hostel,
  openApp,
}) => {
  const page = await openBookings(openApp, hostel);
  await getButton(page, "Add a walk-in").first().click();
  await fillField(page, "Surname", "Nair");

  await pressButton(page, "Save booking");
  await pressButton(page, "Show join code");

  await expect(page.getByRole("img", { name: "Join QR code" })).toBeVisible();
});

test("the search finds a future booking without its accents", async ({
  hostel,
  openApp,
}) => {
  await createBooking(hostel, {
    surname: "Møller",
    arrival: "2030-04-03",
    departure: "2030-04-05",
  });
  const page = await openBookings(openApp, hostel);

  await page.getByRole("searchbox").fill("moller");

  await expect(getButton(page, /Møller/)).toBeVisible();
});

test("a guest whom staff remove returns to Join Stay", async ({
  hostel,
  openApp,
}) => {
  const guestPage = await openApp(
    await createGuest(hostel, { displayName: "Tom Becker" }),
  );
  await pressButton(guestPage, "Check in");
  const staffPage = await openBookings(openApp, hostel);
  await pressButton(staffPage, /Lopez/);
  await pressButton(staffPage, /Tom Becker/);

  await pressButton(staffPage, "Remove from booking");
  await pressSheetButton(staffPage, "Remove from booking");

  await expect(getText(guestPage, "Find your booking")).toBeVisible();
});

test("a guest who is invited to the team can switch to staff mode", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const page = await openApp(guest);
  await pressButton(page, "Profile");

  await hostel.manager.post("/invites", {
    hostelId: hostel.id,
    email: guest.email,
    role: "staff",
  });
  await pressButton(page, /Switch to staff mode/);

  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
});

test("staff extend a booking and the guest's Home shows the new date", async ({
  hostel,
  openApp,
}) => {
  const guestPage = await openApp(await createGuest(hostel));
  const staffPage = await openBookings(openApp, hostel);
  await pressButton(staffPage, /Lopez/);
  await pressButton(staffPage, "Change dates or room");

  await pressButton(staffPage, /^Leave:/);
  await pressButton(staffPage, "Next month");
  await selectOption(staffPage, /^2 Apr 2030/);
  await pressButton(staffPage, "Save booking");

  await expect(getText(guestPage, "Tue 2 Apr")).toBeVisible();
});

test("the editor says when it restores changes that were not saved", async ({
  hostel,
  openApp,
}) => {
  await createBooking(hostel, { room: "Dorm 4" });
  const page = await openBookings(openApp, hostel);
  await pressButton(page, /Lopez/);
  await pressButton(page, "Change dates or room");
  await fillField(page, "Room", "Dorm 9");
  await pressButton(page, "Back");

  await pressButton(page, "Change dates or room");

  await expect(getText(page, "These changes aren't saved yet.")).toBeVisible();
});

test("staff correct a mistyped surname", async ({ hostel, openApp }) => {
  await createBooking(hostel, { firstName: "Priya", surname: "Niar" });
  const page = await openBookings(openApp, hostel);
  await pressButton(page, /Niar/);

  await pressButton(page, "Correct the name");
  await fillField(page, "Surname", "Nair");
  await pressSheetButton(page, "Save");

  await expect(getText(page, "Priya Nair")).toBeVisible();
});

test("a walk-in that arrives tomorrow keeps its night", async ({
  hostel,
  openApp,
}) => {
  const page = await openBookings(openApp, hostel);
  await getButton(page, "Add a walk-in").first().click();

  await pressButton(page, /^Arrive:/);
  await selectOption(page, /^15 Mar 2030/);

  await expect(getButton(page, "Leave: Sat 16 Mar")).toBeVisible();
});
