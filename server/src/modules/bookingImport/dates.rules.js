import { DateTime, Info } from "luxon";
import { addDays } from "../../calendar.js";
import { foldKeyword } from "./text.rules.js";

export const DATE_ORDERS = ["dmy", "mdy"];

const MAX_DATE_LENGTH = 80;
const MONTH_LOCALES = ["en-US", "en-GB", "es", "pt", "fr", "de", "it", "nl"];
const MONTHS_BY_NAME = new Map(
  MONTH_LOCALES.flatMap((locale) => [
    Info.months("long", { locale }),
    Info.months("short", { locale }),
  ]).flatMap((names) =>
    names.map((name, index) => [foldKeyword(name), index + 1]),
  ),
);

// A time of day and whatever follows it, such as "T23:30:00Z" or " 2:00 PM".
const TIME_PATTERN = /[T\s]\d{1,2}[:h]\d{2}.*$/i;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
// A spreadsheet's date in a cell without a date format: days since SERIAL_DATE_EPOCH, from 2009 to 2064.
const SERIAL_DATE_PATTERN = /^[45]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_EPOCH = "1899-12-30";

function buildCalendarDate(yearText, month, day) {
  if (!/^(19|20)?\d{2}$/.test(yearText)) {
    return null;
  }
  const year = Number(yearText.padStart(4, "20"));
  return DateTime.utc(year, Number(month), Number(day)).toISODate();
}

/** Takes the last month name, because "mar" before it is Tuesday in Spanish and French. */
function findNamedMonth(text) {
  const words = text.match(/\p{L}+/gu) ?? [];
  return words
    .map((word) => MONTHS_BY_NAME.get(foldKeyword(word)))
    .findLast(Boolean);
}

function parseDateInOrder(text, dateOrder) {
  if (SERIAL_DATE_PATTERN.test(text)) {
    return addDays(SERIAL_DATE_EPOCH, parseInt(text, 10));
  }

  const numbers =
    text.replace(COMPACT_DATE_PATTERN, "$1-$2-$3").match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const isYearFirst = first?.length === 4;

  if (numbers.length === 3) {
    if (isYearFirst) {
      return buildCalendarDate(first, second, third);
    }
    return dateOrder === "dmy"
      ? buildCalendarDate(third, second, first)
      : buildCalendarDate(third, first, second);
  }

  const month = findNamedMonth(text);
  if (numbers.length === 2 && month) {
    return isYearFirst
      ? buildCalendarDate(first, month, second)
      : buildCalendarDate(second, month, first);
  }
  return null;
}

/**
 * Reads `text` day first and month first. A time of day and its offset are ignored.
 * @returns {{ dmy: string | null, mdy: string | null }} The calendar date in each order, or null where there is none.
 */
export function parseDate(text) {
  if (text.length > MAX_DATE_LENGTH) {
    return { dmy: null, mdy: null };
  }
  const dateText = text.replace(TIME_PATTERN, "");
  return {
    dmy: parseDateInOrder(dateText, "dmy"),
    mdy: parseDateInOrder(dateText, "mdy"),
  };
}

export function isAmbiguousDate({ dmy, mdy }) {
  return Boolean(dmy && mdy) && dmy !== mdy;
}

/** Returns the order that a date such as 14/03/2030 proves. Null when no date proves one, or dates prove both. */
export function detectDateOrder(parsedDates) {
  const hasDayFirstDate = parsedDates.some(({ dmy, mdy }) => dmy && !mdy);
  const hasMonthFirstDate = parsedDates.some(({ dmy, mdy }) => mdy && !dmy);
  if (hasDayFirstDate === hasMonthFirstDate) {
    return null;
  }
  return hasDayFirstDate ? "dmy" : "mdy";
}
