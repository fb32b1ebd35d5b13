import axios from "axios";
import { Webhook } from "standardwebhooks";

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Returns the Standard Webhooks headers for the text `payload`. */
export function buildSignatureHeaders({ secret, webhookId, payload }) {
  // The receiver compares this timestamp with real time, so it does not come from the injected clock.
  const signedAt = new Date();
  return {
    "webhook-id": webhookId,
    "webhook-timestamp": String(Math.floor(signedAt.getTime() / 1000)),
    "webhook-signature": new Webhook(secret).sign(webhookId, signedAt, payload),
  };
}

/** POSTs `body` as signed JSON. Rejects with an AxiosError unless the status is 2xx. */
export async function postSignedJson({ url, secret, webhookId, body, agent }) {
  const payload = JSON.stringify(body);
  const response = await axios.post(url, payload, {
    headers: {
      "content-type": "application/json",
      ...buildSignatureHeaders({ secret, webhookId, payload }),
    },
    httpAgent: agent,
    httpsAgent: agent,
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MAX_RESPONSE_BYTES,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return response.data;
}
