import { eq } from "drizzle-orm";
import { alerts } from "../../db/schema/feedback.js";
import { hostels } from "../../db/schema/hostels.js";
import { stays } from "../../db/schema/stays.js";
import { runTransaction } from "../../db/transaction.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { getOwnActiveStay } from "../access/access.rules.js";
import { assertUserExists } from "../users/users.service.js";
import { openAlert } from "./alertDelivery.service.js";
import { getReviewUrl, isUnhappyScore } from "./feedback.rules.js";
import { announceFeedbackChange } from "./feedbackChanges.js";

async function loadAlert(tx, alertId) {
  const [alert] = await tx.select().from(alerts).where(eq(alerts.id, alertId));
  if (!alert) {
    throw new NotFoundError(
      "ALERT_NOT_FOUND",
      `alertId=${alertId} does not exist`,
    );
  }
  return alert;
}

/** Serializes a stay's follow-up scores. A lock on the alert would deadlock with account deletion, which locks the stay first. */
function lockStay(tx, stayId) {
  return tx
    .select({ id: stays.id })
    .from(stays)
    .where(eq(stays.id, stayId))
    .for("no key update");
}

async function recordFollowUpScore(
  context,
  tx,
  { guest, alert, score, comment },
) {
  const { hostelId, stayId, responseId } = alert;

  await tx
    .update(alerts)
    .set({
      followUpScore: score,
      followUpComment: comment,
      followUpAt: context.clock.now(),
    })
    .where(eq(alerts.id, alert.id));
  if (isUnhappyScore(score)) {
    await openAlert(context, tx, {
      guest,
      hostelId,
      stayId,
      responseId,
      score,
      comment,
      isRepeat: true,
    });
  }
  announceFeedbackChange(context, tx, alert);
}

/** An unhappy `score` opens a new alert. A repeat with the same values gets the first result. */
export async function submitFollowUpScore(
  context,
  { caller, alertId, score, comment = null },
) {
  const { stayId } = await loadAlert(context.db, alertId);
  getOwnActiveStay(caller, stayId);

  return runTransaction(context.db, async (tx) => {
    await lockStay(tx, stayId);
    await assertUserExists(tx, caller.userId);
    const alert = await loadAlert(tx, alertId);
    if (!alert.isFollowUpRequested) {
      throw new ConflictError(
        "FEEDBACK_NOT_OPEN",
        `alertId=${alertId} has isFollowUpRequested=false`,
      );
    }

    if (alert.followUpScore === null) {
      await recordFollowUpScore(context, tx, {
        guest: caller.user,
        alert,
        score,
        comment,
      });
    } else if (
      alert.followUpScore !== score ||
      alert.followUpComment !== comment
    ) {
      throw new ConflictError(
        "FEEDBACK_ALREADY_SUBMITTED",
        `alertId=${alertId} has followUpScore=${alert.followUpScore}`,
      );
    }

    const [{ reviewUrl }] = await tx
      .select({ reviewUrl: hostels.reviewUrl })
      .from(hostels)
      .where(eq(hostels.id, alert.hostelId));
    return {
      responseId: alert.responseId,
      score,
      comment,
      unhappy: isUnhappyScore(score),
      reviewUrl: getReviewUrl({ score, reviewUrl }),
    };
  });
}
