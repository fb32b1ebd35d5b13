import { inArray } from "drizzle-orm";
import { images } from "../../db/schema/images.js";

/** Deletes the guest's private photos. Content images belong to the hostel. */
export async function eraseUserData(context, tx, { stayIds }) {
  await tx.delete(images).where(inArray(images.stayId, stayIds));
}
