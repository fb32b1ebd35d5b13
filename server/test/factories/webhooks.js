import { randomUUID } from "node:crypto";
import { buildSignatureHeaders } from "../../src/adapters/signedRequest.js";
import { createApiClient } from "./users.js";

// Unlike the methods of the fakes, these return a supertest request, which is sent when it is awaited.

function postWebhook(server, { path, secret, type, data }) {
  const payload = JSON.stringify({ type, timestamp: new Date(), data });
  return createApiClient(server)
    .post(path)
    .type("json")
    .set(buildSignatureHeaders({ secret, webhookId: randomUUID(), payload }))
    .send(payload);
}

export function postPaymentEvent(server, type, payment) {
  return postWebhook(server, {
    path: "/webhooks/payments",
    secret: server.context.config.paymentGatewaySecret,
    type,
    data: payment,
  });
}

/** `pms` is the result of connectFakePms. */
export function postPmsBookings(hostel, pms, bookings) {
  return postWebhook(hostel.server, {
    path: `/webhooks/pms/${hostel.id}`,
    secret: pms.secret,
    type: "bookings.updated",
    data: { bookings },
  });
}
