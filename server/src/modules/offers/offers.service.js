import { and, eq, isNull } from "drizzle-orm";
import { isRepeatedCreate } from "../../db/idempotency.js";
import { offers } from "../../db/schema/offers.js";
import { acquireAdvisoryLock, runTransaction } from "../../db/transaction.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import { getHostelRoom } from "../../realtime/rooms.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { assertContentImageExists } from "../images/images.service.js";

// Equals the largest page size, so the app loads a hostel's offers in one request.
const MAX_OFFER_COUNT = 200;

export const offerFields = {
  id: offers.id,
  hostelId: offers.hostelId,
  kind: offers.kind,
  title: offers.title,
  body: offers.body,
  imageUrl: offers.imageUrl,
  priceMinor: offers.priceMinor,
  dailyCapacity: offers.dailyCapacity,
  active: offers.active,
  featured: offers.featured,
};

export const isHostelOffer = (hostelId) =>
  and(eq(offers.hostelId, hostelId), isNull(offers.deletedAt));

export function createOfferNotFoundError(offerId) {
  return new NotFoundError(
    "OFFER_NOT_FOUND",
    `offerId=${offerId} is unknown, deleted or inactive`,
  );
}

async function loadOffer(db, offerId) {
  const [offer] = await db
    .select(offerFields)
    .from(offers)
    .where(and(eq(offers.id, offerId), isNull(offers.deletedAt)));
  if (!offer) {
    throw createOfferNotFoundError(offerId);
  }
  return offer;
}

function announceOfferChange({ realtime }, hostelId) {
  realtime.invalidateTags(getHostelRoom(hostelId), ["offers"]);
}

async function assertBelowOfferLimit(tx, hostelId) {
  await acquireAdvisoryLock(tx, `offers:${hostelId}`);
  if ((await tx.$count(offers, isHostelOffer(hostelId))) >= MAX_OFFER_COUNT) {
    throw new ConflictError(
      "OFFER_LIMIT_REACHED",
      `hostelId=${hostelId} has ${MAX_OFFER_COUNT} offers`,
      {
        maxCount: MAX_OFFER_COUNT,
      },
    );
  }
}

export async function createOffer(context, { caller, ...input }) {
  const { id, hostelId } = input;
  assertManagerAccess(caller, hostelId);
  await assertContentImageExists(context.db, input);

  const offer = await runTransaction(context.db, async (tx) => {
    const ownerCondition = and(
      eq(offers.hostelId, hostelId),
      eq(offers.createdBy, caller.userId),
    );
    if (await isRepeatedCreate(tx, { table: offers, id, ownerCondition })) {
      return loadOffer(tx, id);
    }

    await assertBelowOfferLimit(tx, hostelId);
    const [insertedOffer] = await tx
      .insert(offers)
      .values({
        ...input,
        createdBy: caller.userId,
        createdAt: context.clock.now(),
      })
      .returning(offerFields);
    return insertedOffer;
  });
  announceOfferChange(context, hostelId);
  return offer;
}

export async function updateOffer(context, { caller, offerId, changes }) {
  const { db } = context;
  const { hostelId } = await loadOffer(db, offerId);
  assertManagerAccess(caller, hostelId);
  await assertContentImageExists(db, { hostelId, imageUrl: changes.imageUrl });

  if (Object.keys(changes).length > 0) {
    await db.update(offers).set(changes).where(eq(offers.id, offerId));
    announceOfferChange(context, hostelId);
  }
  return loadOffer(db, offerId);
}

export async function deleteOffer(context, { caller, offerId }) {
  const { db, clock } = context;
  const { hostelId } = await loadOffer(db, offerId);
  assertManagerAccess(caller, hostelId);

  await db
    .update(offers)
    .set({ active: false, deletedAt: clock.now() })
    .where(eq(offers.id, offerId));
  announceOfferChange(context, hostelId);
}

export function listManagedOffers({ db }, { caller, hostelId, cursor, limit }) {
  assertManagerAccess(caller, hostelId);

  return selectPage(
    db.select({ ...offerFields, createdAt: offers.createdAt }).from(offers),
    {
      where: isHostelOffer(hostelId),
      sortBy: { createdAt: offers.createdAt, id: offers.id },
      direction: "desc",
      cursor,
      limit,
    },
  );
}
