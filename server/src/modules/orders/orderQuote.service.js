import { getLocalDate } from "../../calendar.js";
import { getOwnActiveStay } from "../access/access.rules.js";
import { getHostelSummary } from "../hostels/hostels.service.js";
import {
  loadActiveOffer,
  loadCapacity,
} from "../offers/offerAvailability.service.js";
import {
  findNextAvailability,
  getServiceDateRange,
  listAvailability,
} from "../offers/offers.rules.js";
import { MAX_QUANTITY } from "../offers/offers.schemas.js";
import { evaluateDeals } from "./orderEligibility.service.js";
import { calculateAmountMinor } from "./orders.rules.js";

/** Returns the dates, deals and prices of a possible order. Reserves nothing. */
export async function getOrderQuote(
  context,
  { caller, stayId, offerId, quantity, serviceDate: requestedDate },
) {
  const { db, clock, paymentGateway } = context;
  const stay = getOwnActiveStay(caller, stayId);
  const today = getLocalDate(clock.now(), stay.timezone);
  const { kind, priceMinor } = await loadActiveOffer(db, {
    hostelId: stay.hostelId,
    offerId,
  });
  const { currency } = await getHostelSummary(context, stay);

  const dateRange = getServiceDateRange({ kind, stay, today });
  const capacity = await loadCapacity(context, db, {
    offerId,
    stayId,
    ...dateRange,
  });
  const availability = listAvailability(capacity, dateRange);
  const selectedAvailability =
    availability.find(({ date }) => date === requestedDate) ??
    findNextAvailability(capacity, dateRange);
  const serviceDate = selectedAvailability?.date ?? null;

  const evaluations = await evaluateDeals(db, {
    order: { stayId, offerId, quantity, serviceDate },
    today,
  });
  const deals = evaluations
    .filter(({ errorCode }) => !errorCode)
    .map(({ deal }) => ({
      ...deal,
      amountMinor: calculateAmountMinor({
        priceMinor,
        quantity,
        discountPct: deal.discountPct,
      }),
    }));

  return {
    availability,
    serviceDate,
    quantity,
    maxQuantity: MAX_QUANTITY,
    currency,
    subtotalMinor: calculateAmountMinor({ priceMinor, quantity }),
    deals,
    canPayOnline: Boolean(paymentGateway),
  };
}
