import { runTransaction } from "../../db/transaction.js";
import { insertDefaultFeedbackForms } from "../feedback/defaultFeedbackForms.js";
import { insertHostel } from "../hostels/hostels.service.js";
import { grantMembership } from "../team/memberships.service.js";
import { createThread } from "../threads/threads.service.js";
import { findOrCreateUser } from "../users/users.service.js";

/** Creates a hostel with its first manager and its initial records. `context` needs only `db` and `clock`. */
export function provisionHostel(context, { profile, managerEmail }) {
  return runTransaction(context.db, async (tx) => {
    const hostel = await insertHostel(context, tx, profile);
    await createThread(tx, {
      id: hostel.id,
      kind: "hostel",
      hostelId: hostel.id,
    });
    await insertDefaultFeedbackForms(context, tx, hostel.id);

    const manager = await findOrCreateUser(context, tx, {
      email: managerEmail,
    });
    await grantMembership(tx, {
      userId: manager.id,
      hostelId: hostel.id,
      role: "manager",
    });
    return hostel;
  });
}
