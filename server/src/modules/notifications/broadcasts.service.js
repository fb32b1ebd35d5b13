import { setTimeout } from "node:timers/promises";
import { and, eq, inArray, isNotNull, isNull, sql } from "drizzle-orm";
import { equalsAny } from "../../db/conditions.js";
import { campaignAudienceMembers } from "../../db/schema/campaigns.js";
import {
  notifications,
  pushDeliveries,
} from "../../db/schema/notifications.js";
import { sessions } from "../../db/schema/users.js";
import { notificationFields } from "./notificationList.service.js";
import { sendPush } from "./pushDelivery.service.js";

const BATCH_SIZE = 100;
// Back-to-back batches would delay every other socket event.
const BATCH_DELAY_MS = 25;

const hasStatus = (broadcastId, status) =>
  and(
    eq(pushDeliveries.broadcastId, broadcastId),
    eq(pushDeliveries.status, status),
  );

/**
 * Marks a batch as sent before it is sent, so neither a second runner nor a restart repeats a push.
 * If the process dies in between, the batch's phones fetch the notification as a missed one.
 */
async function claimDeliveries(db, broadcastId) {
  const batchQuery = db
    .select({ id: pushDeliveries.id })
    .from(pushDeliveries)
    .where(hasStatus(broadcastId, "queued"))
    .limit(BATCH_SIZE)
    .for("update", { skipLocked: true });
  const rows = await db
    .update(pushDeliveries)
    .set({ status: "sent" })
    .where(inArray(pushDeliveries.id, batchQuery))
    .returning({ id: pushDeliveries.id });
  return rows.map((row) => row.id);
}

async function sendDeliveries(context, deliveryIds) {
  const pushes = await context.db
    .select({
      ...notificationFields,
      deliveryId: pushDeliveries.id,
      pushToken: sessions.pushToken,
    })
    .from(pushDeliveries)
    .innerJoin(
      notifications,
      eq(notifications.id, pushDeliveries.notificationId),
    )
    .innerJoin(sessions, eq(sessions.id, pushDeliveries.sessionId))
    .where(
      and(
        equalsAny(pushDeliveries.id, deliveryIds),
        isNull(pushDeliveries.acknowledgedAt),
        isNotNull(sessions.pushToken),
      ),
    );

  const results = await Promise.all(
    pushes.map((push) => sendPush(context, push)),
  );

  const failedIds = pushes
    .filter((push, index) => !results[index])
    .map((push) => push.deliveryId);
  if (failedIds.length > 0) {
    await context.db
      .update(pushDeliveries)
      .set({ status: "failed" })
      .where(equalsAny(pushDeliveries.id, failedIds));
  }
}

/** Sends the queued deliveries of `broadcastId`. Several processes may run it at once. */
export async function sendBroadcast(context, broadcastId) {
  let deliveryIds = await claimDeliveries(context.db, broadcastId);
  while (deliveryIds.length > 0) {
    await sendDeliveries(context, deliveryIds);
    await setTimeout(BATCH_DELAY_MS);
    deliveryIds = await claimDeliveries(context.db, broadcastId);
  }
}

/** Counts the users for whom the delivery to every phone failed. */
export async function countFailedRecipients(db, broadcastId) {
  const rows = await db
    .select({ notificationId: pushDeliveries.notificationId })
    .from(pushDeliveries)
    .where(eq(pushDeliveries.broadcastId, broadcastId))
    .groupBy(pushDeliveries.notificationId)
    .having(sql`bool_and(${pushDeliveries.status} = 'failed')`);
  return rows.length;
}

export async function requeueFailedDeliveries(tx, broadcastId) {
  await tx
    .update(pushDeliveries)
    .set({ status: "queued" })
    .where(hasStatus(broadcastId, "failed"));
}

export async function deleteCampaignNotifications(tx, campaignId) {
  // `target` has no index, so the audience narrows the search.
  const memberQuery = tx
    .select({ userId: campaignAudienceMembers.userId })
    .from(campaignAudienceMembers)
    .where(eq(campaignAudienceMembers.campaignId, campaignId));
  await tx
    .delete(notifications)
    .where(
      and(
        inArray(notifications.userId, memberQuery),
        sql`${notifications.target} ->> 'campaignId' = ${campaignId}`,
      ),
    );
}
