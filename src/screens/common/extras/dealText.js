import { t } from "i18next";
import { formatFullDate } from "@utils/dates";
import { joinDetails } from "@utils/text";

function formatDealScope({ forFutureBooking, offerTitle }) {
  if (forFutureBooking) {
    return t("deal.forFutureBooking");
  }
  return offerTitle ?? t("deal.forAnyOffer");
}

/** "Rooftop breakfast · Up to 2 · One use · Until 3 May 2030" */
export function formatDealTerms(deal) {
  return joinDetails([
    formatDealScope(deal),
    deal.maxQuantity &&
      t("deal.maxQuantity", { maxQuantity: deal.maxQuantity }),
    deal.isSingleUse && t("deal.singleUse"),
    t("deal.validUntil", { date: formatFullDate(deal.validUntil) }),
  ]);
}
