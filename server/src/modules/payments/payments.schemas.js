import { z } from "zod";
import { Id, requiredText } from "../../http/schemas.js";

export const PaymentInput = z.object({ id: Id.optional() });

export const PaymentAttempt = z
  .object({
    id: Id,
    checkoutUrl: z.string(),
    returnUrl: z.string().meta({
      description:
        "The checkout page redirects here when the guest has completed it.",
    }),
  })
  .meta({ id: "PaymentAttempt" });

export const PaymentEvent = z.object({
  type: z.enum(["payment.succeeded", "payment.declined", "payment.refunded"]),
  data: z.object({
    paymentId: Id,
    paymentRef: requiredText(255),
    amountMinor: z.int(),
    currency: z.string().length(3).toUpperCase(),
  }),
});
