import range from "lodash-es/range.js";
import sumBy from "lodash-es/sumBy.js";
import {
  addDays,
  addDuration,
  getInstant,
  getLocalDate,
} from "../../calendar.js";

export const MIN_RECOVERED_SCORE = 4;

const MAX_SERIES_POINT_COUNT = 10;

/**
 * Returns the `dayCount` days up to `now`, and the days before them.
 * The previous period ends at the same time of day, so an unfinished day is not compared with a whole one.
 */
export function getPeriods({ now, dayCount, timezone }) {
  function getPeriod(dayOffset) {
    const endDate = addDays(getLocalDate(now, timezone), dayOffset);
    const startDate = addDays(endDate, 1 - dayCount);
    return {
      startDate,
      endDate,
      startAt: getInstant({ date: startDate, timezone }),
      endAt: addDuration(now, { days: dayOffset }),
    };
  }

  return { current: getPeriod(0), previous: getPeriod(-dayCount) };
}

/** Splits a period into equal intervals and averages `dailyScores`, each `{ date, scoreSum, responseCount }`, in them. */
export function buildScoreSeries(
  dailyScores,
  { startDate: periodStartDate, dayCount },
) {
  const daysPerPoint = Math.ceil(dayCount / MAX_SERIES_POINT_COUNT);

  return range(0, dayCount, daysPerPoint).map((dayOffset) => {
    const startDate = addDays(periodStartDate, dayOffset);
    const endDate = addDays(startDate, daysPerPoint - 1);
    const days = dailyScores.filter(
      ({ date }) => date >= startDate && date <= endDate,
    );
    const responseCount = sumBy(days, "responseCount");
    const averageScore =
      responseCount > 0 ? sumBy(days, "scoreSum") / responseCount : null;
    return { startDate, endDate, responseCount, averageScore };
  });
}
