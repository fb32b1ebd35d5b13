import { ValidationError } from "../../http/errors.js";

const LIMIT_FIELDS = ["offerId", "maxQuantity", "isSingleUse"];

/** A public deal needs no grant. */
export const isPublicDeal = (deal) =>
  deal.trigger === "manual" && !deal.isPrivate;

/** `today` is the calendar date in the hostel's time zone. */
export const isDealExpired = (deal, today) => today > deal.validUntil;

/** Without all three limits, a 100% deal would let one guest take the whole capacity of every offer. */
export function assertFullDiscountIsLimited(deal) {
  const missingFields = LIMIT_FIELDS.filter((field) => !deal[field]);
  if (
    deal.discountPct < 100 ||
    deal.forFutureBooking ||
    missingFields.length === 0
  ) {
    return;
  }

  const code = "DEAL_LIMIT_REQUIRED";
  throw new ValidationError(
    code,
    `discountPct=100 requires ${missingFields.join(", ")}`,
    Object.fromEntries(missingFields.map((field) => [field, [code]])),
  );
}

/** Returns the error code that says why `deal` does not apply to the order, or null when it applies. */
export function findDealErrorCode(deal, { offerId, quantity, today }) {
  if (deal.forFutureBooking) {
    return "DEAL_FOR_FUTURE_BOOKING";
  }
  if (isDealExpired(deal, today)) {
    return "DEAL_EXPIRED";
  }
  if (deal.offerId && deal.offerId !== offerId) {
    return "DEAL_OFFER_MISMATCH";
  }
  if (deal.maxQuantity && quantity > deal.maxQuantity) {
    return "DEAL_QUANTITY_EXCEEDED";
  }
  return null;
}
