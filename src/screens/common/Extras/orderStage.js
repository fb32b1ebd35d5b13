/**
 * Combines the status of an order with that of its latest payment.
 * @param {import("@api/generated/schema").Order} order
 */
export function getOrderStage({
  status,
  amountMinor,
  isRefundPending,
  latestPayment,
}) {
  if (isRefundPending) {
    return "refunding";
  }
  // The refund of a free order moves no money.
  if (status === "failed" || (status === "refunded" && amountMinor === 0)) {
    return "cancelled";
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
