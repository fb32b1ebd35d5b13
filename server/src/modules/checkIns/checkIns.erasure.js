import { inArray } from "drizzle-orm";
import { checkIns } from "../../db/schema/checkIns.js";

export async function eraseUserData(context, tx, { stayIds }) {
  await tx.delete(checkIns).where(inArray(checkIns.stayId, stayIds));
}
