import { t } from "i18next";
import { joinDetails } from "@utils/text";

function formatDealScope({ forFutureBooking, offerTitle }) {
  if (forFutureBooking) {
    return t("deal.forFutureBooking");
  }
  return offerTitle ?? t("deal.forAnyOffer");
}

/** "Rooftop breakfast · Up to 2 · One use" */
export function formatDealTerms(deal) {
  return joinDetails([
    formatDealScope(deal),
    deal.maxQuantity &&
      t("deal.maxQuantity", { maxQuantity: deal.maxQuantity }),
    deal.isSingleUse && t("deal.singleUse"),
  ]);
}
