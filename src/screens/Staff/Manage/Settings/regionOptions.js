import currencyCodes from "currency-codes";
import sortBy from "lodash/sortBy";
import { getCountryName } from "@utils/countries";
import moment from "@utils/moment";

function formatTimezone(timezone) {
  const city = timezone.split("/").pop().replace(/_/g, " ");
  return `${city} (GMT${moment.tz(timezone).format("Z")})`;
}

/** Returns SelectField options that a search finds by city or by country. */
export function listTimezoneOptions({ currentTimezone, language }) {
  const countryNamesByTimezone = { [currentTimezone]: [] };
  for (const countryCode of moment.tz.countries()) {
    for (const timezone of moment.tz.zonesForCountry(countryCode)) {
      countryNamesByTimezone[timezone] ??= [];
      countryNamesByTimezone[timezone].push(
        getCountryName(countryCode, language),
      );
    }
  }

  const options = Object.entries(countryNamesByTimezone).map(
    ([value, countryNames]) => {
      const label = formatTimezone(value);
      return { value, label, keywords: [label, ...countryNames].join(" ") };
    },
  );
  return sortBy(options, "label");
}

export const CURRENCY_OPTIONS = currencyCodes.data.map(
  ({ code, currency }) => ({
    value: code,
    label: `${code} · ${currency}`,
  }),
);
