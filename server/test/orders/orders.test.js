import { expect, test } from "vitest";
import {
  createDeal,
  createPaidOrder,
  createPendingOrder,
  fetchOrder,
  postOrder,
} from "../factories/extras.js";
import {
  createGuest,
  joinBooking,
  setBookingStatus,
} from "../factories/stays.js";
import { server } from "../support/testServer.js";
import {
  createOfferScenario,
  createPaymentScenario,
  gateway,
} from "./scenario.js";

test("a zero total is paid without a call to the gateway", async () => {
  const { guest, offer } = await createOfferScenario({ priceMinor: 0 });

  const response = await postOrder(guest, offer);
  await server.runJobs();

  expect(response.body.status).toBe("paid");
  expect(gateway.payments).toEqual([]);
});

test.each([
  ["tour", "2030-03-13", 422],
  ["tour", "2030-03-17", 201],
  ["tour", "2030-03-18", 422],
  ["late_checkout", "2030-03-16", 422],
  ["late_checkout", "2030-03-17", 201],
])(
  "ordering a %s for %s answers %i",
  async (kind, serviceDate, expectedStatus) => {
    const { hostel, offer } = await createOfferScenario({ kind });
    const guest = await createGuest(hostel, {
      booking: { arrival: "2030-03-12", departure: "2030-03-17" },
    });

    expect((await postOrder(guest, offer, { serviceDate })).status).toBe(
      expectedStatus,
    );
  },
);

test.each([0, 1.5, 51])("rejects quantity=%d", async (quantity) => {
  const { guest, offer } = await createOfferScenario();

  expect(
    (await postOrder(guest, offer, { quantity })).body.fields,
  ).toHaveProperty("quantity");
});

test("rejects another hostel's offer", async () => {
  const { guest } = await createOfferScenario();
  const { offer } = await createOfferScenario();

  expect((await postOrder(guest, offer)).body.code).toBe("OFFER_NOT_FOUND");
});

test("rejects an inactive offer", async () => {
  const { guest, offer } = await createOfferScenario({ active: false });

  expect((await postOrder(guest, offer)).body.code).toBe("OFFER_NOT_FOUND");
});

test("a cancelled booking cannot order", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  await setBookingStatus(hostel, guest.stay.bookingId, "cancelled");

  expect((await postOrder(guest, offer)).body.code).toBe("STAY_NOT_ACTIVE");
});

test.each([
  [
    "repriced",
    (manager, path) =>
      manager.patch(path, { title: "Night tour", priceMinor: 9900 }),
  ],
  ["deleted", (manager, path) => manager.delete(path)],
])("a %s offer leaves its receipts unchanged", async (name, changeOffer) => {
  const { hostel, guest, offer } = await createOfferScenario();
  const order = await createPaidOrder(server, { guest, offer });

  const response = await changeOffer(hostel.manager, `/offers/${offer.id}`);

  expect(response.ok).toBe(true);
  expect(await fetchOrder(guest, order)).toMatchObject({
    status: "paid",
    offerTitle: "Walking tour",
    unitPriceMinor: 2000,
    amountMinor: 2000,
  });
});

test("a paid order cannot be cancelled", async () => {
  const { guest, offer } = await createOfferScenario();
  const order = await createPaidOrder(server, { guest, offer });

  expect((await guest.post(`/orders/${order.id}/cancel`)).status).toBe(409);
});

test("a companion on the booking cannot read the order", async () => {
  const { hostel, guest, order } = await createPaymentScenario();
  const companion = await joinBooking(hostel, guest.stay.booking);

  expect((await companion.get(`/orders/${order.id}`)).status).toBe(404);
});

test.each([
  ["2030-03-15T02:59:00Z", "pending"],
  ["2030-03-15T03:00:00Z", "failed"],
])(
  "at %s an unpaid order for 2030-03-14 in Montevideo is %s",
  async (time, expectedStatus) => {
    const { getOrderStatus } = await createPaymentScenario();

    await server.setTime(time);
    await server.runCronJobs();

    expect(await getOrderStatus()).toBe(expectedStatus);
  },
);

test("the order list leaves out replaced orders", async () => {
  const { guest, offer } = await createPaymentScenario();

  await createPendingOrder(guest, offer, { quantity: 2 });

  expect((await guest.get("/orders")).body.items).toMatchObject([
    { quantity: 2 },
  ]);
});

test("receipts stay readable after the stay has ended", async () => {
  const { guest, offer } = await createOfferScenario();
  await createPaidOrder(server, { guest, offer });

  await server.advanceTime({ days: 30 });

  expect((await guest.get("/orders")).body.items).toMatchObject([
    { status: "paid" },
  ]);
});

test("the receipt is emailed with the deal and the total", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  const deal = await createDeal(hostel);
  await createPaidOrder(server, { guest, offer, quantity: 2, dealId: deal.id });

  await server.runJobs();

  expect(server.smtp.listEmailsTo(guest.email)).toMatchObject([
    {
      subject: "Your receipt from Seaside Hostel",
      text: expect.stringContaining(
        "2 × $20.00: $40.00\nWelcome deal, 10%: -$4.00\nTotal: $36.00",
      ),
    },
  ]);
});
