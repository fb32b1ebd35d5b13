import { generateReference } from "./stays.js";
import { getResponseBody } from "./users.js";

export function postOffer(hostel, fields) {
  return hostel.manager.post("/offers", {
    hostelId: hostel.id,
    kind: "tour",
    title: "Walking tour",
    body: "Meet at reception at 10:00.",
    priceMinor: 2000,
    ...fields,
  });
}

export const createOffer = (hostel, fields) =>
  getResponseBody(postOffer(hostel, fields));

export function postDeal(hostel, fields) {
  return hostel.manager.post("/deals", {
    hostelId: hostel.id,
    title: "Welcome deal",
    discountPct: 10,
    code: generateReference(),
    validUntil: "2030-12-31",
    ...fields,
  });
}

export const createDeal = (hostel, fields) =>
  getResponseBody(postDeal(hostel, fields));

export function postDealGrant(staff, { deal, guest }) {
  return staff.post("/deal-grants", { dealId: deal.id, stayId: guest.stay.id });
}

export function postOrder(guest, offer, fields) {
  return guest.post("/orders", {
    stayId: guest.stay.id,
    offerId: offer.id,
    quantity: 1,
    serviceDate: "2030-03-14",
    ...fields,
  });
}

export const createPendingOrder = (guest, offer, fields) =>
  getResponseBody(postOrder(guest, offer, fields));

export const fetchOrder = (user, order) =>
  getResponseBody(user.get(`/orders/${order.id}`));

/** Returns the gateway's record of the new attempt, which `server.paymentGateway.sendEvent` takes. */
export async function startPayment(server, guest, order) {
  const { id } = await getResponseBody(
    guest.post(`/orders/${order.id}/payments`),
  );
  return server.paymentGateway.findPayment(id);
}

/** Returns the paid order with the gateway's record of its `payment`. */
export async function createPaidOrder(server, { guest, offer, ...fields }) {
  const order = await createPendingOrder(guest, offer, fields);
  const payment = await startPayment(server, guest, order);
  await server.paymentGateway.sendEvent("payment.succeeded", payment);
  return { ...(await fetchOrder(guest, order)), payment };
}
