import { and, eq, sql } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { campaigns } from "../../db/schema/campaigns.js";
import { runTransaction } from "../../db/transaction.js";
import { NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { assertManagerAccess } from "../access/access.rules.js";
import {
  deleteCampaignNotifications,
  requeueFailedDeliveries,
} from "../notifications/broadcasts.service.js";
import {
  announceCampaignChange,
  enqueueCampaign,
  invalidateAnnouncements,
  isCampaignDue,
  saveCampaignChanges,
} from "./campaignDelivery.service.js";
import {
  assertLinkAvailable,
  selectCampaignsWithLink,
} from "./campaignLinks.service.js";
import {
  assertNotStarted,
  assertRetryable,
  assertSendAtInRange,
  assertSendingFinished,
} from "./campaigns.rules.js";

const CAMPAIGNS_PER_HOSTEL = {
  name: "campaignsPerHostel",
  maxCount: 100,
  windowSeconds: 24 * 60 * 60,
};

function selectCampaigns({ clock }, db, timezone) {
  const now = clock.now();
  const fields = {
    id: campaigns.id,
    hostelId: campaigns.hostelId,
    title: campaigns.title,
    body: campaigns.body,
    audience: campaigns.audience,
    sendAt: campaigns.sendAt,
    status: campaigns.status,
    isSending: isCampaignDue(now),
    startedAt: campaigns.startedAt,
    withdrawnAt: campaigns.withdrawnAt,
    recipientCount: sql`${campaigns.audienceCount} - ${campaigns.skippedCount} - ${campaigns.failedCount}`,
    skippedCount: campaigns.skippedCount,
    failedCount: campaigns.failedCount,
  };
  return selectCampaignsWithLink(db, {
    fields,
    today: getLocalDate(now, timezone),
  });
}

async function loadCampaign(context, db, { id, timezone }) {
  const [campaign] = await selectCampaigns(context, db, timezone).where(
    eq(campaigns.id, id),
  );
  return campaign;
}

/** Returns the row with its hostel's `timezone`, for a manager of that hostel only. */
async function loadManagedCampaign(db, { caller, campaignId, locksRow }) {
  const query = db.select().from(campaigns).where(eq(campaigns.id, campaignId));
  const [campaign] = await (locksRow ? query.for("update") : query);
  if (!campaign) {
    throw new NotFoundError(
      "CAMPAIGN_NOT_FOUND",
      `campaignId=${campaignId} does not exist`,
    );
  }
  const { timezone } = assertManagerAccess(caller, campaign.hostelId);
  return { ...campaign, timezone };
}

/** The lock orders a manager's change against the start and the end of sending. */
const lockManagedCampaign = (tx, input) =>
  loadManagedCampaign(tx, { ...input, locksRow: true });

/** Checks `input` and returns its column values. Without `sendAt`, the campaign is due now. */
async function buildCampaignValues(
  { clock },
  tx,
  { hostelId, timezone, input },
) {
  const now = clock.now();
  const values = {
    offerId: null,
    dealId: null,
    ...input,
    sendAt: input.sendAt ?? now,
  };

  assertSendAtInRange({ sendAt: values.sendAt, now });
  await assertLinkAvailable(tx, {
    ...values,
    hostelId,
    date: getLocalDate(values.sendAt, timezone),
  });
  return values;
}

export function listCampaigns(context, { caller, hostelId, cursor, limit }) {
  const { timezone } = assertManagerAccess(caller, hostelId);
  return selectPage(selectCampaigns(context, context.db, timezone), {
    where: eq(campaigns.hostelId, hostelId),
    sortBy: { sendAt: campaigns.sendAt, id: campaigns.id },
    direction: "desc",
    cursor,
    limit,
  });
}

export async function getCampaign(context, { caller, campaignId }) {
  const campaign = await loadManagedCampaign(context.db, {
    caller,
    campaignId,
  });
  return loadCampaign(context, context.db, campaign);
}

export async function createCampaign(
  context,
  { caller, id, hostelId, ...input },
) {
  const { timezone } = assertManagerAccess(caller, hostelId);
  await context.rateLimiter.consume(CAMPAIGNS_PER_HOSTEL, hostelId);

  return runTransaction(context.db, async (tx) => {
    const ownerCondition = and(
      eq(campaigns.createdBy, caller.userId),
      eq(campaigns.hostelId, hostelId),
    );
    if (await isRepeatedCreate(tx, { table: campaigns, id, ownerCondition })) {
      return loadCampaign(context, tx, { id, timezone });
    }

    const values = await buildCampaignValues(context, tx, {
      hostelId,
      timezone,
      input,
    });
    const [campaign] = await tx
      .insert(campaigns)
      .values({
        ...values,
        id,
        hostelId,
        createdBy: caller.userId,
        createdAt: context.clock.now(),
      })
      .returning();
    await enqueueCampaign(context, tx, campaign);
    announceCampaignChange(context, tx, hostelId);
    return loadCampaign(context, tx, { id: campaign.id, timezone });
  });
}

export function updateCampaign(context, { caller, campaignId, ...input }) {
  return runTransaction(context.db, async (tx) => {
    const campaign = await lockManagedCampaign(tx, { caller, campaignId });
    assertNotStarted(campaign);

    const values = await buildCampaignValues(context, tx, {
      ...campaign,
      input,
    });
    await saveCampaignChanges(context, tx, {
      campaign,
      changes: { ...values, status: "scheduled" },
    });
    await enqueueCampaign(context, tx, {
      id: campaignId,
      sendAt: values.sendAt,
    });
    return loadCampaign(context, tx, campaign);
  });
}

export function cancelCampaign(context, { caller, campaignId }) {
  return runTransaction(context.db, async (tx) => {
    const campaign = await lockManagedCampaign(tx, { caller, campaignId });
    assertNotStarted(campaign);

    await tx.delete(campaigns).where(eq(campaigns.id, campaignId));
    announceCampaignChange(context, tx, campaign.hostelId);
  });
}

export function retryCampaign(context, { caller, campaignId }) {
  return runTransaction(context.db, async (tx) => {
    const campaign = await lockManagedCampaign(tx, { caller, campaignId });
    assertRetryable(campaign);

    await requeueFailedDeliveries(tx, campaignId);
    await saveCampaignChanges(context, tx, {
      campaign,
      changes: { status: "scheduled", sendAt: context.clock.now() },
    });
    await enqueueCampaign(context, tx, { id: campaignId });
    return loadCampaign(context, tx, campaign);
  });
}

export function withdrawCampaign(context, { caller, campaignId }) {
  return runTransaction(context.db, async (tx) => {
    const campaign = await lockManagedCampaign(tx, { caller, campaignId });
    assertSendingFinished(campaign);

    await deleteCampaignNotifications(tx, campaignId);
    await saveCampaignChanges(context, tx, {
      campaign,
      changes: { withdrawnAt: campaign.withdrawnAt ?? context.clock.now() },
    });
    invalidateAnnouncements(context, tx, campaign.hostelId);
    return loadCampaign(context, tx, campaign);
  });
}
