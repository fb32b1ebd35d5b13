import { equalsAny } from "../../db/conditions.js";
import { orders } from "../../db/schema/orders.js";
import { failPendingOrders } from "./orderStatus.service.js";

/** Orders hold no personal data and remain. Unpaid ones are cancelled, so a late payment is refunded. */
export function eraseUserData(context, tx, { stayIds }) {
  return failPendingOrders(context, tx, {
    where: equalsAny(orders.stayId, stayIds),
    failureReason: "cancelled",
  });
}
