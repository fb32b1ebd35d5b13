import { addDays, countDays } from "../../calendar.js";

const MAX_LISTED_DATE_COUNT = 90;

/** Returns the dates that `stay` can order for. The range is empty when `firstDate` is after `lastDate`. */
export function getServiceDateRange({ kind, stay, today }) {
  const earliestDate = kind === "late_checkout" ? stay.departure : stay.arrival;
  return {
    firstDate: today > earliestDate ? today : earliestDate,
    lastDate: stay.departure,
  };
}

/** `reservedQuantities` maps a date to the quantity that is paid or reserved. */
export function getAvailability({ dailyCapacity, reservedQuantities }, date) {
  if (dailyCapacity === null) {
    return { date, remainingCapacity: null };
  }
  // A manager can lower dailyCapacity below the quantity that is already sold.
  return {
    date,
    remainingCapacity: Math.max(
      0,
      dailyCapacity - (reservedQuantities[date] ?? 0),
    ),
  };
}

export function listAvailability(capacity, { firstDate, lastDate }) {
  const dateCount = Math.min(
    countDays(firstDate, lastDate) + 1,
    MAX_LISTED_DATE_COUNT,
  );
  return Array.from({ length: dateCount }, (item, index) =>
    getAvailability(capacity, addDays(firstDate, index)),
  );
}

export function findNextAvailability(capacity, { firstDate, lastDate }) {
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const availability = getAvailability(capacity, date);
    if (availability.remainingCapacity !== 0) {
      return availability;
    }
  }
  return null;
}
