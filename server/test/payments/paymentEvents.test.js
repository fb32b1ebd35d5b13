import { expect, test } from "vitest";
import { postSignedJson } from "../../src/adapters/signedRequest.js";
import {
  createDeal,
  createPaidOrder,
  createPendingOrder,
  fetchOrder,
  startPayment,
} from "../factories/extras.js";
import { connectFakePms } from "../factories/hostels.js";
import { createGuest, setBookingStatus } from "../factories/stays.js";
import {
  createOfferScenario,
  createPaymentScenario,
  gateway,
  listNotificationBodies,
} from "../orders/scenario.js";
import { server } from "../support/testServer.js";

test("a success pays the order", async () => {
  const { payment, getOrderStatus } = await createPaymentScenario();

  await gateway.sendEvent("payment.succeeded", payment);

  expect(await getOrderStatus()).toBe("paid");
});

test("the guest is told about a success", async () => {
  const { guest, payment } = await createPaymentScenario();

  await gateway.sendEvent("payment.succeeded", payment);

  expect(await listNotificationBodies(guest)).toEqual([
    "Walking tour: we received $20.00.",
  ]);
});

test("a success after a decline of the same payment pays the order", async () => {
  const { payment, getOrderStatus } = await createPaymentScenario();
  await gateway.sendEvent("payment.declined", payment);

  await gateway.sendEvent("payment.succeeded", payment);

  expect(await getOrderStatus()).toBe("paid");
});

test("the PMS receives the charge with its deal", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  const pms = await connectFakePms(hostel);
  await createDeal(hostel, { code: "WELCOME10" });

  await createPaidOrder(server, {
    guest,
    offer,
    quantity: 2,
    dealCode: "WELCOME10",
  });
  await server.runJobs();

  expect(pms.events).toMatchObject([
    {
      type: "order.paid",
      data: {
        amountMinor: 3600,
        currency: "USD",
        dealCode: "WELCOME10",
        discountPct: 10,
      },
    },
  ]);
});

test("a decline leaves the order pending", async () => {
  const { guest, order, payment } = await createPaymentScenario();

  await gateway.sendEvent("payment.declined", payment);

  expect(await fetchOrder(guest, order)).toMatchObject({
    status: "pending",
    latestPayment: { status: "declined" },
  });
});

test("a decline after a success changes nothing", async () => {
  const { guest, order, payment } = await createPaymentScenario();
  await gateway.sendEvent("payment.succeeded", payment);

  await gateway.sendEvent("payment.declined", payment);

  expect(await fetchOrder(guest, order)).toMatchObject({
    status: "paid",
    latestPayment: { status: "succeeded" },
  });
});

test("a success that arrives after its refund does not pay the order", async () => {
  const { payment, getOrderStatus } = await createPaymentScenario();
  await gateway.sendEvent("payment.refunded", payment);

  await gateway.sendEvent("payment.succeeded", payment);

  expect(await getOrderStatus()).toBe("pending");
});

test("2 x 2000 at 10%, declined and retried, is still 3600", async () => {
  const { hostel, guest, offer } = await createOfferScenario({
    priceMinor: 2000,
  });
  const deal = await createDeal(hostel, { discountPct: 10 });
  const order = await createPendingOrder(guest, offer, {
    quantity: 2,
    dealId: deal.id,
  });

  await gateway.sendEvent(
    "payment.declined",
    await startPayment(server, guest, order),
  );
  await gateway.sendEvent(
    "payment.succeeded",
    await startPayment(server, guest, order),
  );

  expect(gateway.payments).toMatchObject([
    { amountMinor: 3600 },
    { amountMinor: 3600 },
  ]);
  expect(await fetchOrder(guest, order)).toMatchObject({
    status: "paid",
    amountMinor: 3600,
  });
});

test.each([{ amountMinor: 1999 }, { currency: "EUR" }])(
  "an event with %o never sets paid",
  async (changes) => {
    const { payment, getOrderStatus } = await createPaymentScenario();

    const delivery = gateway.sendEvent("payment.succeeded", {
      ...payment,
      ...changes,
    });

    await expect(delivery).rejects.toMatchObject({ status: 422 });
    expect(await getOrderStatus()).toBe("pending");
  },
);

test("an event with a wrong signature never sets paid", async () => {
  const { payment, getOrderStatus } = await createPaymentScenario();

  const delivery = postSignedJson({
    url: `${server.url}/webhooks/payments`,
    secret: "whsec_b3RoZXItc2VjcmV0LW90aGVyLXNlY3JldA==",
    webhookId: "event-1",
    body: { type: "payment.succeeded", data: payment },
  });

  await expect(delivery).rejects.toMatchObject({ status: 403 });
  expect(await getOrderStatus()).toBe("pending");
});

test("a payment after the reservation expired is paid when it fits", async () => {
  const { payment, getOrderStatus } = await createPaymentScenario({
    dailyCapacity: 1,
  });
  await server.advanceTime({ minutes: 16 });

  await gateway.sendEvent("payment.succeeded", payment);

  expect(await getOrderStatus()).toBe("paid");
});

test("a payment after the reservation expired is refunded when it does not fit", async () => {
  const { hostel, guest, offer, payment, getOrderStatus } =
    await createPaymentScenario({ dailyCapacity: 1 });
  await server.advanceTime({ minutes: 16 });
  await createPendingOrder(await createGuest(hostel), offer);

  await gateway.sendEvent("payment.succeeded", payment);
  await server.runJobs();

  expect(await getOrderStatus()).toBe("failed");
  expect(gateway.refunds).toMatchObject([
    { paymentId: payment.paymentId, amountMinor: 2000 },
  ]);
  expect(await listNotificationBodies(guest)).toEqual([
    expect.stringContaining("We are refunding $20.00."),
  ]);
});

test.each([
  ["order", ({ guest, order }) => guest.post(`/orders/${order.id}/cancel`)],
  [
    "booking",
    ({ hostel, guest }) =>
      setBookingStatus(hostel, guest.stay.bookingId, "cancelled"),
  ],
])("a payment for a cancelled %s is refunded", async (name, cancel) => {
  const scenario = await createPaymentScenario();
  await cancel(scenario);

  await gateway.sendEvent("payment.succeeded", scenario.payment);
  await server.runJobs();

  expect(await scenario.getOrderStatus()).toBe("failed");
  expect(gateway.refunds).toHaveLength(1);
});
