import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { replyTemplates } from "../../db/schema/requests.js";
import { acquireAdvisoryLock, runTransaction } from "../../db/transaction.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { assertStaffAccess } from "../access/access.rules.js";

// Equals the default page size, so one page holds them all.
const MAX_TEMPLATES_PER_HOSTEL = 50;

function selectTemplates(db) {
  const { id, hostelId, text, createdAt } = replyTemplates;
  return db.select({ id, hostelId, text, createdAt }).from(replyTemplates);
}

async function loadTemplate(db, templateId) {
  const [template] = await selectTemplates(db).where(
    eq(replyTemplates.id, templateId),
  );
  if (!template) {
    throw new NotFoundError(
      "REPLY_TEMPLATE_NOT_FOUND",
      `templateId=${templateId} does not exist`,
    );
  }
  return template;
}

export function listReplyTemplates(
  { db },
  { caller, hostelId, cursor, limit },
) {
  assertStaffAccess(caller, hostelId);

  return selectPage(selectTemplates(db), {
    where: eq(replyTemplates.hostelId, hostelId),
    sortBy: { createdAt: replyTemplates.createdAt, id: replyTemplates.id },
    cursor,
    limit,
  });
}

export function createReplyTemplate(
  { db, clock },
  { caller, id = randomUUID(), hostelId, text },
) {
  assertStaffAccess(caller, hostelId);
  const isInHostel = eq(replyTemplates.hostelId, hostelId);
  const ownerCondition = and(
    isInHostel,
    eq(replyTemplates.createdBy, caller.userId),
  );

  return runTransaction(db, async (tx) => {
    if (
      await isRepeatedCreate(tx, { table: replyTemplates, id, ownerCondition })
    ) {
      return loadTemplate(tx, id);
    }

    await acquireAdvisoryLock(tx, `replyTemplates:${hostelId}`);
    const templateCount = await tx.$count(replyTemplates, isInHostel);
    if (templateCount >= MAX_TEMPLATES_PER_HOSTEL) {
      throw new ConflictError(
        "TOO_MANY_REPLY_TEMPLATES",
        `hostelId=${hostelId} has ${templateCount} reply templates`,
      );
    }
    await tx.insert(replyTemplates).values({
      id,
      hostelId,
      text,
      createdBy: caller.userId,
      createdAt: clock.now(),
    });
    return loadTemplate(tx, id);
  });
}

export async function deleteReplyTemplate({ db }, { caller, templateId }) {
  const { hostelId } = await loadTemplate(db, templateId);
  assertStaffAccess(caller, hostelId);

  await db.delete(replyTemplates).where(eq(replyTemplates.id, templateId));
}
