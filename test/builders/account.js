export const HOSTEL = {
  id: "hostel-1",
  name: "Seaside Hostel",
  timezone: "America/Montevideo",
  currency: "USD",
  coverImageUrl: null,
};

export function buildUser(fields) {
  return {
    id: "user-1",
    email: "ana@example.com",
    displayName: "Ana Lopez",
    locale: "en",
    campaignsEnabled: true,
    communityRulesAccepted: true,
    pushToken: "push-token",
    ...fields,
  };
}

export function buildBooking(fields) {
  return {
    id: "booking-1",
    reference: "HH1001",
    surname: "Lopez",
    arrival: "2030-03-14",
    departure: "2030-03-17",
    nightCount: 3,
    room: "Dorm 4",
    guestCount: null,
    status: "confirmed",
    ...fields,
  };
}

function buildStay(fields) {
  return {
    id: "stay-1",
    userId: "user-1",
    displayName: "Ana Lopez",
    hostelId: HOSTEL.id,
    bookingId: "booking-1",
    hostelThreadId: HOSTEL.id,
    staffThreadId: "stay-1",
    joinedAt: "2030-03-13T12:00:00.000Z",
    accessStatus: "active",
    accessEndsAt: "2030-03-19T03:00:00.000Z",
    checkInOpensOn: "2030-03-11",
    isCheckInOpen: true,
    joinedGuestCount: 1,
    hostel: HOSTEL,
    booking: buildBooking(),
    checkIn: null,
    ...fields,
  };
}

export function buildGuestAccount(stayFields) {
  return {
    user: buildUser(),
    memberships: [{ hostelId: HOSTEL.id, role: "guest", hostel: HOSTEL }],
    stays: [buildStay(stayFields)],
  };
}

export function buildStaffAccount(role = "staff") {
  return {
    user: buildUser({ displayName: "Mia Torres" }),
    memberships: [{ hostelId: HOSTEL.id, role, hostel: HOSTEL }],
    stays: [],
  };
}
