/**
 * Combines the status of an order with that of its latest payment.
 * @param {import("@api/generated/schema").Order} order
 */
export function getOrderStage({ status, isRefundPending, latestPayment }) {
  if (isRefundPending) {
    return "refunding";
  }
  if (status !== "pending") {
    return status;
  }
  if (latestPayment?.status === "declined") {
    return "declined";
  }
  return latestPayment?.status === "pending" && latestPayment.submittedAt
    ? "confirming"
    : "unpaid";
}
