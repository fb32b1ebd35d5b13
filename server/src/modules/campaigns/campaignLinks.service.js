import { and, eq, gte, isNull, sql } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { campaigns } from "../../db/schema/campaigns.js";
import { deals } from "../../db/schema/deals.js";
import { offers } from "../../db/schema/offers.js";
import { FieldError } from "../../http/errors.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { publicDealCondition } from "../deals/deals.conditions.js";

const isLinkableOffer = and(eq(offers.active, true), isNull(offers.deletedAt));

// Any other deal needs a grant, which part of an audience would lack.
const isLinkableDeal = (date) =>
  and(
    publicDealCondition,
    eq(deals.active, true),
    isNull(deals.deletedAt),
    gte(deals.validUntil, date),
  );

/** Selects `fields` of campaigns with `offerId`, `dealId` and `linkTitle`, which are null for a link that is unavailable `today`. */
export function selectCampaignsWithLink(db, { fields, today }) {
  return db
    .select({
      ...fields,
      offerId: offers.id,
      dealId: deals.id,
      linkTitle: sql`coalesce(${offers.title}, ${deals.title})`,
    })
    .from(campaigns)
    .leftJoin(offers, and(eq(offers.id, campaigns.offerId), isLinkableOffer))
    .leftJoin(
      deals,
      and(eq(deals.id, campaigns.dealId), isLinkableDeal(today)),
    );
}

async function listLinkableContent(db, { hostelId, date }) {
  const selectTitles = (table, condition) =>
    db
      .select({ id: table.id, title: table.title })
      .from(table)
      .where(and(eq(table.hostelId, hostelId), condition))
      .orderBy(table.createdAt, table.id);

  return {
    offers: await selectTitles(offers, isLinkableOffer),
    deals: await selectTitles(deals, isLinkableDeal(date)),
  };
}

export function getCampaignLinkOptions({ db, clock }, { caller, hostelId }) {
  const { timezone } = assertManagerAccess(caller, hostelId);
  return listLinkableContent(db, {
    hostelId,
    date: getLocalDate(clock.now(), timezone),
  });
}

/** `date` is the calendar date on which the campaign is sent. */
export async function assertLinkAvailable(
  tx,
  { hostelId, date, offerId, dealId },
) {
  const content = await listLinkableContent(tx, { hostelId, date });

  if (offerId && !content.offers.some(({ id }) => id === offerId)) {
    throw new FieldError(
      "offerId",
      "CAMPAIGN_LINK_UNAVAILABLE",
      `offerId=${offerId} is not an active offer of the hostel`,
    );
  }
  if (dealId && !content.deals.some(({ id }) => id === dealId)) {
    throw new FieldError(
      "dealId",
      "CAMPAIGN_LINK_UNAVAILABLE",
      `dealId=${dealId} is not open to every guest on date=${date}`,
    );
  }
}
