import { t } from "i18next";
import { addDays, formatStayDate, getLocalDate } from "@utils/dates";
import { formatShortMoney } from "@utils/money";

export const OFFER_KINDS = ["tour", "upgrade", "late_checkout", "other"];

// The server allows a hostel no more offers than this, so one page holds them all.
export const OFFER_PAGE_SIZE = 200;

/** "$20", "$6.50" or "Free" */
export function formatOfferPrice({ priceMinor }, currency) {
  return priceMinor === 0
    ? t("offer.free")
    : formatShortMoney({ amountMinor: priceMinor, currency });
}

/** "2 people" for a tour, otherwise "Quantity 2" */
export function formatOrderQuantity({ offerKind, quantity }) {
  return offerKind === "tour"
    ? t("order.people", { count: quantity })
    : t("order.quantity", { quantity });
}

/** "4 left tomorrow", "Available today" or "Sold out" */
export function formatAvailability(
  { firstServiceDate, nextAvailability },
  timezone,
) {
  if (!nextAvailability) {
    return t(firstServiceDate ? "offer.soldOut" : "offer.noDates");
  }

  const { date, remainingCapacity } = nextAvailability;
  const today = getLocalDate(timezone);
  const dayNamesByDate = {
    [today]: t("offer.today"),
    [addDays(today, 1)]: t("offer.tomorrow"),
  };
  const day =
    dayNamesByDate[date] ?? t("offer.onDate", { date: formatStayDate(date) });

  return remainingCapacity === null
    ? t("offer.availableOn", { day })
    : t("offer.remainingOn", { count: remainingCapacity, day });
}
