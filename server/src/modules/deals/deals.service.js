import { and, eq, isNull, ne } from "drizzle-orm";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { deals } from "../../db/schema/deals.js";
import { offers } from "../../db/schema/offers.js";
import {
  acquireAdvisoryLock,
  runAfterCommit,
  runTransaction,
} from "../../db/transaction.js";
import { ConflictError, FieldError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getHostelRoom } from "../../realtime/rooms.js";
import {
  assertManagerAccess,
  assertStaffAccess,
} from "../access/access.rules.js";
import { assertFullDiscountIsLimited } from "./deals.rules.js";

// Bounds the lists of a stay's deals, which have no pages.
const MAX_DEAL_COUNT = 200;

export const dealFields = {
  id: deals.id,
  hostelId: deals.hostelId,
  title: deals.title,
  discountPct: deals.discountPct,
  code: deals.code,
  trigger: deals.trigger,
  validUntil: deals.validUntil,
  forFutureBooking: deals.forFutureBooking,
  isPrivate: deals.isPrivate,
  offerId: deals.offerId,
  offerTitle: offers.title,
  maxQuantity: deals.maxQuantity,
  isSingleUse: deals.isSingleUse,
  active: deals.active,
  createdAt: deals.createdAt,
};

const isHostelDeal = (hostelId) =>
  and(eq(deals.hostelId, hostelId), isNull(deals.deletedAt));

const selectDeals = (db) =>
  db
    .select(dealFields)
    .from(deals)
    .leftJoin(offers, eq(offers.id, deals.offerId));

const lockHostelDeals = (tx, hostelId) =>
  acquireAdvisoryLock(tx, `deals:${hostelId}`);

async function loadDeal(db, dealId) {
  const [deal] = await selectDeals(db).where(
    and(eq(deals.id, dealId), isNull(deals.deletedAt)),
  );
  if (!deal) {
    throw new NotFoundError(
      "DEAL_NOT_FOUND",
      `dealId=${dealId} does not exist`,
    );
  }
  return deal;
}

async function assertValidDeal(tx, deal) {
  const { id, hostelId, code, offerId } = deal;
  assertFullDiscountIsLimited(deal);

  const hasSameCode = and(
    isHostelDeal(hostelId),
    eq(deals.code, code),
    id && ne(deals.id, id),
  );
  if ((await tx.$count(deals, hasSameCode)) > 0) {
    throw new FieldError(
      "code",
      "DEAL_CODE_TAKEN",
      `code=${code} belongs to another deal`,
    );
  }

  const isOwnOffer = and(eq(offers.id, offerId), eq(offers.hostelId, hostelId));
  if (offerId && (await tx.$count(offers, isOwnOffer)) === 0) {
    throw new FieldError(
      "offerId",
      "OFFER_NOT_FOUND",
      `offerId=${offerId} is not an offer of hostelId=${hostelId}`,
    );
  }
}

function announceDealChange({ realtime }, tx, hostelId) {
  runAfterCommit(tx, () =>
    realtime.invalidateTags(getHostelRoom(hostelId), ["deals"]),
  );
}

export function createDeal(context, { caller, ...input }) {
  const { id, hostelId } = input;
  assertManagerAccess(caller, hostelId);

  return runTransaction(context.db, async (tx) => {
    const ownerCondition = and(
      eq(deals.hostelId, hostelId),
      eq(deals.createdBy, caller.userId),
    );
    if (await isRepeatedCreate(tx, { table: deals, id, ownerCondition })) {
      return loadDeal(tx, id);
    }

    await lockHostelDeals(tx, hostelId);
    await assertValidDeal(tx, input);
    if ((await tx.$count(deals, isHostelDeal(hostelId))) >= MAX_DEAL_COUNT) {
      throw new ConflictError(
        "DEAL_LIMIT_REACHED",
        `hostelId=${hostelId} has ${MAX_DEAL_COUNT} deals`,
        {
          maxCount: MAX_DEAL_COUNT,
        },
      );
    }

    const [deal] = await tx
      .insert(deals)
      .values({
        ...input,
        createdBy: caller.userId,
        createdAt: context.clock.now(),
      })
      .returning({ id: deals.id });
    announceDealChange(context, tx, hostelId);
    return loadDeal(tx, deal.id);
  });
}

export function updateDeal(context, { caller, dealId, changes }) {
  return runTransaction(context.db, async (tx) => {
    const { hostelId } = await loadDeal(tx, dealId);
    assertManagerAccess(caller, hostelId);

    // Two changes that are each valid could together leave a 100% deal without its limits.
    await lockHostelDeals(tx, hostelId);
    await assertValidDeal(tx, { ...(await loadDeal(tx, dealId)), ...changes });

    if (Object.keys(changes).length > 0) {
      await tx.update(deals).set(changes).where(eq(deals.id, dealId));
      announceDealChange(context, tx, hostelId);
    }
    return loadDeal(tx, dealId);
  });
}

export function deleteDeal(context, { caller, dealId }) {
  return runTransaction(context.db, async (tx) => {
    const { hostelId } = await loadDeal(tx, dealId);
    assertManagerAccess(caller, hostelId);

    await tx
      .update(deals)
      .set({ active: false, deletedAt: context.clock.now() })
      .where(eq(deals.id, dealId));
    announceDealChange(context, tx, hostelId);
  });
}

export function listDeals({ db }, { caller, hostelId, cursor, limit }) {
  assertStaffAccess(caller, hostelId);

  return selectPage(selectDeals(db), {
    where: isHostelDeal(hostelId),
    sortBy: { createdAt: deals.createdAt, id: deals.id },
    direction: "desc",
    cursor,
    limit,
  });
}
