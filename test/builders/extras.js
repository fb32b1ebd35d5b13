import { HOSTEL } from "./account";

export const buildPage = (items) => ({ items, nextCursor: null });

export function buildOffer(fields) {
  return {
    id: "offer-1",
    hostelId: HOSTEL.id,
    kind: "tour",
    title: "Walking tour",
    body: "",
    imageUrl: null,
    priceMinor: 2000,
    dailyCapacity: null,
    active: true,
    featured: false,
    firstServiceDate: "2030-03-14",
    nextAvailability: { date: "2030-03-14", remainingCapacity: null },
    ...fields,
  };
}

export function buildOrderQuote(fields) {
  return {
    availability: [{ date: "2030-03-14", remainingCapacity: null }],
    serviceDate: "2030-03-14",
    quantity: 1,
    maxQuantity: 50,
    currency: "USD",
    subtotalMinor: 2000,
    deals: [],
    canPayOnline: true,
    ...fields,
  };
}

export function buildOrder(fields) {
  return {
    id: "order-1",
    number: 1001,
    hostel: HOSTEL,
    stayId: "stay-1",
    offerId: "offer-1",
    offerTitle: "Walking tour",
    offerKind: "tour",
    imageUrl: null,
    dealId: null,
    dealCode: null,
    quantity: 1,
    serviceDate: "2030-03-14",
    unitPriceMinor: 2000,
    subtotalMinor: 2000,
    amountMinor: 2000,
    currency: "USD",
    status: "pending",
    latestPayment: null,
    isRefundPending: false,
    capacityReservedUntil: "2020-01-01T00:00:00.000Z",
    ...fields,
  };
}
