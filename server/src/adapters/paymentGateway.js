import { z } from "zod";
import { ServiceUnavailableError } from "../http/errors.js";
import { postSignedJson } from "./signedRequest.js";

const Checkout = z.object({
  paymentRef: z.string().min(1).max(255),
  checkoutUrl: z.url({ protocol: /^https?$/ }),
});

function parseCheckout(responseBody) {
  const { success, data } = Checkout.safeParse(responseBody);
  if (!success) {
    throw new ServiceUnavailableError(
      "PAYMENT_GATEWAY_UNAVAILABLE",
      "POST /payments returned no valid paymentRef and checkoutUrl",
    );
  }
  return data;
}

/**
 * @typedef {object} PaymentGateway Results arrive as events on POST /webhooks/payments.
 * @property {(payment: object) => Promise<{ paymentRef: string, checkoutUrl: string }>} createPayment
 * @property {(refund: object) => Promise<void>} refundPayment Repeating a call has no further effect.
 *
 * @returns {PaymentGateway | null} Null when no gateway is configured.
 */
export function createHttpPaymentGateway({
  paymentGatewayUrl,
  paymentGatewaySecret,
}) {
  if (!paymentGatewayUrl) {
    return null;
  }

  async function postToGateway(path, webhookId, body) {
    try {
      return await postSignedJson({
        url: `${paymentGatewayUrl}${path}`,
        secret: paymentGatewaySecret,
        webhookId,
        body,
      });
    } catch (error) {
      throw new ServiceUnavailableError(
        "PAYMENT_GATEWAY_UNAVAILABLE",
        `POST ${path} failed: code=${error.code} status=${error.response?.status}`,
      );
    }
  }

  return {
    createPayment: (payment) =>
      postToGateway("/payments", `payment_${payment.paymentId}`, payment).then(
        parseCheckout,
      ),
    refundPayment: (refund) =>
      postToGateway("/refunds", `refund_${refund.paymentId}`, refund),
  };
}
