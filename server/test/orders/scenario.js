import { eq } from "drizzle-orm";
import { beforeEach } from "vitest";
import { notifications } from "../../src/db/schema/notifications.js";
import {
  createOffer,
  createPendingOrder,
  fetchOrder,
  startPayment,
} from "../factories/extras.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

export const gateway = server.paymentGateway;

beforeEach(() => {
  Object.assign(gateway, {
    isDown: false,
    sendsEvents: false,
    payments: [],
    refunds: [],
  });
});

/** Returns a hostel with one offer, and a guest who stays from 2030-03-14 to 2030-03-17. */
export async function createOfferScenario(offerFields) {
  const hostel = await createHostel(server);
  return {
    hostel,
    guest: await createGuest(hostel),
    offer: await createOffer(hostel, offerFields),
  };
}

/** Adds a pending order with one payment attempt to createOfferScenario. */
export async function createPaymentScenario(offerFields) {
  const { hostel, guest, offer } = await createOfferScenario(offerFields);
  const order = await createPendingOrder(guest, offer);
  const payment = await startPayment(server, guest, order);
  const getOrderStatus = async () =>
    (await fetchOrder(hostel.manager, order)).status;
  return { hostel, guest, offer, order, payment, getOrderStatus };
}

export async function listNotificationBodies(user) {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id));
  return rows.map((row) => row.body);
}
