import { randomUUID } from "node:crypto";
import { createUser, getResponseBody } from "./users.js";

export function generateReference() {
  return randomUUID().slice(0, 8).toUpperCase();
}

/** The default booking arrives on the test clock's default date and lasts three nights. */
export function buildBookingFields(fields) {
  return {
    reference: generateReference(),
    surname: "Lopez",
    arrival: "2030-03-14",
    departure: "2030-03-17",
    room: "Dorm 4",
    ...fields,
  };
}

export function buildPmsBooking(fields) {
  return buildBookingFields({
    pmsBookingId: randomUUID(),
    status: "confirmed",
    ...fields,
  });
}

/** Calling it again with the same `reference` and `surname` changes that booking. */
export function createBooking(hostel, fields) {
  return getResponseBody(
    hostel.manager.post("/bookings", {
      hostelId: hostel.id,
      ...buildBookingFields(fields),
    }),
  );
}

export function setBookingStatus(hostel, bookingId, status) {
  return getResponseBody(
    hostel.manager.put(`/bookings/${bookingId}/status`, { status }),
  );
}

/** Returns a new signed-in user with their `stay` on the existing `booking`. */
export async function joinBooking(hostel, booking, userFields) {
  const user = await createUser(hostel.server, userFields);
  const { reference, surname } = booking;
  const stay = await getResponseBody(
    user.post("/stays/join", { hostelId: hostel.id, reference, surname }),
  );
  return { ...user, stay };
}

/** Returns a new signed-in user with their `stay` on a new booking. */
export async function createGuest(
  hostel,
  { booking: bookingFields, ...userFields } = {},
) {
  return joinBooking(
    hostel,
    await createBooking(hostel, bookingFields),
    userFields,
  );
}
