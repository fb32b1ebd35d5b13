import memoize from "lodash-es/memoize.js";
import { DateTime } from "luxon";

// A calendar date is a "YYYY-MM-DD" string. Such strings compare correctly with < and >.
// Arithmetic runs in UTC, where every day has 24 hours.
const parseCalendarDate = (date) => DateTime.fromISO(date, { zone: "utc" });

// The Swedish date format is "YYYY-MM-DD".
const getDateFormat = memoize(
  (timeZone) => new Intl.DateTimeFormat("sv-SE", { timeZone }),
);

/** Returns the calendar date of `instant` in `timezone`. */
export function getLocalDate(instant, timezone) {
  return getDateFormat(timezone).format(instant);
}

/** Returns the instant at which clocks in `timezone` show `date` and `time` ("HH:mm"). */
export function getInstant({ date, time = "00:00", timezone }) {
  return DateTime.fromISO(`${date}T${time}`, { zone: timezone }).toJSDate();
}

export function addDays(date, dayCount) {
  return parseCalendarDate(date).plus({ days: dayCount }).toISODate();
}

export function countDays(startDate, endDate) {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), "days")
    .days;
}

export function countFullYears(startDate, endDate) {
  return Math.floor(
    parseCalendarDate(endDate).diff(parseCalendarDate(startDate), "years")
      .years,
  );
}

/** `duration` is a Luxon duration object, such as `{ minutes: 15 }`. */
export function addDuration(instant, duration) {
  return DateTime.fromJSDate(instant, { zone: "utc" })
    .plus(duration)
    .toJSDate();
}
