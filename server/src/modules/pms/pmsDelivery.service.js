import { and, eq, exists, lte, ne } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { bookings } from "../../db/schema/bookings.js";
import { pmsConnections, pmsSyncItems } from "../../db/schema/pms.js";
import { runTransaction } from "../../db/transaction.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { findPmsConnection, sendPmsEvent } from "./pmsConnection.service.js";
import { scheduleDelivery } from "./pmsQueue.service.js";

const RETRY_DELAYS_MINUTES = [1, 5, 15, 60, 240];
// Longer than the adapter's timeout. If the process dies, the item is due again after this.
const LEASE_DURATION = { seconds: 30 };

/** Moves `nextAttemptAt` past the attempt, so that a concurrent job for the same item finds nothing due. */
async function leaseDueItem({ db, clock }, itemId) {
  const hostelConnection = db
    .select()
    .from(pmsConnections)
    .where(eq(pmsConnections.hostelId, pmsSyncItems.hostelId));

  const [item] = await db
    .update(pmsSyncItems)
    .set({ nextAttemptAt: addDuration(clock.now(), LEASE_DURATION) })
    .where(
      and(
        eq(pmsSyncItems.id, itemId),
        eq(pmsSyncItems.status, "pending"),
        lte(pmsSyncItems.nextAttemptAt, clock.now()),
        exists(hostelConnection),
      ),
    )
    .returning();
  return item;
}

async function buildEvent({ db, keyring }, item) {
  const [bookingIdentifiers] = await db
    .select({
      reference: bookings.reference,
      pmsBookingId: bookings.pmsBookingId,
    })
    .from(bookings)
    .where(eq(bookings.id, item.bookingId));

  const payload = JSON.parse(keyring.decrypt(item.encryptedPayload));
  return {
    type: item.eventType,
    timestamp: item.createdAt,
    data: { ...payload, ...bookingIdentifiers },
  };
}

function getAttemptOutcome({ attemptCount, errorCode, now }) {
  if (!errorCode) {
    return {
      status: "synced",
      syncedAt: now,
      nextAttemptAt: null,
      encryptedPayload: null,
    };
  }
  if (attemptCount > RETRY_DELAYS_MINUTES.length) {
    return { status: "failed", nextAttemptAt: null };
  }
  return {
    status: "pending",
    nextAttemptAt: addDuration(now, {
      minutes: RETRY_DELAYS_MINUTES[attemptCount - 1],
    }),
  };
}

/** Makes one attempt. While the hostel has no PMS connection, the item waits and uses no attempt. */
export async function deliverPmsSyncItem(context, { itemId }) {
  const item = await leaseDueItem(context, itemId);
  const connection = item && (await findPmsConnection(context, item.hostelId));
  if (!connection) {
    return;
  }

  const event = await buildEvent(context, item);
  const { errorCode } = await sendPmsEvent(context, {
    connection,
    eventId: item.id,
    event,
  });

  const attemptCount = item.attemptCount + 1;
  const outcome = getAttemptOutcome({
    attemptCount,
    errorCode,
    now: context.clock.now(),
  });
  await runTransaction(context.db, async (tx) => {
    // An attempt that outlasted its lease must not undo the success of a later one.
    await tx
      .update(pmsSyncItems)
      .set({ ...outcome, attemptCount, lastErrorCode: errorCode })
      .where(
        and(eq(pmsSyncItems.id, itemId), ne(pmsSyncItems.status, "synced")),
      );
    if (outcome.nextAttemptAt) {
      await scheduleDelivery(context, tx, {
        itemId,
        runAt: outcome.nextAttemptAt,
      });
    }
  });
  context.realtime.invalidateTags(getStaffRoom(item.hostelId), ["pms"]);
}
