import { randomUUID } from "node:crypto";
import { times } from "lodash-es";
import { addDays, addDuration } from "../../src/calendar.js";

const DAY_COUNT = 180;
const GUESTS_PER_DAY = 4;

const ORIGINS = [
  {
    nationality: "DE",
    firstNames: ["Lena", "Felix", "Hanna"],
    surnames: ["Vogel", "Krüger", "Brandt"],
  },
  {
    nationality: "BR",
    firstNames: ["Júlia", "Rafael", "Bianca"],
    surnames: ["Rocha", "Almeida", "Teixeira"],
  },
  {
    nationality: "AR",
    firstNames: ["Camila", "Nicolás", "Sofía"],
    surnames: ["Ferrari", "Acosta", "Benítez"],
  },
  {
    nationality: "GB",
    firstNames: ["Oliver", "Freya", "Amir"],
    surnames: ["Hughes", "Clarke", "Patel"],
  },
  {
    nationality: "FR",
    firstNames: ["Chloé", "Hugo", "Manon"],
    surnames: ["Moreau", "Garnier", "Petit"],
  },
  {
    nationality: "JP",
    firstNames: ["Haruto", "Mei", "Ren"],
    surnames: ["Sato", "Mori", "Tanaka"],
  },
  {
    nationality: "AU",
    firstNames: ["Ruby", "Jack", "Isla"],
    surnames: ["Walsh", "Nguyen", "Cooper"],
  },
];

const PRIMES_BY_ATTRIBUTE = {
  app: 2,
  response: 3,
  score: 5,
  order: 7,
  request: 11,
  origin: 13,
  firstName: 17,
  surname: 19,
  offer: 23,
  text: 29,
  size: 31,
};

/** Returns a number from 0 up to 1. The multiples of a prime's root cover that range evenly, and equally on every run. */
export function getFraction({ index }, attribute) {
  return (index * Math.sqrt(PRIMES_BY_ATTRIBUTE[attribute])) % 1;
}

export function pickItem(guest, attribute, items) {
  return items[Math.floor(getFraction(guest, attribute) * items.length)];
}

function buildPastGuest(guest) {
  const origin = pickItem(guest, "origin", ORIGINS);
  // Rises from 0 to 1, so that the figures improve over time.
  const progress = (guest.index / (DAY_COUNT * GUESTS_PER_DAY)) ** 2;

  return {
    ...guest,
    progress,
    userId: randomUUID(),
    bookingId: randomUUID(),
    stayId: randomUUID(),
    firstName: pickItem(guest, "firstName", origin.firstNames),
    surname: pickItem(guest, "surname", origin.surnames),
    nationality: origin.nationality,
    hasApp: getFraction(guest, "app") < 0.5 + 0.42 * progress,
    hasResponse: getFraction(guest, "response") < 0.9,
    hasOrder: getFraction(guest, "order") < 0.5 + 0.3 * progress,
    hasRequest: getFraction(guest, "request") < 0.25,
  };
}

/** Returns the guests who checked out in the last 180 days, oldest first. Each stayed two nights. */
export function listPastGuests({ hostelId, now, today }) {
  return times(DAY_COUNT).flatMap((dayIndex) => {
    const days = dayIndex + 1 - DAY_COUNT;
    const dates = {
      arrival: addDays(today, days - 2),
      departure: addDays(today, days),
      arrivedAt: addDuration(now, { days: days - 2, hours: -1 }),
    };
    return times(GUESTS_PER_DAY, (offset) =>
      buildPastGuest({
        ...dates,
        hostelId,
        respondedAt: addDuration(now, { days, minutes: 47 * offset - 220 }),
        index: dayIndex * GUESTS_PER_DAY + offset,
      }),
    );
  });
}
