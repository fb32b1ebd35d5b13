import {
  and,
  avg,
  between,
  count,
  desc,
  eq,
  exists,
  gt,
  gte,
  or,
  sql,
  sum,
} from "drizzle-orm";
import { alerts, feedbackResponses } from "../../db/schema/feedback.js";
import { MIN_RECOVERED_SCORE } from "./insights.rules.js";

function isResponseInPeriod({ hostelId, startAt, endAt }) {
  return and(
    eq(feedbackResponses.hostelId, hostelId),
    between(feedbackResponses.createdAt, startAt, endAt),
  );
}

export async function getSatisfactionFigures(db, period) {
  const [figures] = await db
    .select({
      responseCount: count(),
      averageScore: avg(feedbackResponses.overallScore).mapWith(Number),
      reviewOpenCount: count(feedbackResponses.reviewOpenedAt),
    })
    .from(feedbackResponses)
    .where(isResponseInPeriod(period));
  return figures;
}

export function listDailyScores(db, period) {
  return db
    .select({
      date: sql`(${feedbackResponses.createdAt} at time zone ${period.timezone})::date`.as(
        "date",
      ),
      scoreSum: sum(feedbackResponses.overallScore).mapWith(Number),
      responseCount: count(),
    })
    .from(feedbackResponses)
    .where(isResponseInPeriod(period))
    .groupBy(({ date }) => date);
}

/** Groups by label, so a question that is on both forms has one score. */
export function listQuestionScores(db, period) {
  const label = sql`question.label`;
  const rating = sql`${feedbackResponses.answers} ->> question.id`;
  const averageScore = avg(sql`(${rating})::int`).mapWith(Number);

  return db
    .select({ label, averageScore, answerCount: count() })
    .from(feedbackResponses)
    .crossJoin(
      sql`jsonb_to_recordset(${feedbackResponses.questions}) as question(id text, type text, label text)`,
    )
    .where(
      and(
        isResponseInPeriod(period),
        sql`question.type = 'rating' and ${rating} is not null`,
      ),
    )
    .groupBy(label)
    .orderBy(desc(averageScore), label);
}

/** A guest counts once, and is recovered when a good score followed their latest alert of the period. */
export async function getRecoveryFigures(db, { hostelId, startAt, endAt }) {
  const latestAlerts = db
    .selectDistinctOn([alerts.stayId], {
      stayId: alerts.stayId,
      createdAt: alerts.createdAt,
      followUpScore: alerts.followUpScore,
    })
    .from(alerts)
    .where(
      and(
        eq(alerts.hostelId, hostelId),
        between(alerts.createdAt, startAt, endAt),
      ),
    )
    .orderBy(alerts.stayId, desc(alerts.createdAt))
    .as("latest_alerts");
  const laterGoodResponses = db
    .select({ id: feedbackResponses.id })
    .from(feedbackResponses)
    .where(
      and(
        eq(feedbackResponses.stayId, latestAlerts.stayId),
        gt(feedbackResponses.createdAt, latestAlerts.createdAt),
        gte(feedbackResponses.overallScore, MIN_RECOVERED_SCORE),
      ),
    );
  const isRecovered = or(
    gte(latestAlerts.followUpScore, MIN_RECOVERED_SCORE),
    exists(laterGoodResponses),
  );

  const [figures] = await db
    .select({
      unhappyGuestCount: count(),
      recoveredGuestCount: sql`count(*) filter (where ${isRecovered})`.mapWith(
        Number,
      ),
    })
    .from(latestAlerts);
  return figures;
}
