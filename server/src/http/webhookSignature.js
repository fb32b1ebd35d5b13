import { Webhook, WebhookVerificationError } from "standardwebhooks";
import { ApiError, ForbiddenError } from "./errors.js";

/** Returns the JSON body of `request` when `secret` verifies its Standard Webhooks signature. */
export function verifyWebhook(request, secret) {
  const signatureError = new ForbiddenError(
    "SIGNATURE_INVALID",
    "webhook-id, webhook-timestamp or webhook-signature is missing, stale or invalid",
  );
  if (!secret) {
    throw signatureError;
  }

  try {
    return new Webhook(secret).verify(request.body ?? "", request.headers);
  } catch (error) {
    if (error instanceof WebhookVerificationError) {
      throw signatureError;
    }
    throw new ApiError(
      400,
      "MALFORMED_REQUEST",
      "The webhook body is not JSON",
    );
  }
}
