import { formatTypedAmount, parseTypedAmount } from "@utils/money";
import { parseOptionalInteger } from "../Content/integerInput";

const NEW_OFFER_VALUES = {
  imageUrl: null,
  kind: "tour",
  title: "",
  body: "",
  priceText: "",
  dailyCapacityText: "",
  featured: false,
  active: true,
};

export function getOfferFormValues(offer, currency) {
  if (!offer) {
    return NEW_OFFER_VALUES;
  }

  const { imageUrl, kind, title, body, featured, active } = offer;
  return {
    imageUrl,
    kind,
    title,
    body,
    featured,
    active,
    priceText: formatTypedAmount({ amountMinor: offer.priceMinor, currency }),
    dailyCapacityText: String(offer.dailyCapacity ?? ""),
  };
}

export function parseOfferFormValues(
  { priceText, dailyCapacityText, ...fields },
  currency,
) {
  return {
    ...fields,
    priceMinor: parseTypedAmount(priceText, currency),
    dailyCapacity: parseOptionalInteger(dailyCapacityText),
  };
}
