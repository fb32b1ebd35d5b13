import { DateTime } from "luxon";

/** Returns "March 14, 2030" for "2030-03-14" in the locale "en". */
export function formatEmailDate(date, locale) {
  return DateTime.fromISO(date, { zone: "utc", locale }).toLocaleString(
    DateTime.DATE_FULL,
  );
}
