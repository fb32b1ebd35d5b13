import { sql } from "drizzle-orm";
import { equalsAny } from "../../db/conditions.js";
import { alerts, feedbackResponses } from "../../db/schema/feedback.js";
import { releaseClaimedAlerts } from "./alerts.service.js";

const ratingAnswers = sql`(
  select coalesce(jsonb_object_agg(key, value), '{}')
  from jsonb_each(${feedbackResponses.answers})
  where jsonb_typeof(value) = 'number'
)`;

/** Erases the guest's text and keeps their scores. Reopens the alerts that a staff member had claimed. */
export async function eraseUserData(context, tx, { userId, stayIds }) {
  await tx
    .update(feedbackResponses)
    .set({ answers: ratingAnswers })
    .where(equalsAny(feedbackResponses.stayId, stayIds));
  await tx
    .update(alerts)
    .set({
      comment: null,
      followUpComment: null,
      staffEmailDueAt: null,
      managerEmailDueAt: null,
    })
    .where(equalsAny(alerts.stayId, stayIds));
  await releaseClaimedAlerts(context, tx, { userId });
}
