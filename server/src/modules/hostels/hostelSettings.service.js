import { and, arrayContains, eq, not, sql } from "drizzle-orm";
import { hostels } from "../../db/schema/hostels.js";
import { orders } from "../../db/schema/orders.js";
import { runTransaction } from "../../db/transaction.js";
import { FieldError } from "../../http/errors.js";
import { getHostelRoom } from "../../realtime/rooms.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { assertContentImageExists } from "../images/images.service.js";
import { getHostel } from "./hostels.service.js";

async function hasOrders(db, hostelId) {
  const rows = await db
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.hostelId, hostelId))
    .limit(1);
  return rows.length > 0;
}

async function assertCurrencyAllowed(tx, { hostelId, currency }) {
  // This lock waits for an order whose insert has not committed yet.
  const [hostel] = await tx
    .select({ currency: hostels.currency })
    .from(hostels)
    .where(eq(hostels.id, hostelId))
    .for("update");

  if (currency !== hostel.currency && (await hasOrders(tx, hostelId))) {
    throw new FieldError(
      "currency",
      "CURRENCY_LOCKED",
      `hostelId=${hostelId} has orders in currency=${hostel.currency}`,
    );
  }
}

export async function getHostelSettings(context, { caller, hostelId }) {
  assertManagerAccess(caller, hostelId);

  const [hostel, isCurrencyLocked] = await Promise.all([
    getHostel(context, { caller, hostelId }),
    hasOrders(context.db, hostelId),
  ]);
  return { ...hostel, isCurrencyLocked };
}

export async function updateHostel(context, { caller, hostelId, changes }) {
  assertManagerAccess(caller, hostelId);

  await runTransaction(context.db, async (tx) => {
    await assertContentImageExists(tx, {
      hostelId,
      imageUrl: changes.coverImageUrl,
      field: "coverImageUrl",
    });
    if (changes.currency) {
      await assertCurrencyAllowed(tx, { hostelId, currency: changes.currency });
    }
    if (Object.keys(changes).length > 0) {
      await tx.update(hostels).set(changes).where(eq(hostels.id, hostelId));
    }
  });

  context.realtime.invalidateTags(getHostelRoom(hostelId), ["hostels", "me"]);
  return getHostelSettings(context, { caller, hostelId });
}

/** `field` names the hostel's list of completed or of skipped steps. */
async function appendSetupStep({ db }, { caller, hostelId, stepName, field }) {
  assertManagerAccess(caller, hostelId);

  await db
    .update(hostels)
    .set({ [field]: sql`array_append(${hostels[field]}, ${stepName})` })
    .where(
      and(
        eq(hostels.id, hostelId),
        not(arrayContains(hostels[field], [stepName])),
      ),
    );
}

export function completeSetupStep(context, input) {
  return appendSetupStep(context, { ...input, field: "completedSetupSteps" });
}

export function skipSetupStep(context, input) {
  return appendSetupStep(context, { ...input, field: "skippedSetupSteps" });
}
