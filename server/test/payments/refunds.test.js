import { expect, test } from "vitest";
import { sendRefundRequest } from "../../src/modules/payments/refunds.service.js";
import {
  createPendingOrder,
  postOrder,
  startPayment,
} from "../factories/extras.js";
import { connectFakePms, createStaff } from "../factories/hostels.js";
import {
  createOfferScenario,
  createPaymentScenario,
  gateway,
  listNotificationBodies,
} from "../orders/scenario.js";
import { server } from "../support/testServer.js";

async function createRefundScenario(offerFields) {
  const scenario = await createPaymentScenario(offerFields);
  await gateway.sendEvent("payment.succeeded", scenario.payment);
  const requestRefund = (user = scenario.hostel.manager) =>
    user.post(`/orders/${scenario.order.id}/refund`);
  return { ...scenario, requestRefund };
}

test("a refund request leaves the order paid until the gateway's event", async () => {
  const { requestRefund } = await createRefundScenario();

  expect((await requestRefund()).body).toMatchObject({
    status: "paid",
    isRefundPending: true,
  });
});

test("the refund event sets refunded and sends a reversal to the PMS", async () => {
  const { hostel, payment, requestRefund, getOrderStatus } =
    await createRefundScenario();
  const pms = await connectFakePms(hostel);
  await requestRefund();

  await gateway.sendEvent("payment.refunded", payment);
  await server.runJobs();

  expect(await getOrderStatus()).toBe("refunded");
  expect(pms.events.map(({ type }) => type)).toEqual([
    "order.paid",
    "order.refunded",
  ]);
});

test("a refund frees the capacity", async () => {
  const { guest, offer, payment } = await createRefundScenario({
    dailyCapacity: 1,
  });

  await gateway.sendEvent("payment.refunded", payment);

  expect((await postOrder(guest, offer)).status).toBe(201);
});

test("the guest is told about a refund", async () => {
  const { guest, payment } = await createRefundScenario();

  await gateway.sendEvent("payment.refunded", payment);

  expect(await listNotificationBodies(guest)).toContain(
    "Walking tour: $20.00 is going back to your card.",
  );
});

test("requesting a refund twice asks the gateway once", async () => {
  const { requestRefund } = await createRefundScenario();
  await requestRefund();
  await server.runJobs();

  await requestRefund();
  await server.runJobs();

  expect(gateway.refunds).toHaveLength(1);
});

test("two concurrent jobs for one refund ask the gateway once", async () => {
  const { payment, requestRefund } = await createRefundScenario();
  await requestRefund();

  await Promise.all([
    sendRefundRequest(server.context, payment),
    sendRefundRequest(server.context, payment),
  ]);

  expect(gateway.refunds).toHaveLength(1);
});

test("staff cannot refund", async () => {
  const { hostel, requestRefund } = await createRefundScenario();

  expect((await requestRefund(await createStaff(hostel))).status).toBe(403);
});

test("a refund requested while the gateway is down is sent once it is back", async () => {
  const { payment, requestRefund } = await createRefundScenario();
  gateway.isDown = true;
  await requestRefund();
  await server.runJobs();

  gateway.isDown = false;
  await server.advanceTime({ minutes: 1 });
  await server.runCronJobs();

  expect(gateway.refunds.map((refund) => refund.paymentId)).toContain(
    payment.paymentId,
  );
});

test("refunding a duplicate payment leaves the order paid", async () => {
  const { guest, order, payment, getOrderStatus } =
    await createPaymentScenario();
  const duplicatePayment = await startPayment(server, guest, order);
  await gateway.sendEvent("payment.succeeded", payment);
  await gateway.sendEvent("payment.succeeded", duplicatePayment);
  await server.runJobs();

  await gateway.sendEvent("payment.refunded", duplicatePayment);

  expect(gateway.refunds).toMatchObject([
    { paymentId: duplicatePayment.paymentId },
  ]);
  expect(await getOrderStatus()).toBe("paid");
});

test("an order with a zero total is refunded without the gateway", async () => {
  const { hostel, guest, offer } = await createOfferScenario({ priceMinor: 0 });
  const order = await createPendingOrder(guest, offer);

  const response = await hostel.manager.post(`/orders/${order.id}/refund`);
  await server.runJobs();

  expect(response.body.status).toBe("refunded");
  expect(gateway.refunds).toEqual([]);
});
