import { buildOrder } from "../../../../test/builders/extras";
import { getOrderStage } from "./orderStage";

test.each([
  ["unpaid", { latestPayment: { status: "pending", submittedAt: null } }],
  ["declined", { latestPayment: { status: "declined" } }],
  ["refunding", { status: "paid", isRefundPending: true }],
  ["refunded", { status: "refunded" }],
  ["cancelled", { status: "refunded", amountMinor: 0 }],
  ["cancelled", { status: "failed" }],
])("the stage is %s for an order with %j", (expected, fields) => {
  expect(getOrderStage(buildOrder(fields))).toBe(expected);
});
