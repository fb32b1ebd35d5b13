import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";

const MAX_ATTEMPT_COUNT = 200;
const RETRY_DELAY_MS = 250;
// The app's timeout.
const REQUEST_TIMEOUT_MS = 15_000;

/** Repeats a request unchanged after a network error, a timeout or a 5xx status, as the app's retry and a gateway do. */
export function createRetryingSender(paymentGateway) {
  const counts = { attemptCount: 0, retryCount: 0 };
  const attemptEvents = new EventEmitter();

  async function retryUntilAnswered(description, sendAttempt) {
    for (let index = 0; index < MAX_ATTEMPT_COUNT; index += 1) {
      counts.attemptCount += 1;
      attemptEvents.emit(`attempt:${counts.attemptCount}`);

      const response = await sendAttempt().catch((error) => error.response);
      if (response?.status < 500) {
        return response;
      }
      counts.retryCount += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`${description} failed ${MAX_ATTEMPT_COUNT} times`);
  }

  /** Returns the response body, or null for `allowedErrorCode`. Throws on any other 4xx status. */
  async function sendRequest(
    user,
    { method = "post", path, input, allowedErrorCode },
  ) {
    const response = await retryUntilAnswered(`${method} ${path}`, () =>
      user[method](path, input).timeout(REQUEST_TIMEOUT_MS),
    );
    if (response.ok) {
      return response.body;
    }
    if (response.body.code === allowedErrorCode) {
      return null;
    }
    throw new Error(
      `${method} ${path} answered status=${response.status}: ${response.text}`,
    );
  }

  async function sendPaymentEvent(type, payment) {
    const { status } = await retryUntilAnswered(type, async () => {
      await paymentGateway.sendEvent(type, payment);
      return { status: 204 };
    });
    if (status !== 204) {
      throw new Error(
        `${type} for paymentId=${payment.paymentId} answered status=${status}`,
      );
    }
  }

  /** Resolves when `count` more attempts have started. */
  const waitForAttempts = (count) =>
    once(attemptEvents, `attempt:${counts.attemptCount + count}`);

  return { counts, sendRequest, sendPaymentEvent, waitForAttempts };
}
