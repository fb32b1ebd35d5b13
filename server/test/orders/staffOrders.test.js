import { expect, test } from "vitest";
import {
  createOffer,
  createPaidOrder,
  createPendingOrder,
} from "../factories/extras.js";
import { createStaff } from "../factories/hostels.js";
import { createBooking, setBookingStatus } from "../factories/stays.js";
import { server } from "../support/testServer.js";
import { createOfferScenario, createPaymentScenario } from "./scenario.js";

async function listStaffOrders(hostel, serviceDate = "2030-03-14") {
  const response = await hostel.manager.get("/staff-orders", {
    hostelId: hostel.id,
    serviceDate,
  });
  return response.body.items;
}

test("lists a date's paid orders by offer with the guest's name", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  await createPaidOrder(server, { guest, offer });
  await createPaidOrder(server, { guest, offer, serviceDate: "2030-03-15" });
  await createPaidOrder(server, {
    guest,
    offer: await createOffer(hostel, { title: "Bike" }),
  });
  await createPendingOrder(guest, offer);

  expect(await listStaffOrders(hostel)).toMatchObject([
    { offerTitle: "Bike", guestName: "Ana Lopez", bookingConflict: null },
    {
      offerTitle: "Walking tour",
      guestName: "Ana Lopez",
      bookingConflict: null,
    },
  ]);
});

test("staff mark a paid order as fulfilled", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  const order = await createPaidOrder(server, { guest, offer });
  const staff = await createStaff(hostel);

  const response = await staff.put(`/orders/${order.id}/fulfillment`, {
    isFulfilled: true,
  });

  expect(response.body.fulfilledAt).toBe("2030-03-14T15:00:00.000Z");
});

test("an unpaid order cannot be fulfilled", async () => {
  const { hostel, order } = await createPaymentScenario();

  const response = await hostel.manager.put(`/orders/${order.id}/fulfillment`, {
    isFulfilled: true,
  });

  expect(response.status).toBe(409);
});

async function createHostelWithCancelledBooking() {
  const { hostel, guest, offer } = await createOfferScenario();
  await createPaidOrder(server, { guest, offer });
  await setBookingStatus(hostel, guest.stay.bookingId, "cancelled");
  return hostel;
}

test("flags an order whose booking was cancelled", async () => {
  const hostel = await createHostelWithCancelledBooking();

  expect(await listStaffOrders(hostel)).toMatchObject([
    { bookingConflict: "cancelled" },
  ]);
});

test("counts the flagged orders of each date", async () => {
  const hostel = await createHostelWithCancelledBooking();

  const { body } = await hostel.manager.get("/order-days", {
    hostelId: hostel.id,
  });

  expect(body.items).toEqual([
    { date: "2030-03-14", orderCount: 1, conflictCount: 1 },
  ]);
});

test.each([
  ["tour", "2030-03-16", "moved"],
  ["tour", "2030-03-19", null],
  ["late_checkout", "2030-03-19", "moved"],
])(
  "a %s on 2030-03-17 with the departure moved to %s has bookingConflict=%s",
  async (kind, departure, bookingConflict) => {
    const { hostel, guest, offer } = await createOfferScenario({ kind });
    await createPaidOrder(server, { guest, offer, serviceDate: "2030-03-17" });

    await createBooking(hostel, {
      reference: guest.stay.booking.reference,
      departure,
    });

    expect(await listStaffOrders(hostel, "2030-03-17")).toMatchObject([
      { bookingConflict },
    ]);
  },
);
