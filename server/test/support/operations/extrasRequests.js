import { addDays } from "../../../src/calendar.js";
import {
  createDeal,
  createOffer,
  createPaidOrder,
  createPendingOrder,
  startPayment,
} from "../../factories/extras.js";
import { generateReference } from "../../factories/stays.js";
import { getResponseBody } from "../../factories/users.js";
import {
  buildEmptyRequest,
  buildGuestHostelQuery,
  buildStayQuery,
  defineGuestRequest,
  defineListRequest,
  defineStaffRequest,
} from "./scenario.js";

const SERVICE_DATE = "2030-03-14";

const addOffer = ({ hostel }) => createOffer(hostel, { dailyCapacity: 20 });
const addDeal = ({ hostel }) => createDeal(hostel);

async function addPendingOrder(scenario) {
  return createPendingOrder(scenario.guest, await addOffer(scenario));
}

async function addPaidOrder(scenario, serviceDate = SERVICE_DATE) {
  const { server, guest } = scenario;
  return createPaidOrder(server, {
    guest,
    offer: await addOffer(scenario),
    serviceDate,
  });
}

/** Each order of the guest gets the next date of their stay. */
async function addOrderDay(scenario) {
  const { items } = await getResponseBody(scenario.guest.get("/orders"));
  return addPaidOrder(scenario, addDays(SERVICE_DATE, items.length));
}

async function addPayment(scenario) {
  return startPayment(
    scenario.server,
    scenario.guest,
    await addPendingOrder(scenario),
  );
}

async function buildOrderFields(scenario) {
  const offer = await addOffer(scenario);
  return {
    stayId: scenario.stayId,
    offerId: offer.id,
    quantity: 2,
    serviceDate: SERVICE_DATE,
  };
}

export const extrasRequests = {
  listOffers: defineListRequest(addOffer, buildGuestHostelQuery),
  listManagedOffers: defineListRequest(addOffer),
  createOffer: ({ hostelId }) => ({
    body: { hostelId, kind: "tour", title: "Kayak trip", priceMinor: 3500 },
  }),
  updateOffer: defineStaffRequest(addOffer, { priceMinor: 2500 }),
  deleteOffer: defineStaffRequest(addOffer),

  listDeals: defineListRequest(addDeal),
  createDeal: ({ hostelId }) => ({
    body: {
      hostelId,
      title: "Spring deal",
      discountPct: 15,
      code: generateReference(),
      validUntil: "2030-06-30",
    },
  }),
  updateDeal: defineStaffRequest(addDeal, { discountPct: 20 }),
  deleteDeal: defineStaffRequest(addDeal),
  listStayDeals: defineListRequest(addDeal, buildEmptyRequest),
  listGrantableDeals: defineListRequest(addDeal, ({ stayId }) => ({
    params: { id: stayId },
  })),
  async grantDeal({ hostel, stayId }) {
    const deal = await createDeal(hostel, { isPrivate: true });
    return { body: { stayId, dealId: deal.id } };
  },

  getOrderQuote: defineListRequest(addDeal, async (scenario) => ({
    user: scenario.guest,
    query: await buildOrderFields(scenario),
  })),
  createPendingOrder: async (scenario) => ({
    user: scenario.guest,
    body: await buildOrderFields(scenario),
  }),
  listOrders: defineListRequest(addPendingOrder, buildStayQuery),
  getOrder: defineGuestRequest(addPaidOrder),
  cancelUnpaidOrder: defineGuestRequest(addPendingOrder),

  listOrderDays: defineListRequest(addOrderDay),
  listStaffOrders: defineListRequest(addPaidOrder, ({ hostelId }) => ({
    query: { hostelId, serviceDate: SERVICE_DATE },
  })),
  getStaffOrder: defineStaffRequest(addPaidOrder),
  setOrderFulfillment: defineStaffRequest(addPaidOrder, { isFulfilled: true }),
  requestOrderRefund: defineStaffRequest(addPaidOrder),

  createPaymentAttempt: defineGuestRequest(addPendingOrder),
  async markPaymentSubmitted(scenario) {
    const { paymentId } = await addPayment(scenario);
    return { user: scenario.guest, params: { id: paymentId } };
  },
  receivePaymentReturn: () => ({}),
  async receivePaymentEvent(scenario) {
    const { paymentId, paymentRef, amountMinor, currency } =
      await addPayment(scenario);
    return {
      webhookSecret: scenario.server.context.config.paymentGatewaySecret,
      body: {
        type: "payment.succeeded",
        data: { paymentId, paymentRef, amountMinor, currency },
      },
    };
  },
};
