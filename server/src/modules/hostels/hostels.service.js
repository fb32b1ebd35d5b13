import { and, eq, inArray, isNotNull } from "drizzle-orm";
import { checkIns } from "../../db/schema/checkIns.js";
import { hostels } from "../../db/schema/hostels.js";
import { pmsConnections } from "../../db/schema/pms.js";
import { NotFoundError } from "../../http/errors.js";
import {
  assertContentAccess,
  findMembership,
  listActiveStays,
} from "../access/access.rules.js";

export const hostelSummaryFields = {
  id: hostels.id,
  name: hostels.name,
  timezone: hostels.timezone,
  currency: hostels.currency,
  coverImageUrl: hostels.coverImageUrl,
};

const hostelFields = {
  ...hostelSummaryFields,
  lat: hostels.lat,
  lng: hostels.lng,
  reviewUrl: hostels.reviewUrl,
  address: hostels.address,
  phone: hostels.phone,
  contactEmail: hostels.contactEmail,
  checkInTime: hostels.checkInTime,
  checkOutTime: hostels.checkOutTime,
  hasWifi: isNotNull(hostels.wifiName),
  wifiName: hostels.wifiName,
  wifiPassword: hostels.wifiPassword,
  houseGuideSections: hostels.houseGuideSections,
  terms: hostels.terms,
  pmsConnected: isNotNull(pmsConnections.hostelId),
};

export async function insertHostel({ clock }, tx, profile) {
  const [hostel] = await tx
    .insert(hostels)
    .values({ ...profile, createdAt: clock.now() })
    .returning();
  return hostel;
}

export async function getHostelSummary({ db }, { hostelId }) {
  const [hostel] = await db
    .select(hostelSummaryFields)
    .from(hostels)
    .where(eq(hostels.id, hostelId));
  if (!hostel) {
    throw new NotFoundError(
      "HOSTEL_NOT_FOUND",
      `hostelId=${hostelId} does not exist`,
    );
  }
  return hostel;
}

async function canReadWifi(db, { caller, hostelId }) {
  const activeStays = listActiveStays(caller).filter(
    (stay) => stay.hostelId === hostelId,
  );
  if (
    findMembership(caller, hostelId) ||
    activeStays.some((stay) => stay.bookingStatus === "in_house")
  ) {
    return true;
  }

  const stayIds = activeStays.map((stay) => stay.id);
  const confirmedCount = await db.$count(
    checkIns,
    and(inArray(checkIns.stayId, stayIds), eq(checkIns.status, "confirmed")),
  );
  return confirmedCount > 0;
}

export async function getHostel({ db }, { caller, hostelId }) {
  assertContentAccess(caller, hostelId);

  const [hostel] = await db
    .select(hostelFields)
    .from(hostels)
    .leftJoin(pmsConnections, eq(pmsConnections.hostelId, hostels.id))
    .where(eq(hostels.id, hostelId));

  if (await canReadWifi(db, { caller, hostelId })) {
    return hostel;
  }
  return { ...hostel, wifiName: null, wifiPassword: null };
}
