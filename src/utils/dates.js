import { t } from "i18next";
import moment from "./moment";

// A calendar date is a "YYYY-MM-DD" string in the hostel's time zone. An instant is an ISO 8601 string.
const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";
const TYPED_DATE_FORMAT = "DD / MM / YYYY";

/** Returns the calendar date in `timezone` at `instant`, which defaults to now. */
export function getLocalDate(timezone, instant) {
  return moment(instant).tz(timezone).format(CALENDAR_DATE_FORMAT);
}

export function getLocalHour(timezone) {
  return moment().tz(timezone).hour();
}

/** Returns the instant at which clocks in `timezone` show `date` and `time` ("HH:mm"). */
export function getInstant({ date, time, timezone }) {
  return moment.tz(`${date}T${time}`, timezone).toISOString();
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, "days").format(CALENDAR_DATE_FORMAT);
}

export function countFullYears(startDate, endDate) {
  return moment.utc(endDate).diff(moment.utc(startDate), "years");
}

/** "Thu 14 Jan" */
export function formatStayDate(date) {
  return moment.utc(date).format(t("formats.weekdayDayMonth"));
}

/** "14 Jan" */
export function formatShortDate(date) {
  return moment.utc(date).format(t("formats.dayMonth"));
}

/** "3 May 1999" */
export function formatFullDate(date) {
  return moment.utc(date).format(t("formats.dayMonthYear"));
}

/** "14 to 17 Jan" or "30 Jan to 2 Feb" */
export function formatStayRange({ arrival, departure }) {
  const isOneMonth = moment.utc(arrival).isSame(moment.utc(departure), "month");
  const start = moment
    .utc(arrival)
    .format(t(isOneMonth ? "formats.day" : "formats.dayMonth"));
  return t("formats.range", { start, end: formatShortDate(departure) });
}

/** "Today", "Tomorrow", "Yesterday" or "Thu 14 Jan" */
export function formatRelativeDate(date, timezone) {
  const today = getLocalDate(timezone);
  const keysByDate = {
    [addDays(today, -1)]: "time.yesterday",
    [today]: "time.today",
    [addDays(today, 1)]: "time.tomorrow",
  };
  return keysByDate[date] ? t(keysByDate[date]) : formatStayDate(date);
}

/** "16:30" */
export function formatLocalTime(instant, timezone) {
  return moment(instant).tz(timezone).format("HH:mm");
}

/** "Today, 16:30" */
export function formatLocalDateTime(instant, timezone) {
  return `${formatRelativeDate(getLocalDate(timezone, instant), timezone)}, ${formatLocalTime(instant, timezone)}`;
}

/** "Just now", "12 min ago", "3 h ago" or "2 days ago" */
export function formatTimeAgo(instant, nowMs = Date.now()) {
  const elapsed = moment.duration(nowMs - Date.parse(instant));
  if (elapsed.asMinutes() < 1) {
    return t("time.justNow");
  }
  if (elapsed.asHours() < 1) {
    return t("time.minutesAgo", { count: elapsed.minutes() });
  }
  if (elapsed.asDays() < 1) {
    return t("time.hoursAgo", { count: elapsed.hours() });
  }
  return t("time.daysAgo", { count: Math.floor(elapsed.asDays()) });
}

/** "14:59", for less than an hour. */
export function formatCountdown(secondCount) {
  return moment.utc(secondCount * 1000).format("m:ss");
}

/** Converts "03 / 05 / 1999" to a calendar date. Returns null for an incomplete or impossible date. */
export function parseTypedDate(text) {
  const date = moment.utc(text, TYPED_DATE_FORMAT, true);
  return date.isValid() ? date.format(CALENDAR_DATE_FORMAT) : null;
}

export function formatTypedDate(date) {
  return moment.utc(date).format(TYPED_DATE_FORMAT);
}
