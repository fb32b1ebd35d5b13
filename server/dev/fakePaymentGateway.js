import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { Eta } from "eta";
import express from "express";
import { postSignedJson } from "../src/adapters/signedRequest.js";
import { verifyWebhook } from "../src/http/webhookSignature.js";
import { formatMoney } from "../src/money.js";

const TEST_CARDS = {
  approved: "4242 4242 4242 4242",
  declined: "4000 0000 0000 0002",
};

const EVENT_DELAY_MS = 1000;
// A phone reaches the card page only on this computer's network address.
const HOST = process.env.FAKE_GATEWAY_HOST ?? "127.0.0.1";

const templates = new Eta({ views: import.meta.dirname });
const removeSpaces = (text) => text.replaceAll(" ", "");

/**
 * Starts the gateway side of the payment contract. `payments` and `refunds` record the accepted requests.
 * `isDown` makes it answer 503. While `sendsEvents` is false, only `sendEvent` delivers an event.
 * It awaits `beforeResponse()`, when set, before it accepts a request.
 */
export async function startFakePaymentGateway({ apiUrl }) {
  const secret = `whsec_${randomBytes(24).toString("base64")}`;
  const fake = { payments: [], refunds: [], isDown: false, sendsEvents: true };
  const timers = [];

  const findPayment = (paymentId) =>
    fake.payments.find((payment) => payment.paymentId === paymentId);

  function sendEvent(type, { paymentId, paymentRef, amountMinor, currency }) {
    return postSignedJson({
      url: `${apiUrl}/webhooks/payments`,
      secret,
      webhookId: randomUUID(),
      body: {
        type,
        timestamp: new Date(),
        data: { paymentId, paymentRef, amountMinor, currency },
      },
    });
  }

  function scheduleEvent(type, payment) {
    const logError = (error) =>
      console.error(
        `The fake gateway could not deliver ${type}: ${error.message}`,
      );
    if (fake.sendsEvents) {
      timers.push(
        setTimeout(
          () => sendEvent(type, payment).catch(logError),
          EVENT_DELAY_MS,
        ),
      );
    }
  }

  const acceptSignedRequest = [
    express.raw({ type: "application/json" }),
    async (request, response, next) => {
      request.body = verifyWebhook(request, secret);
      await fake.beforeResponse?.();
      return fake.isDown ? response.sendStatus(503) : next();
    },
  ];

  const app = express();
  app.post("/payments", acceptSignedRequest, ({ body, host }, response) => {
    // The reference holds the currency, because a refund can follow a restart of this fake.
    const paymentRef = `${body.currency}_${body.paymentId}`;
    fake.payments.push({ ...body, paymentRef });
    response.json({
      paymentRef,
      checkoutUrl: `http://${host}/checkout/${body.paymentId}`,
    });
  });
  app.post("/refunds", acceptSignedRequest, ({ body }, response) => {
    const [currency] = body.paymentRef.split("_");
    fake.refunds.push(body);
    scheduleEvent("payment.refunded", { ...body, currency });
    response.sendStatus(202);
  });
  app
    .route("/checkout/:paymentId")
    .all(({ params }, response, next) => {
      response.locals.payment = findPayment(params.paymentId);
      return response.locals.payment ? next() : response.sendStatus(404);
    })
    .get((request, response) => {
      const { description, amountMinor, currency } = response.locals.payment;
      const amount = formatMoney({ amountMinor, currency, locale: "en" });
      response.send(
        templates.render("fakeCheckoutPage", {
          description,
          amount,
          cards: TEST_CARDS,
        }),
      );
    })
    .post(express.urlencoded(), ({ body }, response) => {
      const { payment } = response.locals;
      const isApproved =
        removeSpaces(body.cardNumber) === removeSpaces(TEST_CARDS.approved);
      scheduleEvent(
        isApproved ? "payment.succeeded" : "payment.declined",
        payment,
      );
      response.redirect(303, payment.returnUrl);
    });

  const httpServer = app.listen(0, HOST);
  await once(httpServer, "listening");

  async function stop() {
    timers.forEach(clearTimeout);
    httpServer.close().closeAllConnections();
    await once(httpServer, "close");
  }

  const settings = {
    PAYMENT_GATEWAY_URL: `http://${HOST}:${httpServer.address().port}`,
    PAYMENT_GATEWAY_SECRET: secret,
  };
  return Object.assign(fake, { settings, findPayment, sendEvent, stop });
}
