import { eq } from "drizzle-orm";
import { userBlocks } from "../../db/schema/moderation.js";
import { getBlockerRoom } from "../../realtime/rooms.js";

export async function listRooms({ db }, caller) {
  const blocks = await db
    .select()
    .from(userBlocks)
    .where(eq(userBlocks.userId, caller.userId));
  return blocks.map(({ blockedUserId }) => getBlockerRoom(blockedUserId));
}
