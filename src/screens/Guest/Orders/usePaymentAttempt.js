import { useState } from "react";
import {
  useCreatePaymentAttemptMutation,
  useMarkPaymentSubmittedMutation,
} from "@api";
import { getOrderStage } from "@screens/common/Extras/orderStage";

/** Runs the payment sheet for `order`. The result comes only from the server, through the order. */
export function usePaymentAttempt(order) {
  const [createPaymentAttempt] = useCreatePaymentAttemptMutation();
  const [markPaymentSubmitted] = useMarkPaymentSubmittedMutation();
  const [attempt, setAttempt] = useState(null);
  const [submittedPaymentId, setSubmittedPaymentId] = useState(null);
  const [error, setError] = useState(null);

  async function startPayment() {
    setError(null);
    try {
      setAttempt(
        await createPaymentAttempt({ id: order.id, body: {} }).unwrap(),
      );
    } catch (apiError) {
      setError(apiError);
    }
  }

  function handleReturn() {
    // The server's record outlasts a restart. The local one covers a slow or failed request.
    markPaymentSubmitted({ id: attempt.id });
    setSubmittedPaymentId(attempt.id);
    setAttempt(null);
  }

  function handleLoadError() {
    setError({ code: "PAYMENT_GATEWAY_UNAVAILABLE" });
    setAttempt(null);
  }

  const { latestPayment } = order;
  const isSubmitted =
    latestPayment?.id === submittedPaymentId &&
    latestPayment.status === "pending";

  return {
    stage: isSubmitted ? "confirming" : getOrderStage(order),
    error,
    startPayment,
    sheetProps: attempt && {
      checkoutUrl: attempt.checkoutUrl,
      returnUrl: attempt.returnUrl,
      onReturn: handleReturn,
      onLoadError: handleLoadError,
      onClose: () => setAttempt(null),
    },
  };
}
