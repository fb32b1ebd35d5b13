import { addDays } from "@utils/dates";
import { parseOptionalInteger } from "../Content/integerInput";

export const ANY_OFFER = "any";

const DEFAULT_VALIDITY_DAYS = 30;
const NO_LIMITS = { offerId: null, maxQuantity: null, isSingleUse: false };

/** The form offers `trigger` and `isPrivate` as one choice. */
export const DEAL_AUDIENCES = {
  public: { trigger: "manual", isPrivate: false },
  private: { trigger: "manual", isPrivate: true },
  on_checkin: { trigger: "on_checkin", isPrivate: false },
  on_checkout: { trigger: "on_checkout", isPrivate: false },
};

export function getDealAudience({ trigger, isPrivate }) {
  if (trigger !== "manual") {
    return trigger;
  }
  return isPrivate ? "private" : "public";
}

function buildNewDeal(today) {
  return {
    title: "",
    discountPct: 10,
    code: "",
    validUntil: addDays(today, DEFAULT_VALIDITY_DAYS),
    forFutureBooking: false,
    active: true,
    ...DEAL_AUDIENCES.public,
    ...NO_LIMITS,
  };
}

export function getDealFormValues(savedDeal, today) {
  const deal = savedDeal ?? buildNewDeal(today);
  const { title, code, validUntil, forFutureBooking, isSingleUse, active } =
    deal;

  return {
    title,
    code,
    validUntil,
    forFutureBooking,
    isSingleUse,
    active,
    audience: getDealAudience(deal),
    discountPct: String(deal.discountPct),
    offerId: deal.offerId ?? ANY_OFFER,
    maxQuantity: String(deal.maxQuantity ?? ""),
  };
}

export function parseDealFormValues({
  audience,
  discountPct,
  offerId,
  maxQuantity,
  ...fields
}) {
  return {
    ...fields,
    ...DEAL_AUDIENCES[audience],
    discountPct: Number(discountPct),
    offerId: offerId === ANY_OFFER ? null : offerId,
    maxQuantity: parseOptionalInteger(maxQuantity),
    ...(fields.forFutureBooking && NO_LIMITS),
  };
}
