import { assertManagerAccess } from "../access/access.rules.js";
import {
  getRecoveryFigures,
  getSatisfactionFigures,
  listDailyScores,
  listQuestionScores,
} from "./feedbackFigures.js";
import { buildScoreSeries, getPeriods } from "./insights.rules.js";
import {
  getCheckInFigures,
  getReplyFigures,
  getSalesFigures,
  listBestSellers,
} from "./operationsFigures.js";

// The queries run one after another, so a request holds one pool connection at a time.
async function getPeriodFigures(db, period) {
  return {
    startDate: period.startDate,
    endDate: period.endDate,
    ...(await getSatisfactionFigures(db, period)),
    ...(await getRecoveryFigures(db, period)),
    ...(await getSalesFigures(db, period)),
    ...(await getCheckInFigures(db, period)),
    ...(await getReplyFigures(db, period)),
  };
}

export async function getInsights(
  { db, clock },
  { caller, hostelId, dayCount },
) {
  const { timezone } = assertManagerAccess(caller, hostelId);
  const periods = getPeriods({ now: clock.now(), dayCount, timezone });
  const currentPeriod = { ...periods.current, hostelId, timezone };
  const dailyScores = await listDailyScores(db, currentPeriod);

  return {
    current: await getPeriodFigures(db, currentPeriod),
    previous: await getPeriodFigures(db, { ...periods.previous, hostelId }),
    scoreSeries: buildScoreSeries(dailyScores, {
      startDate: currentPeriod.startDate,
      dayCount,
    }),
    questionScores: await listQuestionScores(db, currentPeriod),
    bestSellers: await listBestSellers(db, currentPeriod),
  };
}
