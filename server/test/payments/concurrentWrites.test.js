import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { orders, payments } from "../../src/db/schema/orders.js";
import { pmsSyncItems } from "../../src/db/schema/pms.js";
import { failPendingOrders } from "../../src/modules/orders/orderStatus.service.js";
import {
  createPendingOrder,
  fetchOrder,
  startPayment,
} from "../factories/extras.js";
import { createGuest } from "../factories/stays.js";
import { postPaymentEvent } from "../factories/webhooks.js";
import {
  createPaymentScenario,
  gateway,
  listNotificationBodies,
} from "../orders/scenario.js";
import {
  sendConcurrently,
  sendDuringWrite,
} from "../support/concurrentWrite.js";
import { server } from "../support/testServer.js";

const postSuccess = (payment) =>
  postPaymentEvent(server, "payment.succeeded", payment);

/** Pays with `payment`, and sends `request` while the event that refunds it has not committed. */
async function sendDuringRefundEvent(payment, request) {
  await postSuccess(payment);
  const [, response] = await sendConcurrently(server, {
    tables: [pmsSyncItems],
    requests: [postPaymentEvent(server, "payment.refunded", payment), request],
  });
  return response;
}

test("a success delivered twice at once pays the order once", async () => {
  const { guest, payment } = await createPaymentScenario();

  await sendConcurrently(server, {
    tables: [payments],
    requests: [postSuccess(payment), postSuccess(payment)],
  });

  expect(await listNotificationBodies(guest)).toEqual([
    "Walking tour: we received $20.00.",
  ]);
});

test("of two late payments at once for a capacity of 1, the second is refunded", async () => {
  const { hostel, offer, payment } = await createPaymentScenario({
    dailyCapacity: 1,
  });
  await server.advanceTime({ minutes: 16 });
  const otherGuest = await createGuest(hostel);
  const otherOrder = await createPendingOrder(otherGuest, offer);
  const otherPayment = await startPayment(server, otherGuest, otherOrder);
  await server.advanceTime({ minutes: 16 });

  await sendConcurrently(server, {
    tables: [payments],
    requests: [postSuccess(payment), postSuccess(otherPayment)],
  });
  await server.runJobs();

  expect(gateway.refunds).toMatchObject([
    { paymentId: otherPayment.paymentId },
  ]);
});

test("a success during the cancellation of its order is refunded", async () => {
  const { guest, order, payment } = await createPaymentScenario();

  await sendDuringWrite(server, {
    write: (tx) =>
      failPendingOrders(server.context, tx, {
        where: eq(orders.id, order.id),
        failureReason: "cancelled",
      }),
    request: postSuccess(payment),
  });

  expect(await fetchOrder(guest, order)).toMatchObject({
    status: "failed",
    latestPayment: { status: "refund_pending" },
  });
});

test("two payment attempts at once both start", async () => {
  const { guest, order } = await createPaymentScenario();
  const postAttempt = () => guest.post(`/orders/${order.id}/payments`);

  const responses = await sendConcurrently(server, {
    tables: [payments],
    requests: [postAttempt(), postAttempt()],
  });

  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
});

test("a refund request during the refund event starts no second refund", async () => {
  const { hostel, order, payment } = await createPaymentScenario();

  const response = await sendDuringRefundEvent(
    payment,
    hostel.manager.post(`/orders/${order.id}/refund`),
  );

  expect(response.body).toMatchObject({
    status: "refunded",
    isRefundPending: false,
  });
});

test("an order cannot be fulfilled during its refund event", async () => {
  const { hostel, order, payment } = await createPaymentScenario();

  const response = await sendDuringRefundEvent(
    payment,
    hostel.manager.put(`/orders/${order.id}/fulfillment`, {
      isFulfilled: true,
    }),
  );

  expect(response.body.code).toBe("ORDER_STATUS_CONFLICT");
});
