import { and, desc, eq, lte, sql } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";
import { bookings } from "../../db/schema/bookings.js";
import { pmsConnections, pmsSyncItems } from "../../db/schema/pms.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { enqueueJob, LOW_PRIORITY } from "../../jobs/jobQueue.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { assertStaffAccess } from "../access/access.rules.js";

function selectSyncItems(db) {
  return db
    .select({
      id: pmsSyncItems.id,
      hostelId: pmsSyncItems.hostelId,
      bookingId: pmsSyncItems.bookingId,
      reference: bookings.reference,
      surname: bookings.surname,
      eventType: pmsSyncItems.eventType,
      status: pmsSyncItems.status,
      attemptCount: pmsSyncItems.attemptCount,
      nextAttemptAt: pmsSyncItems.nextAttemptAt,
      lastErrorCode: pmsSyncItems.lastErrorCode,
      createdAt: pmsSyncItems.createdAt,
      syncedAt: pmsSyncItems.syncedAt,
    })
    .from(pmsSyncItems)
    .innerJoin(bookings, eq(bookings.id, pmsSyncItems.bookingId));
}

/** Returns a `pmsSync` select field: the status of the newest item for `sourceIdColumn`, or null. */
export function selectPmsSyncStatus(sourceIdColumn) {
  const newestItemStatus = new QueryBuilder()
    .select({ status: pmsSyncItems.status })
    .from(pmsSyncItems)
    .where(eq(pmsSyncItems.sourceId, sourceIdColumn))
    .orderBy(desc(pmsSyncItems.createdAt), desc(pmsSyncItems.eventType))
    .limit(1);
  return sql`${newestItemStatus}`;
}

function announceQueueChange({ realtime }, tx, hostelId) {
  runAfterCommit(tx, () =>
    realtime.invalidateTags(getStaffRoom(hostelId), ["pms"]),
  );
}

export function scheduleDelivery(context, tx, { itemId, runAt }) {
  return enqueueJob(context, tx, {
    name: "deliverPmsSyncItem",
    payload: { itemId },
    runAt,
    key: itemId,
    // The backlog of a PMS that times out must not delay alerts, refunds and emails.
    priority: LOW_PRIORITY,
  });
}

/**
 * Queues one event for the hostel's PMS. A second call with the same `sourceId` and `eventType` does nothing.
 * Delivery adds the booking's current `reference` and `pmsBookingId` to `data`.
 */
export async function enqueuePmsEvent(
  context,
  tx,
  { hostelId, bookingId, stayId, eventType, sourceId, data },
) {
  const now = context.clock.now();
  const encryptedPayload = context.keyring.encrypt(JSON.stringify(data));

  const [item] = await tx
    .insert(pmsSyncItems)
    .values({
      hostelId,
      bookingId,
      stayId,
      eventType,
      sourceId,
      encryptedPayload,
      createdAt: now,
      nextAttemptAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: pmsSyncItems.id });
  if (item) {
    await scheduleDelivery(context, tx, { itemId: item.id });
    announceQueueChange(context, tx, hostelId);
  }
}

/** Schedules the due items of every connected hostel, or only those of `hostelId`. */
export async function scheduleDueItems(context, { hostelId }) {
  const dueItems = await context.db
    .select({ id: pmsSyncItems.id })
    .from(pmsSyncItems)
    .innerJoin(
      pmsConnections,
      eq(pmsConnections.hostelId, pmsSyncItems.hostelId),
    )
    .where(
      and(
        eq(pmsSyncItems.status, "pending"),
        lte(pmsSyncItems.nextAttemptAt, context.clock.now()),
        hostelId && eq(pmsSyncItems.hostelId, hostelId),
      ),
    )
    .orderBy(pmsSyncItems.createdAt);

  for (const item of dueItems) {
    await scheduleDelivery(context, context.db, { itemId: item.id });
  }
}

export function listPmsSyncItems(
  { db },
  { caller, hostelId, status, cursor, limit },
) {
  assertStaffAccess(caller, hostelId);

  return selectPage(selectSyncItems(db), {
    where: and(
      eq(pmsSyncItems.hostelId, hostelId),
      status && eq(pmsSyncItems.status, status),
    ),
    sortBy: { createdAt: pmsSyncItems.createdAt, id: pmsSyncItems.id },
    direction: "desc",
    cursor,
    limit,
  });
}

async function loadSyncItem(db, itemId) {
  const [item] = await selectSyncItems(db).where(eq(pmsSyncItems.id, itemId));
  if (!item) {
    throw new NotFoundError(
      "PMS_SYNC_ITEM_NOT_FOUND",
      `itemId=${itemId} does not exist`,
    );
  }
  return item;
}

/** Gives a failed item a new series of attempts. An item in another status is returned unchanged. */
export function retryPmsSyncItem(context, { caller, itemId }) {
  return runTransaction(context.db, async (tx) => {
    const { hostelId } = await loadSyncItem(tx, itemId);
    assertStaffAccess(caller, hostelId);

    const { rowCount } = await tx
      .update(pmsSyncItems)
      .set({
        status: "pending",
        attemptCount: 0,
        lastErrorCode: null,
        nextAttemptAt: context.clock.now(),
      })
      .where(
        and(eq(pmsSyncItems.id, itemId), eq(pmsSyncItems.status, "failed")),
      );
    if (rowCount > 0) {
      await scheduleDelivery(context, tx, { itemId });
      announceQueueChange(context, tx, hostelId);
    }
    return loadSyncItem(tx, itemId);
  });
}
