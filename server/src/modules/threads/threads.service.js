import { threads } from "../../db/schema/threads.js";

/** `id` is the id of the hostel, stay, request or activity that the thread belongs to. */
export async function createThread(tx, { id, kind, hostelId, stayId }) {
  await tx.insert(threads).values({ id, kind, hostelId, stayId });
}
