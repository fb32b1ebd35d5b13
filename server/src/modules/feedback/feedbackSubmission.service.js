import { and, eq } from "drizzle-orm";
import isNil from "lodash-es/isNil.js";
import omitBy from "lodash-es/omitBy.js";
import { getLocalDate } from "../../calendar.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { feedbackForms, feedbackResponses } from "../../db/schema/feedback.js";
import { runTransaction } from "../../db/transaction.js";
import { ConflictError, FieldError, NotFoundError } from "../../http/errors.js";
import { getOwnActiveStay } from "../access/access.rules.js";
import { assertUserExists } from "../users/users.service.js";
import { openAlert } from "./alertDelivery.service.js";
import {
  findInvalidAnswerId,
  getComment,
  isUnhappyScore,
} from "./feedback.rules.js";
import { announceFeedbackChange } from "./feedbackChanges.js";
import { loadFeedbackResponse } from "./feedbackResponses.service.js";

/** The lock keeps the form from being deleted before the response references it. */
async function lockActiveForm(tx, { formId, hostelId }) {
  const [form] = await tx
    .select()
    .from(feedbackForms)
    .where(
      and(
        eq(feedbackForms.id, formId),
        eq(feedbackForms.hostelId, hostelId),
        eq(feedbackForms.active, true),
      ),
    )
    .for("key share");
  if (!form) {
    throw new NotFoundError(
      "FEEDBACK_FORM_NOT_FOUND",
      `formId=${formId} is not an active form of hostelId=${hostelId}`,
    );
  }
  return form;
}

async function insertResponse(
  { clock },
  tx,
  { id, stayId, form, overallScore, answers },
) {
  const { hostelId, trigger, questions } = form;
  const invalidAnswerId = findInvalidAnswerId({ questions, answers });
  if (invalidAnswerId) {
    throw new FieldError(
      `answers.${invalidAnswerId}`,
      "FEEDBACK_ANSWER_INVALID",
      `formId=${form.id} has no question with id=${invalidAnswerId} and the type of that answer`,
    );
  }

  const [response] = await tx
    .insert(feedbackResponses)
    .values({
      id,
      hostelId,
      stayId,
      formId: form.id,
      trigger,
      questions,
      answers,
      overallScore,
      unhappy: isUnhappyScore(overallScore),
      createdAt: clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!response) {
    throw new ConflictError(
      "FEEDBACK_ALREADY_SUBMITTED",
      `stayId=${stayId} has already answered formId=${form.id}`,
    );
  }
  return response;
}

export function submitFeedback(
  context,
  { caller, id, stayId, formId, overallScore, answers },
) {
  const { hostelId, timezone, arrival } = getOwnActiveStay(caller, stayId);
  if (getLocalDate(context.clock.now(), timezone) < arrival) {
    throw new ConflictError(
      "FEEDBACK_NOT_OPEN",
      `Feedback for stayId=${stayId} opens on arrival=${arrival}`,
    );
  }

  return runTransaction(context.db, async (tx) => {
    const ownerCondition = eq(feedbackResponses.stayId, stayId);
    if (
      await isRepeatedCreate(tx, {
        table: feedbackResponses,
        id,
        ownerCondition,
      })
    ) {
      return loadFeedbackResponse(tx, id);
    }

    const form = await lockActiveForm(tx, { formId, hostelId });
    const response = await insertResponse(context, tx, {
      id,
      stayId,
      form,
      overallScore,
      answers: omitBy(answers, isNil),
    });
    await assertUserExists(tx, caller.userId);
    if (response.unhappy) {
      await openAlert(context, tx, {
        guest: caller.user,
        hostelId,
        stayId,
        responseId: response.id,
        score: overallScore,
        comment: getComment(response),
      });
    }

    announceFeedbackChange(context, tx, { hostelId, stayId });
    return loadFeedbackResponse(tx, response.id);
  });
}
