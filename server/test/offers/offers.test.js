import { expect, test } from "vitest";
import {
  createDeal,
  createOffer,
  createPaidOrder,
  postOffer,
} from "../factories/extras.js";
import { createStaff } from "../factories/hostels.js";
import { createJpeg, uploadImage } from "../factories/images.js";
import { createOfferScenario } from "../orders/scenario.js";
import { server } from "../support/testServer.js";

const getOffers = (guest, query) =>
  guest.get("/offers", { hostelId: guest.stay.hostelId, ...query });

test("guests see neither inactive nor deleted offers", async () => {
  const { hostel, guest } = await createOfferScenario({ title: "Active" });
  await createOffer(hostel, { active: false });
  const deletedOffer = await createOffer(hostel);
  await hostel.manager.delete(`/offers/${deletedOffer.id}`);

  expect((await getOffers(guest)).body.items).toMatchObject([
    { title: "Active" },
  ]);
});

test("the list names the first date that is not sold out", async () => {
  const { guest, offer } = await createOfferScenario({ dailyCapacity: 4 });
  await createPaidOrder(server, { guest, offer, quantity: 4 });
  await createPaidOrder(server, { guest, offer, serviceDate: "2030-03-15" });

  expect((await getOffers(guest)).body.items).toMatchObject([
    {
      firstServiceDate: "2030-03-14",
      nextAvailability: { date: "2030-03-15", remainingCapacity: 3 },
    },
  ]);
});

test("on the day after departure, no date is available", async () => {
  const { guest } = await createOfferScenario();

  await server.setTime("2030-03-18T15:00:00Z");

  expect((await getOffers(guest)).body.items).toMatchObject([
    { firstServiceDate: null, nextAvailability: null },
  ]);
});

test("a manager without a stay lists the offers", async () => {
  const { hostel } = await createOfferScenario({ dailyCapacity: 4 });

  const response = await hostel.manager.get("/offers", { hostelId: hostel.id });

  expect(response.body.items).toMatchObject([
    { title: "Walking tour", nextAvailability: null },
  ]);
});

test("the cursor continues after the last offer of a page", async () => {
  const { hostel, guest } = await createOfferScenario({ title: "First" });
  await server.advanceTime({ minutes: 1 });
  await createOffer(hostel, { title: "Second" });
  const { nextCursor } = (await getOffers(guest, { limit: 1 })).body;

  const response = await getOffers(guest, { limit: 1, cursor: nextCursor });

  expect(response.body).toMatchObject({
    items: [{ title: "Second" }],
    nextCursor: null,
  });
});

test("a guest of another hostel cannot list the offers", async () => {
  const { hostel } = await createOfferScenario();
  const { guest } = await createOfferScenario();

  expect((await getOffers(guest, { hostelId: hostel.id })).status).toBe(403);
});

test("a change keeps the fields that it does not name", async () => {
  const { hostel, offer } = await createOfferScenario({
    body: "Bring water.",
    dailyCapacity: 4,
    featured: true,
  });

  const response = await hostel.manager.patch(`/offers/${offer.id}`, {
    active: false,
  });

  expect(response.body).toMatchObject({
    active: false,
    body: "Bring water.",
    dailyCapacity: 4,
    featured: true,
  });
});

test("staff cannot change an offer", async () => {
  const { hostel, offer } = await createOfferScenario();
  const staff = await createStaff(hostel);

  expect(
    (await staff.patch(`/offers/${offer.id}`, { priceMinor: 1 })).status,
  ).toBe(403);
});

test("rejects another hostel's image", async () => {
  const { hostel } = await createOfferScenario();
  const { hostel: otherHostel } = await createOfferScenario();
  const imageUrl = await uploadImage(otherHostel, await createJpeg());

  expect((await postOffer(hostel, { imageUrl })).body.code).toBe(
    "IMAGE_NOT_FOUND",
  );
});

test("a quote prices the deals that apply, best first", async () => {
  const { hostel, guest, offer } = await createOfferScenario({
    priceMinor: 2000,
  });
  await createDeal(hostel, { discountPct: 10 });
  await createDeal(hostel, { discountPct: 25 });
  await createDeal(hostel, { discountPct: 50, maxQuantity: 1 });

  const response = await guest.get("/order-quote", {
    stayId: guest.stay.id,
    offerId: offer.id,
    quantity: 2,
  });

  expect(response.body).toMatchObject({
    subtotalMinor: 4000,
    deals: [{ amountMinor: 3000 }, { amountMinor: 3600 }],
  });
});
