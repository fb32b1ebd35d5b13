import { eq, exists } from "drizzle-orm";
import { bookings } from "../../db/schema/bookings.js";
import { hostels } from "../../db/schema/hostels.js";
import { pmsConnections } from "../../db/schema/pms.js";
import { invites, memberships } from "../../db/schema/team.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { SetupStepName } from "./manage.schemas.js";

export async function getSetupChecklist({ db }, { caller, hostelId }) {
  assertManagerAccess(caller, hostelId);

  const hasRows = (table) =>
    exists(db.select().from(table).where(eq(table.hostelId, hostelId)));
  const [{ hostel, hasBookings, isPmsConnected, hasInvites, memberCount }] =
    await db
      .select({
        hostel: hostels,
        hasBookings: hasRows(bookings),
        isPmsConnected: hasRows(pmsConnections),
        hasInvites: hasRows(invites),
        memberCount: db.$count(memberships, eq(memberships.hostelId, hostelId)),
      })
      .from(hostels)
      .where(eq(hostels.id, hostelId));

  const hasDataByStep = {
    profile: Boolean(hostel.coverImageUrl ?? hostel.address),
    bookings: hasBookings || isPmsConnected,
    houseGuide:
      Boolean(hostel.wifiName) || hostel.houseGuideSections.length > 0,
    team: hasInvites || memberCount > 1,
    reviewUrl: Boolean(hostel.reviewUrl),
    poster: false,
  };
  const steps = SetupStepName.options.map((name) => {
    const isCompleted =
      hasDataByStep[name] || hostel.completedSetupSteps.includes(name);
    const isSkipped = !isCompleted && hostel.skippedSetupSteps.includes(name);
    return { name, isCompleted, isSkipped };
  });
  return { steps };
}
