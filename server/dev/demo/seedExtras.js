import { addDays } from "../../src/calendar.js";
import {
  createDeal,
  createOffer,
  createPaidOrder,
} from "../../test/factories/extras.js";
import { getResponseBody } from "../../test/factories/users.js";
import { uploadArt } from "./art.js";
import { DEMO_OFFERS } from "./demoOffers.js";

const DEALS = [
  {
    title: "Welcome deal",
    code: "WELCOME10",
    discountPct: 10,
    validDayCount: 30,
  },
  {
    title: "Checked in? Grab a bike",
    code: "PEDAL20",
    discountPct: 20,
    validDayCount: 60,
    trigger: "on_checkin",
    offerName: "bike-rental",
    isSingleUse: true,
  },
  {
    title: "Breakfast on us",
    code: "BREAKFAST",
    discountPct: 100,
    validDayCount: 90,
    isPrivate: true,
    offerName: "breakfast",
    maxQuantity: 1,
    isSingleUse: true,
  },
  {
    title: "Come back soon",
    code: "RETURN15",
    discountPct: 15,
    validDayCount: 365,
    trigger: "on_checkout",
    forFutureBooking: true,
  },
];

// Oldest first: guest, offer, quantity, service date relative to today, and hours since the payment.
const ORDERS = [
  ["tom", "walking-tour", 1, -2, 70],
  ["lucas", "pub-crawl", 2, -1, 46],
  ["tom", "laundry", 1, -1, 30],
  ["lucas", "sunset-sail", 2, 0, 26],
  ["jonas", "kayak-trip", 2, 0, 22],
  ["jonas", "breakfast", 1, 0, 20],
  ["lucas", "breakfast", 1, 0, 18],
  ["jonas", "sunset-sail", 1, 0, 5],
  ["lucas", "walking-tour", 2, 1, 3],
  ["tom", "late-checkout", 1, 1, 2],
  ["yuna", "walking-tour", 1, 1, 1],
  ["yuna", "pub-crawl", 1, 0, 1],
  ["priya", "bike-rental", 2, 2, 0.5],
];

async function seedOffers({ server, hostel, setTimeAgo }) {
  await setTimeAgo({ days: 4 });

  const offersByName = {};
  for (const [name, fields] of Object.entries(DEMO_OFFERS)) {
    // Offers are listed by creation time.
    await server.advanceTime({ minutes: 1 });
    offersByName[name] = await createOffer(hostel, {
      ...fields,
      imageUrl: await uploadArt(hostel, name),
    });
  }
  return offersByName;
}

async function seedDeals({ server, hostel, today }, offersByName) {
  for (const { validDayCount, offerName, ...fields } of DEALS) {
    await server.advanceTime({ minutes: 1 });
    await createDeal(hostel, {
      ...fields,
      offerId: offersByName[offerName]?.id,
      validUntil: addDays(today, validDayCount),
    });
  }
}

async function seedOrders(
  { server, staff, guests, today, setTimeAgo },
  offersByName,
) {
  for (const [guestName, offerName, quantity, dayOffset, hours] of ORDERS) {
    await setTimeAgo({ hours });
    const order = await createPaidOrder(server, {
      guest: guests[guestName],
      offer: offersByName[offerName],
      quantity,
      serviceDate: addDays(today, dayOffset),
    });

    if (dayOffset < 0 || offerName === "breakfast") {
      await getResponseBody(
        staff.put(`/orders/${order.id}/fulfillment`, { isFulfilled: true }),
      );
    }
  }
}

export async function seedExtras(demo) {
  const offersByName = await seedOffers(demo);
  await seedDeals(demo, offersByName);
  await seedOrders(demo, offersByName);
}
