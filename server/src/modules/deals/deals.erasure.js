import { equalsAny } from "../../db/conditions.js";
import { dealGrants } from "../../db/schema/deals.js";

export async function eraseUserData(context, tx, { stayIds }) {
  await tx.delete(dealGrants).where(equalsAny(dealGrants.stayId, stayIds));
}
