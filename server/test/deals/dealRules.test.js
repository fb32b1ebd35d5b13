import { expect, test } from "vitest";
import {
  createDeal,
  createOffer,
  createPaidOrder,
  createPendingOrder,
  fetchOrder,
  postDeal,
  postOrder,
  startPayment,
} from "../factories/extras.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { createOfferScenario, gateway } from "../orders/scenario.js";
import { server } from "../support/testServer.js";

async function createDealScenario(dealFields) {
  const { hostel, guest, offer } = await createOfferScenario();
  const deal = await createDeal(hostel, dealFields);
  const postDealOrder = (fields) =>
    postOrder(guest, offer, { dealId: deal.id, ...fields });
  return { hostel, guest, offer, deal, postDealOrder };
}

test.each([
  ["2027-03-11T01:00:00Z", { amountMinor: 1800 }],
  ["2027-03-11T10:00:00Z", { code: "DEAL_EXPIRED" }],
])(
  "at %s a deal valid until 2027-03-10 in Honolulu gives %o",
  async (time, expected) => {
    await server.setTime(time);
    const hostel = await createHostel(server, { timezone: "Pacific/Honolulu" });
    const guest = await createGuest(hostel, {
      booking: { arrival: "2027-03-09", departure: "2027-03-12" },
    });
    const deal = await createDeal(hostel, { validUntil: "2027-03-10" });

    const response = await postOrder(guest, await createOffer(hostel), {
      dealId: deal.id,
      serviceDate: "2027-03-12",
    });

    expect(response.body).toMatchObject(expected);
  },
);

test("a code matches without case or surrounding spaces", async () => {
  const { guest, offer } = await createDealScenario({ code: "WELCOME10" });

  expect(
    (await postOrder(guest, offer, { dealCode: " welcome10 " })).body
      .amountMinor,
  ).toBe(1800);
});

test.each([
  [{ active: false }, "DEAL_NOT_FOUND"],
  [{ isPrivate: true }, "DEAL_NOT_FOUND"],
  [{ trigger: "on_checkin" }, "DEAL_NOT_FOUND"],
  [{ forFutureBooking: true }, "DEAL_FOR_FUTURE_BOOKING"],
  [{ maxQuantity: 1 }, "DEAL_QUANTITY_EXCEEDED"],
])(
  "an order of 2 with a deal that has %o answers %s",
  async (dealFields, expectedCode) => {
    const { postDealOrder } = await createDealScenario(dealFields);

    expect((await postDealOrder({ quantity: 2 })).body.code).toBe(expectedCode);
  },
);

test("a deal for one offer does not apply to another", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  const deal = await createDeal(hostel, { offerId: offer.id });

  const response = await postOrder(guest, await createOffer(hostel), {
    dealId: deal.id,
  });

  expect(response.body.code).toBe("DEAL_OFFER_MISMATCH");
});

test("another hostel's deal does not apply", async () => {
  const { postDealOrder } = await createDealScenario();
  const { deal } = await createDealScenario();

  expect((await postDealOrder({ dealId: deal.id })).body.code).toBe(
    "DEAL_NOT_FOUND",
  );
});

test("cancelling an order frees its single-use deal", async () => {
  const { guest, postDealOrder } = await createDealScenario({
    isSingleUse: true,
  });
  const { body: order } = await postDealOrder();

  await guest.post(`/orders/${order.id}/cancel`);

  expect((await postDealOrder({ serviceDate: "2030-03-15" })).status).toBe(201);
});

test("a replacement order keeps the single-use deal", async () => {
  const { postDealOrder } = await createDealScenario({ isSingleUse: true });
  await postDealOrder();

  expect((await postDealOrder({ quantity: 2 })).body.amountMinor).toBe(3600);
});

test("a payment does not settle an order whose single-use deal is already spent", async () => {
  const { hostel, guest, offer, deal } = await createDealScenario();
  await createPaidOrder(server, { guest, offer, dealId: deal.id });
  const order = await createPendingOrder(guest, offer, { dealId: deal.id });
  const payment = await startPayment(server, guest, order);
  await hostel.manager.patch(`/deals/${deal.id}`, { isSingleUse: true });

  await gateway.sendEvent("payment.succeeded", payment);

  expect((await fetchOrder(guest, order)).status).toBe("failed");
});

test("a 100% deal needs an offer, a maximum quantity and a single use", async () => {
  const { hostel, deal } = await createDealScenario();

  const response = await hostel.manager.patch(`/deals/${deal.id}`, {
    discountPct: 100,
  });

  expect(Object.keys(response.body.fields)).toEqual([
    "offerId",
    "maxQuantity",
    "isSingleUse",
  ]);
});

test("a code is unique in its hostel", async () => {
  const { hostel } = await createDealScenario({ code: "SUMMER" });

  expect((await postDeal(hostel, { code: "summer" })).body.fields).toEqual({
    code: ["DEAL_CODE_TAKEN"],
  });
});

test("deleting a deal frees its code", async () => {
  const { hostel, deal } = await createDealScenario({ code: "SUMMER" });

  await hostel.manager.delete(`/deals/${deal.id}`);

  expect((await postDeal(hostel, { code: "SUMMER" })).status).toBe(201);
});
