import { inArray } from "drizzle-orm";
import { hostels } from "../../db/schema/hostels.js";
import { findMembership } from "../access/access.rules.js";
import { hostelSummaryFields } from "../hostels/hostels.service.js";
import { listUserStays } from "../stays/stays.service.js";

export async function getMe(context, { caller }) {
  const hostelIds = [...caller.memberships, ...caller.stays].map(
    ({ hostelId }) => hostelId,
  );
  const [hostelSummaries, stays] = await Promise.all([
    context.db
      .select(hostelSummaryFields)
      .from(hostels)
      .where(inArray(hostels.id, hostelIds))
      .orderBy(hostels.name),
    listUserStays(context, caller.userId),
  ]);

  const memberships = hostelSummaries.map((hostel) => ({
    userId: caller.userId,
    hostelId: hostel.id,
    role: findMembership(caller, hostel.id)?.role ?? "guest",
    hostel,
  }));
  return {
    user: { ...caller.user, pushToken: caller.pushToken },
    memberships,
    stays,
  };
}
