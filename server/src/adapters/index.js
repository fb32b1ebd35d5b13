import { systemClock } from "./clock.js";
import { createSmtpMailer } from "./mailer.js";
import { createOidcProviders } from "./oidcProviders.js";
import { createHttpPaymentGateway } from "./paymentGateway.js";
import { createHttpPmsAdapter } from "./pmsAdapter.js";
import { createSocketPushSender } from "./pushSender.js";

/** Returns the production adapters in the shape that startServer takes. */
export function createAdapters(config) {
  return {
    clock: systemClock,
    mailer: createSmtpMailer(config),
    oidcProviders: createOidcProviders(config),
    pmsAdapter: createHttpPmsAdapter(config),
    paymentGateway: createHttpPaymentGateway(config),
    createPushSender: createSocketPushSender,
  };
}
