import { eq } from "drizzle-orm";
import { ConflictError } from "../http/errors.js";
import { acquireAdvisoryLock } from "./transaction.js";

/**
 * Returns whether `table` already has the row with the client-generated `id`.
 * Throws ID_CONFLICT when that row does not satisfy `ownerCondition`.
 * Call it first in the transaction: its lock makes a concurrent repeat wait for the first insert.
 */
export async function isRepeatedCreate(tx, { table, id, ownerCondition }) {
  if (!id) {
    return false;
  }

  await acquireAdvisoryLock(tx, `create:${id}`);
  const [row] = await tx
    .select({ isOwner: ownerCondition })
    .from(table)
    .where(eq(table.id, id));
  if (row && !row.isOwner) {
    throw new ConflictError(
      "ID_CONFLICT",
      `id=${id} belongs to another caller`,
    );
  }
  return Boolean(row);
}
