import { and, eq } from "drizzle-orm";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { feedbackForms } from "../../db/schema/feedback.js";
import {
  acquireAdvisoryLock,
  runAfterCommit,
  runTransaction,
} from "../../db/transaction.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getHostelRoom } from "../../realtime/rooms.js";
import {
  assertContentAccess,
  assertManagerAccess,
  findMembership,
} from "../access/access.rules.js";

const MAX_FORM_COUNT = 20;

const formFields = {
  id: feedbackForms.id,
  hostelId: feedbackForms.hostelId,
  trigger: feedbackForms.trigger,
  questions: feedbackForms.questions,
  active: feedbackForms.active,
  createdAt: feedbackForms.createdAt,
};

async function loadForm(tx, formId) {
  const [form] = await tx
    .select(formFields)
    .from(feedbackForms)
    .where(eq(feedbackForms.id, formId));
  if (!form) {
    throw new NotFoundError(
      "FEEDBACK_FORM_NOT_FOUND",
      `formId=${formId} does not exist`,
    );
  }
  return form;
}

/** Runs `callback(tx)` for a manager. The lock keeps two activations from leaving a trigger with two active forms. */
function runFormChange({ db, realtime }, { caller, hostelId }, callback) {
  assertManagerAccess(caller, hostelId);

  return runTransaction(db, async (tx) => {
    await acquireAdvisoryLock(tx, `feedbackForms:${hostelId}`);
    runAfterCommit(tx, () =>
      realtime.invalidateTags(getHostelRoom(hostelId), ["feedback"]),
    );
    return callback(tx);
  });
}

function deactivateForms(tx, { hostelId, trigger }) {
  return tx
    .update(feedbackForms)
    .set({ active: false })
    .where(
      and(
        eq(feedbackForms.hostelId, hostelId),
        eq(feedbackForms.trigger, trigger),
      ),
    );
}

/** A guest gets the active forms only. */
export function listFeedbackForms({ db }, { caller, hostelId, cursor, limit }) {
  assertContentAccess(caller, hostelId);
  const isVisible = findMembership(caller, hostelId)
    ? undefined
    : eq(feedbackForms.active, true);

  return selectPage(db.select(formFields).from(feedbackForms), {
    where: and(eq(feedbackForms.hostelId, hostelId), isVisible),
    sortBy: {
      trigger: feedbackForms.trigger,
      createdAt: feedbackForms.createdAt,
      id: feedbackForms.id,
    },
    cursor,
    limit,
  });
}

export function createFeedbackForm(context, { caller, ...fields }) {
  const { id, hostelId } = fields;
  const isHostelForm = eq(feedbackForms.hostelId, hostelId);

  return runFormChange(context, { caller, hostelId }, async (tx) => {
    if (
      await isRepeatedCreate(tx, {
        table: feedbackForms,
        id,
        ownerCondition: and(
          isHostelForm,
          eq(feedbackForms.createdBy, caller.userId),
        ),
      })
    ) {
      return loadForm(tx, id);
    }
    if ((await tx.$count(feedbackForms, isHostelForm)) >= MAX_FORM_COUNT) {
      throw new ConflictError(
        "FEEDBACK_FORM_LIMIT_REACHED",
        `hostelId=${hostelId} has maxFormCount=${MAX_FORM_COUNT} forms`,
        {
          maxFormCount: MAX_FORM_COUNT,
        },
      );
    }

    if (fields.active) {
      await deactivateForms(tx, fields);
    }
    const [form] = await tx
      .insert(feedbackForms)
      .values({
        ...fields,
        createdBy: caller.userId,
        createdAt: context.clock.now(),
      })
      .returning(formFields);
    return form;
  });
}

export async function updateFeedbackForm(context, { caller, formId, changes }) {
  const { hostelId } = await loadForm(context.db, formId);

  return runFormChange(context, { caller, hostelId }, async (tx) => {
    const form = { ...(await loadForm(tx, formId)), ...changes };
    const { trigger, questions, active } = form;

    if (active) {
      await deactivateForms(tx, form);
    }
    await tx
      .update(feedbackForms)
      .set({ trigger, questions, active })
      .where(eq(feedbackForms.id, formId));
    return form;
  });
}

export async function deleteFeedbackForm(context, { caller, formId }) {
  const { hostelId } = await loadForm(context.db, formId);

  await runFormChange(context, { caller, hostelId }, (tx) =>
    tx.delete(feedbackForms).where(eq(feedbackForms.id, formId)),
  );
}
