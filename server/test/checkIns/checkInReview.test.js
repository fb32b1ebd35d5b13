import { expect, test } from "vitest";
import { checkIns } from "../../src/db/schema/checkIns.js";
import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../factories/checkIns.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import {
  createGuest,
  joinBooking,
  setBookingStatus,
} from "../factories/stays.js";
import { sendConcurrently } from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

async function createPendingReview() {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const staff = await createStaff(hostel, { displayName: "Mia Torres" });
  const checkIn = await createSubmittedCheckIn(guest);
  return { hostel, guest, staff, path: `/checkins/${checkIn.id}` };
}

const lookUpQrCode = (hostel, checkInQrCode) =>
  hostel.manager.post("/checkins/lookup", {
    hostelId: hostel.id,
    checkInQrCode,
  });

test("confirming gives the guest a QR code", async () => {
  const { guest, staff, path } = await createPendingReview();

  await staff.post(`${path}/confirm`);

  const { body } = await guest.get("/me");
  expect(body.stays[0].checkIn).toMatchObject({
    status: "confirmed",
    checkInQrCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
  });
});

test("of two staff who confirm at once, one is refused", async () => {
  const { hostel, staff, path } = await createPendingReview();

  const responses = await sendConcurrently(server, {
    tables: [checkIns],
    requests: [
      staff.post(`${path}/confirm`),
      hostel.manager.post(`${path}/confirm`),
    ],
  });

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("the second reviewer is told who was first", async () => {
  const { hostel, staff, path } = await createPendingReview();
  await staff.post(`${path}/confirm`);

  const response = await hostel.manager.post(`${path}/reject`, {
    rejectReason: "Wrong number",
  });

  expect(response.body.details).toEqual({
    status: "confirmed",
    reviewerName: "Mia Torres",
  });
});

test("the guest sees the reason for a rejection", async () => {
  const { guest, staff, path } = await createPendingReview();

  await staff.post(`${path}/reject`, {
    rejectReason: "The passport number is one digit short.",
  });

  expect((await guest.get(path)).body).toMatchObject({
    status: "rejected",
    rejectReason: "The passport number is one digit short.",
  });
});

test("a rejected check-in can be resubmitted", async () => {
  const { guest, staff, path } = await createPendingReview();
  await staff.post(`${path}/reject`, { rejectReason: "Wrong number" });

  const checkIn = await createSubmittedCheckIn(guest, {
    docNumber: "XDB4829130",
  });

  expect(checkIn).toMatchObject({
    status: "submitted",
    docNumber: "XDB4829130",
    rejectReason: null,
  });
});

test("a guest cannot confirm their own check-in", async () => {
  const { guest, path } = await createPendingReview();

  expect((await guest.post(`${path}/confirm`)).status).toBe(403);
});

test("a companion cannot read a check-in", async () => {
  const { hostel, guest, path } = await createPendingReview();
  const companion = await joinBooking(hostel, guest.stay.booking);

  expect((await companion.get(path)).status).toBe(404);
});

test("another hostel's staff cannot read a check-in", async () => {
  const { path } = await createPendingReview();
  const otherStaff = await createStaff(await createHostel(server));

  expect((await otherStaff.get(path)).status).toBe(404);
});

test("the queue leaves out a removed guest", async () => {
  const { hostel, guest, staff } = await createPendingReview();

  await staff.delete(`/stays/${guest.stay.id}`);

  expect(
    (await staff.get("/checkins", { hostelId: hostel.id })).body.items,
  ).toEqual([]);
});

test("the dashboard counts today's arrivals and pending check-ins", async () => {
  const { hostel, staff } = await createPendingReview();

  const response = await staff.get("/dashboard", { hostelId: hostel.id });

  expect(response.body).toMatchObject({
    today: "2030-03-14",
    arrivalCount: 1,
    pendingCheckInCount: 1,
  });
});

test("a QR code typed in lower case with a space finds its stay", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const { checkInQrCode } = await createConfirmedCheckIn(hostel, guest);

  const response = await lookUpQrCode(
    hostel,
    `${checkInQrCode.slice(0, 3)} ${checkInQrCode.slice(3)}`.toLowerCase(),
  );

  expect(response.body.id).toBe(guest.stay.id);
});

test("the QR code of a cancelled booking is not found", async () => {
  const hostel = await createHostel(server);
  const { checkInQrCode, booking } = await createConfirmedCheckIn(
    hostel,
    await createGuest(hostel),
  );

  await setBookingStatus(hostel, booking.id, "cancelled");

  expect((await lookUpQrCode(hostel, checkInQrCode)).status).toBe(404);
});
