import { sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { alerts, feedbackResponses } from "../../db/schema/feedback.js";

const otherAlerts = alias(alerts, "other_alerts");

const nextScoreSubquery = sql`
  select scores.score from (
    select ${feedbackResponses.overallScore}, ${feedbackResponses.createdAt}
    from ${feedbackResponses} where ${feedbackResponses.stayId} = ${alerts.stayId}
    union all
    select ${otherAlerts.followUpScore}, ${otherAlerts.followUpAt}
    from ${alerts} as ${otherAlerts} where ${otherAlerts.stayId} = ${alerts.stayId}
  ) as scores (score, sent_at)
  where ${alerts.isFollowUpRequested} and scores.sent_at > ${alerts.resolvedAt}
  order by scores.sent_at limit 1
`;

/** The answer to an alert's follow-up request: its own `followUpScore`, or else the next score that the guest sent anywhere. */
export const effectiveFollowUpScore = sql`coalesce(${alerts.followUpScore}, (${nextScoreSubquery}))`;
