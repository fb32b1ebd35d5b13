import { randomUUID } from "node:crypto";
import { addDuration } from "../../src/calendar.js";
import { foldName } from "../../src/personNames.js";
import { getFraction, pickItem } from "./pastGuests.js";

const ROOMS = ["Dorm 2", "Dorm 4", "Dorm 6", "Room 11", "Room 12"];

const REQUESTS = [
  { category: "housekeeping", text: "Could I have a second blanket?" },
  { category: "housekeeping", text: "The kitchen is out of dish soap." },
  { category: "maintenance", text: "The socket by my bed has no power." },
  { category: "info", text: "Where do I buy ferry tickets to Buenos Aires?" },
  { category: "other", text: "Can I leave my bag until the evening?" },
];

const getFullName = (guest) => `${guest.firstName} ${guest.surname}`;

export function buildBooking(guest) {
  return {
    id: guest.bookingId,
    hostelId: guest.hostelId,
    reference: `HH${4000 + guest.index}`,
    firstName: guest.firstName,
    surname: guest.surname,
    searchName: foldName(getFullName(guest)),
    arrival: guest.arrival,
    departure: guest.departure,
    room: ROOMS[guest.index % ROOMS.length],
    status: "checked_out",
    createdAt: guest.arrivedAt,
  };
}

export function buildUser(guest) {
  return {
    id: guest.userId,
    email: `past-guest-${guest.index}@example.com`,
    displayName: getFullName(guest),
    createdAt: guest.arrivedAt,
  };
}

export function buildStay({ stayId, userId, hostelId, bookingId, arrivedAt }) {
  return { id: stayId, userId, hostelId, bookingId, joinedAt: arrivedAt };
}

export function buildCheckIn(guest, { staff, keyring }) {
  return {
    hostelId: guest.hostelId,
    stayId: guest.stayId,
    fullName: getFullName(guest),
    encryptedBirthDate: keyring.encrypt(
      `${1990 + (guest.index % 15)}-06-${10 + (guest.index % 19)}`,
    ),
    nationality: guest.nationality,
    docType: "passport",
    encryptedDocNumber: keyring.encrypt(`P${7_000_000 + 137 * guest.index}`),
    arrivalTime: "15:00",
    termsAccepted: true,
    status: "confirmed",
    reviewedBy: staff.id,
    submittedAt: guest.arrivedAt,
    updatedAt: guest.arrivedAt,
  };
}

export function buildOrder(guest, { hostelOffers, currency }) {
  const offer = pickItem(guest, "offer", hostelOffers);
  const quantity =
    offer.kind === "tour" ? pickItem(guest, "size", [1, 2, 2, 3]) : 1;

  return {
    hostelId: guest.hostelId,
    stayId: guest.stayId,
    offerId: offer.id,
    offerTitle: offer.title,
    offerKind: offer.kind,
    imageUrl: offer.imageUrl,
    unitPriceMinor: offer.priceMinor,
    currency,
    quantity,
    serviceDate: guest.arrival,
    amountMinor: offer.priceMinor * quantity,
    status: "paid",
    capacityReservedUntil: guest.arrivedAt,
    createdAt: guest.arrivedAt,
    paidAt: guest.arrivedAt,
    fulfilledAt: guest.arrivedAt,
  };
}

export function buildRequest(guest, staff) {
  const replyMinutes =
    (2 + 10 * getFraction(guest, "size")) * (1.6 - guest.progress);
  const repliedAt = addDuration(guest.arrivedAt, {
    minutes: Math.round(replyMinutes),
  });

  return {
    ...pickItem(guest, "text", REQUESTS),
    id: randomUUID(),
    hostelId: guest.hostelId,
    stayId: guest.stayId,
    status: "resolved",
    claimedBy: staff.id,
    resolvedBy: staff.id,
    createdAt: guest.arrivedAt,
    openedAt: guest.arrivedAt,
    firstReplyAt: repliedAt,
    resolvedAt: repliedAt,
  };
}
