import { expect, test } from "vitest";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { createDeal, postDealGrant, postOrder } from "../factories/extras.js";
import { connectFakePms, createStaff } from "../factories/hostels.js";
import { createGuest, setBookingStatus } from "../factories/stays.js";
import {
  createOfferScenario,
  listNotificationBodies,
} from "../orders/scenario.js";
import { server } from "../support/testServer.js";

const FUTURE_BOOKING_DEAL = {
  code: "RETURN15",
  discountPct: 15,
  trigger: "on_checkout",
  forFutureBooking: true,
};

async function listDealCodes(guest) {
  const { body } = await guest.get("/stay-deals");
  return body.items.map((deal) => deal.code);
}

test("a private deal reaches only the guest that staff send it to", async () => {
  const { hostel, guest } = await createOfferScenario();
  const deal = await createDeal(hostel, { code: "SORRY", isPrivate: true });

  await postDealGrant(await createStaff(hostel), { deal, guest });

  expect(await listDealCodes(guest)).toEqual(["SORRY"]);
  expect(await listDealCodes(await createGuest(hostel))).toEqual([]);
});

test("a grant records who sent it and when", async () => {
  const { hostel, guest } = await createOfferScenario();

  const response = await postDealGrant(hostel.manager, {
    deal: await createDeal(hostel),
    guest,
  });

  expect(response.body).toMatchObject({
    grantedBy: hostel.manager.id,
    grantedAt: "2030-03-14T15:00:00.000Z",
  });
});

test("sending a deal twice notifies the guest once", async () => {
  const { hostel, guest } = await createOfferScenario();
  const deal = await createDeal(hostel, { title: "Sorry", isPrivate: true });
  await postDealGrant(hostel.manager, { deal, guest });

  const response = await postDealGrant(hostel.manager, { deal, guest });

  expect(response.body.code).toBe("DEAL_ALREADY_GRANTED");
  expect(await listNotificationBodies(guest)).toEqual([
    "Sorry: 10% off, applied when you order.",
  ]);
});

test("a guest cannot grant a deal", async () => {
  const { hostel, guest } = await createOfferScenario();

  expect(
    (await postDealGrant(guest, { deal: await createDeal(hostel), guest }))
      .status,
  ).toBe(403);
});

test("a used 100% deal leaves the guest's list", async () => {
  const { hostel, guest, offer } = await createOfferScenario();
  const deal = await createDeal(hostel, {
    discountPct: 100,
    offerId: offer.id,
    maxQuantity: 1,
    isSingleUse: true,
  });

  const response = await postOrder(guest, offer, { dealId: deal.id });

  expect(response.body.status).toBe("paid");
  expect(await listDealCodes(guest)).toEqual([]);
});

test("confirming a check-in grants the on_checkin deals", async () => {
  const { hostel, guest } = await createOfferScenario();
  await createDeal(hostel, { code: "HELLO", trigger: "on_checkin" });
  await createDeal(hostel, FUTURE_BOOKING_DEAL);

  await createConfirmedCheckIn(hostel, guest);

  expect(await listDealCodes(guest)).toEqual(["HELLO"]);
});

async function checkOutWithFutureBookingDeal() {
  const { hostel, guest } = await createOfferScenario();
  const pms = await connectFakePms(hostel);
  await createDeal(hostel, FUTURE_BOOKING_DEAL);
  await setBookingStatus(hostel, guest.stay.bookingId, "checked_out");
  await server.runCronJobs();
  return { guest, pms };
}

test("checking out emails a future-booking deal once", async () => {
  const { guest } = await checkOutWithFutureBookingDeal();

  expect(server.smtp.listEmailsTo(guest.email)).toMatchObject([
    { text: expect.stringContaining("RETURN15") },
  ]);
});

test("checking out sends a future-booking deal to the PMS once", async () => {
  const { pms } = await checkOutWithFutureBookingDeal();

  expect(pms.events).toMatchObject([
    { type: "deal.granted", data: { code: "RETURN15", discountPct: 15 } },
  ]);
});

test.each([
  ["2030-03-17T13:59:00Z", "in_house", []],
  ["2030-03-17T14:00:00Z", "in_house", ["RETURN15"]],
  ["2030-03-17T14:00:00Z", "cancelled", []],
  ["2030-03-19T03:00:00Z", "in_house", []],
])(
  "at %s a %s booking with check-out at 2030-03-17T14:00Z has the deals %j",
  async (time, status, expectedCodes) => {
    const { hostel, guest } = await createOfferScenario();
    await createDeal(hostel, FUTURE_BOOKING_DEAL);
    await setBookingStatus(hostel, guest.stay.bookingId, status);

    await server.setTime(time);
    await server.runCronJobs();

    expect(await listDealCodes(guest)).toEqual(expectedCodes);
  },
);

test.each(["on_checkout", "manual"])(
  "only a future-booking deal (trigger=%s) outlasts the stay",
  async (trigger) => {
    const { hostel, guest } = await createOfferScenario();
    await createDeal(hostel, { ...FUTURE_BOOKING_DEAL, trigger });
    await createDeal(hostel, { trigger });
    await setBookingStatus(hostel, guest.stay.bookingId, "checked_out");

    await server.advanceTime({ days: 30 });

    expect(await listDealCodes(guest)).toEqual(["RETURN15"]);
  },
);
