import { expect, test } from "vitest";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest, setBookingStatus } from "../factories/stays.js";
import { server } from "../support/testServer.js";

const createHostelWithWifi = () =>
  createHostel(server, { wifiName: "Guests", wifiPassword: "anchor-42" });

async function getWifiPassword(guest) {
  const { body } = await guest.get(`/hostels/${guest.stay.hostelId}`);
  return body.wifiPassword;
}

test("hides the Wi-Fi password before check-in", async () => {
  const guest = await createGuest(await createHostelWithWifi());

  expect(await getWifiPassword(guest)).toBeNull();
});

test("shows the Wi-Fi password once the check-in is confirmed", async () => {
  const hostel = await createHostelWithWifi();
  const guest = await createGuest(hostel);

  await createConfirmedCheckIn(hostel, guest);

  expect(await getWifiPassword(guest)).toBe("anchor-42");
});

test("shows the Wi-Fi password to an in-house guest", async () => {
  const hostel = await createHostelWithWifi();
  const guest = await createGuest(hostel);

  await setBookingStatus(hostel, guest.stay.bookingId, "in_house");

  expect(await getWifiPassword(guest)).toBe("anchor-42");
});
