import { and, desc, eq, isNull, notExists } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { equalsAny } from "../../db/conditions.js";
import {
  alerts,
  feedbackForms,
  feedbackResponses,
} from "../../db/schema/feedback.js";
import { stays } from "../../db/schema/stays.js";
import { getOwnActiveStay } from "../access/access.rules.js";
import { effectiveFollowUpScore } from "./alerts.sql.js";
import { getPromptAt, isCheckingOut } from "./feedback.rules.js";

/** Returns `{ stay, formId, trigger }` for each active form that a stay can still answer, mid-stay first. */
async function listUnansweredForms({ db, clock }, callerStays) {
  const activeStaysById = new Map(
    callerStays
      .filter((stay) => stay.accessStatus === "active")
      .map((stay) => [stay.id, stay]),
  );
  // Matching on the trigger keeps a newly activated form from asking the same guest again.
  const responseQuery = db
    .select({ id: feedbackResponses.id })
    .from(feedbackResponses)
    .where(
      and(
        eq(feedbackResponses.stayId, stays.id),
        eq(feedbackResponses.trigger, feedbackForms.trigger),
      ),
    );

  const rows = await db
    .select({
      stayId: stays.id,
      formId: feedbackForms.id,
      trigger: feedbackForms.trigger,
    })
    .from(stays)
    .innerJoin(feedbackForms, eq(feedbackForms.hostelId, stays.hostelId))
    .where(
      and(
        equalsAny(stays.id, [...activeStaysById.keys()]),
        eq(feedbackForms.active, true),
        notExists(responseQuery),
      ),
    )
    .orderBy(feedbackForms.trigger);

  return rows
    .map(({ stayId, ...form }) => ({
      ...form,
      stay: activeStaysById.get(stayId),
    }))
    .filter(
      ({ stay, trigger }) =>
        trigger === "checkout" || !isCheckingOut(stay, clock.now()),
    );
}

/**
 * Returns each prompt that is unanswered and has an active form. `promptAt` can be in the past.
 * @param {import("../access/access.rules.js").CallerStay[]} callerStays
 * @returns {Promise<{ stayId: string, hostelId: string, trigger: string, promptAt: Date }[]>}
 */
export async function listStayFeedbackPrompts(context, callerStays) {
  const forms = await listUnansweredForms(context, callerStays);

  return forms
    .map(({ stay, trigger }) => ({
      stayId: stay.id,
      hostelId: stay.hostelId,
      trigger,
      promptAt: getPromptAt(trigger, stay),
    }))
    .filter(({ promptAt }) => promptAt !== null);
}

/** Of several unanswered follow-up requests, the newest alert's is asked. */
async function findFollowUpAlertId(db, stayId) {
  const [alert] = await db
    .select({ id: alerts.id })
    .from(alerts)
    .where(
      and(
        eq(alerts.stayId, stayId),
        eq(alerts.isFollowUpRequested, true),
        isNull(effectiveFollowUpScore),
      ),
    )
    .orderBy(desc(alerts.createdAt))
    .limit(1);
  return alert?.id ?? null;
}

/** Returns what the guest can answer now: the forms, from arrival on, and a requested follow-up score. */
export async function listFeedbackPrompts(context, { caller, stayId }) {
  const stay = getOwnActiveStay(caller, stayId);
  const now = context.clock.now();
  const hasArrived = getLocalDate(now, stay.timezone) >= stay.arrival;

  const forms = hasArrived ? await listUnansweredForms(context, [stay]) : [];

  const items = forms.map(({ formId, trigger }) => {
    const promptAt = getPromptAt(trigger, stay);
    const isDue =
      isCheckingOut(stay, now) || (promptAt !== null && promptAt <= now);
    return { formId, trigger, promptAt, isDue };
  });
  return {
    items,
    nextCursor: null,
    followUpAlertId: await findFollowUpAlertId(context.db, stayId),
  };
}
