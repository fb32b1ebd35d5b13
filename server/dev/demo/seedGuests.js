import { addDays } from "../../src/calendar.js";
import { createSubmittedCheckIn } from "../../test/factories/checkIns.js";
import { joinBooking } from "../../test/factories/stays.js";
import { getResponseBody } from "../../test/factories/users.js";

// `dayOffsets` holds arrival and departure, relative to today.
const BOOKINGS = {
  ana: {
    reference: "REF123",
    firstName: "Ana",
    surname: "Lopez",
    dayOffsets: [0, 3],
    room: "Dorm 4, bed B",
  },
  niamh: {
    reference: "HH4830",
    firstName: "Niamh",
    surname: "O'Brien",
    dayOffsets: [0, 1],
    room: "Dorm 2",
  },
  soren: {
    reference: "HH4841",
    firstName: "Søren",
    surname: "Møller",
    dayOffsets: [9, 12],
    room: "Room 11",
    guestCount: 2,
  },
  ines: {
    reference: "HH4836",
    firstName: "Inés",
    surname: "Díaz",
    dayOffsets: [2, 6],
    room: "Dorm 6",
  },
  tom: {
    reference: "HH4821",
    firstName: "Tom",
    surname: "Becker",
    dayOffsets: [-3, 1],
    room: "Dorm 2",
  },
  lucas: {
    reference: "HH4823",
    firstName: "Lucas",
    surname: "Martin",
    dayOffsets: [-2, 2],
    room: "Dorm 6",
  },
  jonas: {
    reference: "HH4825",
    firstName: "Jonas",
    surname: "Keller",
    dayOffsets: [-1, 4],
    room: "Dorm 2",
  },
  yuna: {
    reference: "HH4827",
    firstName: "Yuna",
    surname: "Seo",
    dayOffsets: [0, 4],
    room: "Dorm 6",
  },
  priya: {
    reference: "HH4829",
    firstName: "Priya",
    surname: "Nair",
    dayOffsets: [0, 2],
    room: "Room 12",
    guestCount: 2,
  },
  mateus: {
    reference: "HH4833",
    firstName: "Mateus",
    surname: "Gonçalves",
    dayOffsets: [1, 5],
    room: "Dorm 4",
  },
};

// The guests who have joined, oldest check-in first.
const CHECK_INS = {
  tom: {
    age: { days: 4 },
    isConfirmed: true,
    nationality: "DE",
    birthDate: "1996-08-21",
    docNumber: "C01X00T47",
    arrivalTime: "15:00",
  },
  lucas: {
    age: { days: 3 },
    isConfirmed: true,
    nationality: "FR",
    birthDate: "2001-02-11",
    docNumber: "19FV02841",
    arrivalTime: "17:30",
  },
  jonas: {
    age: { days: 2 },
    isConfirmed: true,
    nationality: "CH",
    birthDate: "1998-11-02",
    docNumber: "X4820175",
    arrivalTime: "20:00",
  },
  yuna: {
    age: { minutes: 95 },
    isConfirmed: true,
    nationality: "KR",
    birthDate: "2000-06-17",
    docNumber: "M582A9041",
    arrivalTime: "14:00",
  },
  priya: {
    age: { minutes: 42 },
    isConfirmed: false,
    nationality: "IN",
    birthDate: "1995-12-09",
    docNumber: "Z7730192",
    arrivalTime: "18:00",
  },
  mateus: {
    age: { minutes: 12 },
    isConfirmed: false,
    nationality: "BR",
    birthDate: "2002-04-28",
    docNumber: "GB204817",
    arrivalTime: "11:30",
  },
};

function convertToPmsBooking({ dayOffsets, ...booking }, today) {
  const [arrival, departure] = dayOffsets.map((dayOffset) =>
    addDays(today, dayOffset),
  );
  const status = arrival < today ? "in_house" : "confirmed";
  return {
    ...booking,
    pmsBookingId: `pms-${booking.reference}`,
    arrival,
    departure,
    status,
  };
}

/** Returns the joined guests by first name in lower case. */
export async function seedGuests({
  server,
  hostel,
  pms,
  staff,
  today,
  setTimeAgo,
}) {
  await pms.sendBookings(
    Object.values(BOOKINGS).map((booking) =>
      convertToPmsBooking(booking, today),
    ),
  );

  const guests = {};
  for (const [name, { age, isConfirmed, ...form }] of Object.entries(
    CHECK_INS,
  )) {
    const booking = BOOKINGS[name];
    await setTimeAgo(age);
    guests[name] = await joinBooking(hostel, booking, {
      email: `${name}@example.com`,
      displayName: `${booking.firstName} ${booking.surname}`,
    });

    const checkIn = await createSubmittedCheckIn(guests[name], form);
    if (isConfirmed) {
      await getResponseBody(staff.post(`/checkins/${checkIn.id}/confirm`));
      await server.runJobs();
    }
  }
  return guests;
}
