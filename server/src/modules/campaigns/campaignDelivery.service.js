import { and, eq, lte, sql } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { equalsAny } from "../../db/conditions.js";
import {
  campaignAudienceMembers,
  campaigns,
} from "../../db/schema/campaigns.js";
import { hostels } from "../../db/schema/hostels.js";
import { users } from "../../db/schema/users.js";
import { runAfterCommit, runTransaction } from "../../db/transaction.js";
import { enqueueJob } from "../../jobs/jobQueue.js";
import { getHostelRoom, getStaffRoom } from "../../realtime/rooms.js";
import {
  countFailedRecipients,
  sendBroadcast,
} from "../notifications/broadcasts.service.js";
import { insertNotifications } from "../notifications/pushDelivery.service.js";
import { resolveAudience } from "./campaignAudience.service.js";
import { selectCampaignsWithLink } from "./campaignLinks.service.js";
import { getFinalStatus, isOverdue } from "./campaigns.rules.js";

export const isCampaignDue = (now) =>
  and(eq(campaigns.status, "scheduled"), lte(campaigns.sendAt, now));

export function announceCampaignChange({ realtime }, tx, hostelId) {
  runAfterCommit(tx, () =>
    realtime.invalidateTags(getStaffRoom(hostelId), ["campaigns"]),
  );
}

export function invalidateAnnouncements({ realtime }, tx, hostelId) {
  runAfterCommit(tx, () =>
    realtime.invalidateTags(getHostelRoom(hostelId), [
      "announcements",
      "notifications",
    ]),
  );
}

export async function saveCampaignChanges(context, tx, { campaign, changes }) {
  await tx.update(campaigns).set(changes).where(eq(campaigns.id, campaign.id));
  announceCampaignChange(context, tx, campaign.hostelId);
}

export function enqueueCampaign(context, tx, { id, sendAt }) {
  return enqueueJob(context, tx, {
    name: "sendCampaign",
    payload: { campaignId: id },
    runAt: sendAt,
    key: id,
  });
}

export function enqueueDueCampaigns(context) {
  return runTransaction(context.db, async (tx) => {
    const dueCampaigns = await tx
      .select({ id: campaigns.id })
      .from(campaigns)
      .where(isCampaignDue(context.clock.now()));
    for (const campaign of dueCampaigns) {
      await enqueueCampaign(context, tx, campaign);
    }
  });
}

async function lockCampaign(tx, campaignId) {
  const [campaign] = await tx
    .select()
    .from(campaigns)
    .where(eq(campaigns.id, campaignId))
    .for("update");
  return campaign;
}

async function loadTarget(tx, { campaignId, today }) {
  const [{ offerId, dealId }] = await selectCampaignsWithLink(tx, {
    today,
  }).where(eq(campaigns.id, campaignId));
  if (offerId) {
    return { type: "offer", id: offerId };
  }
  return dealId
    ? { type: "deal", id: dealId }
    : { type: "campaign", id: campaignId };
}

function insertAudienceMembers(tx, { campaignId, userIds }) {
  // The row lock skips an account that is being deleted.
  const memberQuery = tx
    .select({
      userId: users.id,
      campaignId: sql`${campaignId}`.as("campaign_id"),
    })
    .from(users)
    .where(equalsAny(users.id, userIds))
    .for("key share");
  return tx.insert(campaignAudienceMembers).select(memberQuery);
}

/** Resolves the audience, and stores its announcement, notifications and queued deliveries. */
async function publishCampaign(context, tx, campaign) {
  const { id: campaignId, hostelId, audience, title, body } = campaign;
  const now = context.clock.now();
  const [{ timezone }] = await tx
    .select({ timezone: hostels.timezone })
    .from(hostels)
    .where(eq(hostels.id, hostelId));
  const target = await loadTarget(tx, {
    campaignId,
    today: getLocalDate(now, timezone),
  });
  const { memberIds, subscriberIds, skippedCount } = await resolveAudience(
    context,
    tx,
    { hostelId, timezone, audience },
  );

  await insertAudienceMembers(tx, { campaignId, userIds: memberIds });
  await insertNotifications(context, tx, {
    userIds: subscriberIds,
    content: {
      hostelId,
      kind: "campaign",
      title,
      body,
      target: { ...target, campaignId },
    },
    broadcastId: campaignId,
  });
  await saveCampaignChanges(context, tx, {
    campaign,
    changes: { startedAt: now, audienceCount: memberIds.length, skippedCount },
  });
  invalidateAnnouncements(context, tx, hostelId);
}

/** Returns whether the campaign has deliveries to send. The row lock lets only one runner publish it. */
function startCampaign(context, campaignId) {
  return runTransaction(context.db, async (tx) => {
    const campaign = await lockCampaign(tx, campaignId);
    if (campaign?.status !== "scheduled") {
      return false;
    }
    if (campaign.startedAt) {
      return true;
    }

    const now = context.clock.now();
    if (campaign.sendAt > now) {
      // The job runs early when this process's clock lags the database's or another process's.
      await enqueueCampaign(context, tx, campaign);
      return false;
    }
    if (isOverdue({ sendAt: campaign.sendAt, now })) {
      await saveCampaignChanges(context, tx, {
        campaign,
        changes: { status: "failed" },
      });
      return false;
    }

    await publishCampaign(context, tx, campaign);
    return true;
  });
}

/** Every runner counts again when it is done, so the last one stores the final result. */
function finishCampaign(context, campaignId) {
  return runTransaction(context.db, async (tx) => {
    const campaign = await lockCampaign(tx, campaignId);
    const failedCount = await countFailedRecipients(tx, campaignId);
    const status = getFinalStatus({ ...campaign, failedCount });

    await saveCampaignChanges(context, tx, {
      campaign,
      changes: { status, failedCount },
    });
  });
}

export async function sendCampaign(context, { campaignId }) {
  if (await startCampaign(context, campaignId)) {
    await sendBroadcast(context, campaignId);
    await finishCampaign(context, campaignId);
  }
}
