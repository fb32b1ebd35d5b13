import { and, eq, sql } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import { defineBatchedQuery } from "../../db/batchedQuery.js";
import { buildJsonObject, selectJsonRows } from "../../db/json.js";
import { offers } from "../../db/schema/offers.js";
import {
  assertContentAccess,
  findActiveStay,
  getOwnActiveStay,
} from "../access/access.rules.js";
import { findNextAvailability, getServiceDateRange } from "./offers.rules.js";
import {
  createOfferNotFoundError,
  isHostelOffer,
  offerFields,
} from "./offers.service.js";

const isActiveOffer = (hostelId) =>
  and(isHostelOffer(hostelId), eq(offers.active, true));

/**
 * Returns a select field on `offers` that maps each date to its paid and reserved quantity.
 * The pending order of `stayId` is left out: it is the order being paid, or a new order replaces it.
 */
function selectReservedQuantities({ stayId, firstDate, lastDate, now }) {
  return sql`case when offers.daily_capacity is not null then (
    select coalesce(json_object_agg(service_date, quantity), '{}')
    from (
      select service_date, sum(quantity) as quantity
      from orders
      where offer_id = offers.id
        and service_date between ${firstDate} and ${lastDate}
        and (
          status = 'paid'
          or (status = 'pending' and capacity_reserved_until > ${now} and stay_id <> ${stayId})
        )
      group by service_date
    ) as reserved_dates
  ) end`;
}

const selectOfferPage = defineBatchedQuery({
  name: "select_offer_page",
  parameterTypes: {
    hostelId: "uuid",
    stayId: "uuid",
    firstDate: "date",
    lastDate: "date",
    now: "timestamptz",
    cursor: "uuid",
    rowLimit: "integer",
  },
  buildQuery(db, { hostelId, cursor, rowLimit, ...scope }) {
    const isAfterCursor = sql`(
      ${cursor} is null or (created_at, id) > (select created_at, id from offers where id = ${cursor})
    )`;

    return selectJsonRows(db, {
      offer: buildJsonObject(offerFields),
      reservedQuantities: selectReservedQuantities(scope),
    })
      .from(offers)
      .where(and(isActiveOffer(hostelId), isAfterCursor))
      .orderBy(offers.createdAt, offers.id)
      .limit(rowLimit);
  },
});

export async function loadActiveOffer(db, { hostelId, offerId }) {
  const [offer] = await db
    .select(offerFields)
    .from(offers)
    .where(and(eq(offers.id, offerId), isActiveOffer(hostelId)));
  if (!offer) {
    throw createOfferNotFoundError(offerId);
  }
  return offer;
}

/** Returns the `capacity` that the rules in offers.rules.js take. */
export async function loadCapacity({ clock }, tx, { offerId, ...scope }) {
  const [capacity] = await tx
    .select({
      dailyCapacity: offers.dailyCapacity,
      reservedQuantities: selectReservedQuantities({
        ...scope,
        now: clock.now(),
      }),
    })
    .from(offers)
    .where(eq(offers.id, offerId));
  return capacity;
}

function serializeOffer({ offer, reservedQuantities }, { stay, today }) {
  if (!stay || today > stay.departure) {
    return { firstServiceDate: null, nextAvailability: null, ...offer };
  }

  const { kind, dailyCapacity } = offer;
  const dateRange = getServiceDateRange({ kind, stay, today });
  return {
    firstServiceDate: dateRange.firstDate,
    nextAvailability: findNextAvailability(
      { dailyCapacity, reservedQuantities },
      dateRange,
    ),
    ...offer,
  };
}

/** Staff without a stay get the offers with no availability. */
export async function listOffers(
  { db, clock },
  { caller, hostelId, stayId, cursor, limit },
) {
  assertContentAccess(caller, hostelId);
  const stay = stayId
    ? getOwnActiveStay(caller, stayId)
    : findActiveStay(caller, hostelId);
  const now = clock.now();
  const today = stay && getLocalDate(now, stay.timezone);

  const rows = await selectOfferPage(db, {
    hostelId,
    stayId: stay?.id,
    firstDate: today,
    lastDate: stay?.departure,
    now,
    cursor,
    rowLimit: limit + 1,
  });

  const items = rows
    .slice(0, limit)
    .map((row) => serializeOffer(row, { stay, today }));
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : null };
}
