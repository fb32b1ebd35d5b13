import { expect, test } from "vitest";
import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../factories/checkIns.js";
import {
  createOffer,
  createPaidOrder,
  createPendingOrder,
} from "../factories/extras.js";
import { createHostel } from "../factories/hostels.js";
import { getInsights } from "../factories/insights.js";
import { createMessage } from "../factories/messages.js";
import { createRequest } from "../factories/requests.js";
import {
  createBooking,
  createGuest,
  joinBooking,
  setBookingStatus,
} from "../factories/stays.js";
import { server } from "../support/testServer.js";

test("a new hostel has zero counts and no averages", async () => {
  const { current } = await getInsights(await createHostel(server), 90);

  expect(current).toEqual({
    startDate: "2029-12-15",
    endDate: "2030-03-14",
    responseCount: 0,
    averageScore: null,
    reviewOpenCount: 0,
    unhappyGuestCount: 0,
    recoveredGuestCount: 0,
    revenueMinor: 0,
    orderCount: 0,
    arrivalCount: 0,
    phoneCheckInPct: null,
    medianFirstReplySeconds: null,
  });
});

test("revenue sums paid orders, without pending and refunded ones", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel, { priceMinor: 2000 });
  await createPaidOrder(server, { guest, offer, quantity: 2 });
  await createPaidOrder(server, { guest, offer });
  const refundedOrder = await createPaidOrder(server, { guest, offer });
  await server.paymentGateway.sendEvent(
    "payment.refunded",
    refundedOrder.payment,
  );
  await createPendingOrder(guest, offer);

  expect((await getInsights(hostel)).current).toMatchObject({
    revenueMinor: 6000,
    orderCount: 2,
  });
});

test("an order moves to the previous period after seven days", async () => {
  const hostel = await createHostel(server);
  const offer = await createOffer(hostel, { priceMinor: 2000 });
  await createPaidOrder(server, { guest: await createGuest(hostel), offer });

  await server.advanceTime({ days: 7 });

  expect(await getInsights(hostel)).toMatchObject({
    current: { revenueMinor: 0 },
    previous: { revenueMinor: 2000 },
  });
});

test("best sellers are ranked by revenue", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const breakfast = await createOffer(hostel, {
    title: "Breakfast",
    priceMinor: 500,
  });
  const sail = await createOffer(hostel, { title: "Sail", priceMinor: 4500 });
  await createPaidOrder(server, { guest, offer: breakfast, quantity: 2 });
  await createPaidOrder(server, { guest, offer: breakfast });
  await createPaidOrder(server, { guest, offer: sail });

  expect((await getInsights(hostel)).bestSellers).toMatchObject([
    { title: "Sail", quantity: 1, revenueMinor: 4500 },
    { title: "Breakfast", quantity: 3, revenueMinor: 1500 },
  ]);
});

test("the phone check-in share is of the uncancelled bookings that arrived in the period", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createConfirmedCheckIn(hostel, guest);
  await createConfirmedCheckIn(
    hostel,
    await joinBooking(hostel, guest.stay.booking),
  );
  await createSubmittedCheckIn(await createGuest(hostel));
  await createBooking(hostel);
  await createBooking(hostel, { arrival: "2030-03-15" });
  await setBookingStatus(hostel, (await createBooking(hostel)).id, "cancelled");

  expect((await getInsights(hostel)).current).toMatchObject({
    arrivalCount: 3,
    phoneCheckInPct: 33,
  });
});

test("the median first reply leaves out unanswered requests", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createRequest(guest);
  for (const minutes of [1, 4, 60]) {
    const request = await createRequest(guest);
    await server.advanceTime({ minutes });
    await createMessage(hostel.manager, request.id);
  }

  expect((await getInsights(hostel)).current.medianFirstReplySeconds).toBe(240);
});

test("rejects a dayCount other than 7, 30 and 90", async () => {
  const hostel = await createHostel(server);

  expect(
    (
      await hostel.manager.get("/insights", {
        hostelId: hostel.id,
        dayCount: 365,
      })
    ).status,
  ).toBe(422);
});
