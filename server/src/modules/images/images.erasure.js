import { inArray } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { images } from "../../db/schema/images.js";
import { enqueueJob } from "../../jobs/jobQueue.js";

// Longer than Node's 5-minute request timeout.
const MAX_UPLOAD_DURATION = { minutes: 10 };

export async function deleteStayPhotos(db, stayIds) {
  await db.delete(images).where(inArray(images.stayId, stayIds));
}

/** Deletes the guest's private photos. Content images belong to the hostel. */
export async function eraseUserData(context, tx, { stayIds }) {
  if (stayIds.length === 0) {
    return;
  }
  await deleteStayPhotos(tx, stayIds);

  // An upload is authenticated before its body is read, so a slow one can store its photo after this commit.
  await enqueueJob(context, tx, {
    name: "deleteStayPhotos",
    key: stayIds[0],
    payload: { stayIds },
    runAt: addDuration(context.clock.now(), MAX_UPLOAD_DURATION),
  });
}
