import { eq } from "drizzle-orm";
import { defineBatchedQuery } from "../../db/batchedQuery.js";
import { selectJsonRows } from "../../db/json.js";
import { userBlocks } from "../../db/schema/moderation.js";
import { getBlockerRoom } from "../../realtime/rooms.js";

const selectBlocks = defineBatchedQuery({
  name: "select_blocks",
  parameterTypes: { userId: "uuid" },
  buildQuery: (db, { userId }) =>
    selectJsonRows(db, { blockedUserId: userBlocks.blockedUserId })
      .from(userBlocks)
      .where(eq(userBlocks.userId, userId)),
});

export async function listRooms({ db }, { userId }) {
  const blocks = await selectBlocks(db, { userId });
  return blocks.map(({ blockedUserId }) => getBlockerRoom(blockedUserId));
}
