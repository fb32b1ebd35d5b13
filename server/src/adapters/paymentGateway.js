import { ServiceUnavailableError } from "../http/errors.js";
import { postSignedJson } from "./signedRequest.js";

/** Returns null when no gateway is configured. */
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
      postToGateway("/payments", `payment_${payment.paymentId}`, payment),
    refundPayment: (refund) =>
      postToGateway("/refunds", `refund_${refund.paymentId}`, refund),
  };
}
