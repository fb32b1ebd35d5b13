import { getResponseBody } from "./users.js";

export function postCheckIn(guest, fields) {
  return guest.post("/checkins", {
    stayId: guest.stay.id,
    fullName: guest.displayName,
    birthDate: "1999-05-03",
    nationality: "ES",
    docType: "passport",
    docNumber: "XDB482913",
    arrivalTime: "16:30",
    termsAccepted: true,
    ...fields,
  });
}

export function createSubmittedCheckIn(guest, fields) {
  return getResponseBody(postCheckIn(guest, fields));
}

export async function createConfirmedCheckIn(hostel, guest, fields) {
  const checkIn = await createSubmittedCheckIn(guest, fields);
  return getResponseBody(
    hostel.manager.post(`/checkins/${checkIn.id}/confirm`),
  );
}
