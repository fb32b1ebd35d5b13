import { and, eq } from "drizzle-orm";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { tips } from "../../db/schema/tips.js";
import {
  acquireAdvisoryLock,
  runAfterCommit,
  runTransaction,
} from "../../db/transaction.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getHostelRoom } from "../../realtime/rooms.js";
import {
  assertContentAccess,
  assertManagerAccess,
} from "../access/access.rules.js";
import { assertContentImageExists } from "../images/images.service.js";
import { assertBelowTipLimit, assertCompletePosition } from "./tips.rules.js";

const tipFields = {
  id: tips.id,
  hostelId: tips.hostelId,
  category: tips.category,
  title: tips.title,
  body: tips.body,
  openingNotes: tips.openingNotes,
  imageUrl: tips.imageUrl,
  lat: tips.lat,
  lng: tips.lng,
  createdAt: tips.createdAt,
};

async function lockTip(tx, tipId) {
  const [tip] = await tx
    .select(tipFields)
    .from(tips)
    .where(eq(tips.id, tipId))
    .for("update");
  if (!tip) {
    throw new NotFoundError("TIP_NOT_FOUND", `tipId=${tipId} does not exist`);
  }
  return tip;
}

function announceTipChange({ realtime }, tx, hostelId) {
  runAfterCommit(tx, () =>
    realtime.invalidateTags(getHostelRoom(hostelId), ["tips"]),
  );
}

export function listTips({ db }, { caller, hostelId, cursor, limit }) {
  assertContentAccess(caller, hostelId);

  return selectPage(db.select(tipFields).from(tips), {
    where: eq(tips.hostelId, hostelId),
    sortBy: { createdAt: tips.createdAt, id: tips.id },
    direction: "desc",
    cursor,
    limit,
  });
}

export function createTip(context, { caller, ...fields }) {
  const { id, hostelId, imageUrl } = fields;
  assertManagerAccess(caller, hostelId);
  assertCompletePosition(fields);

  return runTransaction(context.db, async (tx) => {
    const isInHostel = eq(tips.hostelId, hostelId);
    const ownerCondition = and(isInHostel, eq(tips.createdBy, caller.userId));
    if (await isRepeatedCreate(tx, { table: tips, id, ownerCondition })) {
      return lockTip(tx, id);
    }

    // Without the lock, concurrent creates would read the same tipCount and exceed the limit.
    await acquireAdvisoryLock(tx, `tips:${hostelId}`);
    const tipCount = await tx.$count(tips, isInHostel);
    assertBelowTipLimit({ hostelId, tipCount });
    await assertContentImageExists(tx, { hostelId, imageUrl });

    const [tip] = await tx
      .insert(tips)
      .values({
        ...fields,
        createdBy: caller.userId,
        createdAt: context.clock.now(),
      })
      .returning(tipFields);
    announceTipChange(context, tx, hostelId);
    return tip;
  });
}

export function updateTip(context, { caller, tipId, changes }) {
  return runTransaction(context.db, async (tx) => {
    const { id, hostelId, createdAt, ...currentFields } = await lockTip(
      tx,
      tipId,
    );
    assertManagerAccess(caller, hostelId);

    const fields = { ...currentFields, ...changes };
    assertCompletePosition(fields);
    await assertContentImageExists(tx, {
      hostelId,
      imageUrl: changes.imageUrl,
    });

    const [tip] = await tx
      .update(tips)
      .set(fields)
      .where(eq(tips.id, id))
      .returning(tipFields);
    announceTipChange(context, tx, hostelId);
    return tip;
  });
}

export function deleteTip(context, { caller, tipId }) {
  return runTransaction(context.db, async (tx) => {
    const { hostelId } = await lockTip(tx, tipId);
    assertManagerAccess(caller, hostelId);

    await tx.delete(tips).where(eq(tips.id, tipId));
    announceTipChange(context, tx, hostelId);
  });
}
