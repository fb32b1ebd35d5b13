import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { addDays } from "../../src/calendar.js";
import { orders } from "../../src/db/schema/orders.js";

/** Returns what guests and staff do. `acknowledged` records each write that the server confirmed. */
export function createWorkload({ deployment, hostel, sender }) {
  const { sendRequest, sendPaymentEvent } = sender;
  const acknowledged = { orders: [], payments: [], messages: [], checkIns: [] };

  /** Returns the gateway's record of the payment, or null when `offer` is sold out. */
  async function startCheckout(guest, offer) {
    const order = await sendRequest(guest, {
      path: "/orders",
      input: {
        id: randomUUID(),
        stayId: guest.stay.id,
        offerId: offer.id,
        quantity: 1,
        serviceDate: addDays(guest.stay.booking.arrival, 2),
      },
      allowedErrorCode: "CAPACITY_EXCEEDED",
    });
    if (!order) {
      return null;
    }
    acknowledged.orders.push(order);

    const payment = await sendRequest(guest, {
      path: `/orders/${order.id}/payments`,
      input: { id: randomUUID() },
    });
    acknowledged.payments.push(payment);
    return deployment.paymentGateway.findPayment(payment.id);
  }

  /** The reservation expires while the guest is on the card page, so other guests can take its capacity. */
  async function startExpiredCheckout(guest, offer) {
    const payment = await startCheckout(guest, offer);
    await deployment.db
      .update(orders)
      .set({ capacityReservedUntil: new Date(0) })
      .where(eq(orders.id, payment.orderId));
    return payment;
  }

  /** The gateway delivers each event twice. */
  function chargeCard(payment) {
    return Promise.all([
      sendPaymentEvent("payment.succeeded", payment),
      sendPaymentEvent("payment.succeeded", payment),
    ]);
  }

  async function orderAndPay(guest, offer) {
    const payment = await startCheckout(guest, offer);
    if (payment) {
      await chargeCard(payment);
    }
  }

  async function sendMessage(user, threadId) {
    const message = await sendRequest(user, {
      path: `/threads/${threadId}/messages`,
      input: { id: randomUUID(), text: "Hello" },
    });
    acknowledged.messages.push(message);
  }

  async function sendChatMessages(guest) {
    await sendMessage(guest, guest.stay.hostelThreadId);
    await sendMessage(guest, guest.stay.staffThreadId);
    await sendMessage(guest, guest.stay.hostelThreadId);
  }

  async function completeCheckIn(guest) {
    const checkIn = await sendRequest(guest, {
      path: "/checkins",
      input: {
        id: randomUUID(),
        stayId: guest.stay.id,
        fullName: guest.displayName,
        birthDate: "1995-08-21",
        nationality: "DE",
        docType: "passport",
        docNumber: "C01X00T47",
        arrivalTime: "15:00",
        termsAccepted: true,
      },
    });
    // A repeated confirmation answers 409 when the first one committed.
    await sendRequest(hostel.manager, {
      path: `/checkins/${checkIn.id}/confirm`,
      allowedErrorCode: "CHECK_IN_ALREADY_REVIEWED",
    });
    acknowledged.checkIns.push(checkIn);
  }

  return {
    acknowledged,
    startExpiredCheckout,
    chargeCard,
    orderAndPay,
    sendChatMessages,
    completeCheckIn,
  };
}
