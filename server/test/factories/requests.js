import { createJpeg } from "./images.js";
import { getResponseBody } from "./users.js";

export function postRequest(guest, fields) {
  return guest.post("/requests", {
    stayId: guest.stay.id,
    category: "maintenance",
    text: "Reading light is broken",
    ...fields,
  });
}

export function createRequest(guest, fields) {
  return getResponseBody(postRequest(guest, fields));
}

/** Returns the `photoId`. */
export async function uploadRequestPhoto(guest, bytes) {
  const { photoId } = await getResponseBody(
    guest
      .post("/request-photos")
      .field("stayId", guest.stay.id)
      .attach("file", bytes ?? (await createJpeg()), "photo.jpg"),
  );
  return photoId;
}

export function createBookingNote(staff, bookingId, text) {
  return getResponseBody(staff.post(`/bookings/${bookingId}/notes`, { text }));
}

export function createReplyTemplate(hostel, text) {
  return getResponseBody(
    hostel.manager.post("/reply-templates", { hostelId: hostel.id, text }),
  );
}
