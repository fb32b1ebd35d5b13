import { randomUUID } from "node:crypto";
import { foldName } from "../../personNames.js";

/** The columns that a source may set. A field that is undefined in a row keeps its stored value. */
export const SOURCE_FIELDS = [
  "pmsBookingId",
  "reference",
  "channelReference",
  "surname",
  "firstName",
  "fullName",
  "arrival",
  "departure",
  "room",
  "guestCount",
  "status",
];

const ARRIVED_STATUSES = ["in_house", "checked_out"];

function listReferences({ reference, channelReference }) {
  return channelReference ? [reference, channelReference] : [reference];
}

/** Finds bookings by `pmsBookingId`, then by either reference. */
function createBookingIndex() {
  const bookingsByPmsId = new Map();
  const bookingsByReference = new Map();

  function add(booking) {
    if (booking.pmsBookingId) {
      bookingsByPmsId.set(booking.pmsBookingId, booking);
    }
    for (const reference of listReferences(booking)) {
      const bookingSet = bookingsByReference.get(reference) ?? new Set();
      bookingsByReference.set(reference, bookingSet.add(booking));
    }
  }

  function findMatch(row) {
    if (bookingsByPmsId.has(row.pmsBookingId)) {
      return bookingsByPmsId.get(row.pmsBookingId);
    }
    const candidates = listReferences(row).flatMap((reference) => [
      ...(bookingsByReference.get(reference) ?? []),
    ]);
    // Two different pmsBookingIds are two bookings, even with one reference.
    return candidates.find(
      (booking) => !row.pmsBookingId || !booking.pmsBookingId,
    );
  }

  return { add, findMatch };
}

function mergeRow(booking, row) {
  const merged = Object.fromEntries(
    SOURCE_FIELDS.map((field) => [
      field,
      row[field] === undefined ? (booking[field] ?? null) : row[field],
    ]),
  );

  if (
    merged.status === "confirmed" &&
    ARRIVED_STATUSES.includes(booking.status)
  ) {
    merged.status = booking.status;
  }
  // An agency's export knows the booking only by its own number, which must not replace the PMS reference.
  if (!row.pmsBookingId && row.reference === booking.channelReference) {
    merged.reference = booking.reference;
    merged.channelReference = booking.channelReference;
  }
  return {
    ...merged,
    searchName: foldName(`${merged.firstName ?? ""} ${merged.surname}`),
  };
}

/**
 * Decides what `rows` do to `storedBookings`, in order, without writing.
 * @param {Date} [options.pmsUpdatedAt] The timestamp of the PMS event that carried `rows`.
 * @returns `outcomes`, one `{ bookingId, action }` per row with action "created", "updated" or "unchanged",
 * and `bookingsToWrite`.
 */
export function planBookingUpsert({ storedBookings, rows, pmsUpdatedAt }) {
  const index = createBookingIndex();
  storedBookings.forEach((booking) => index.add({ ...booking }));
  const bookingsToWrite = new Set();

  function applyRow(row) {
    const match = index.findMatch(row);
    if (pmsUpdatedAt && match?.pmsUpdatedAt > pmsUpdatedAt) {
      return { bookingId: match.id, action: "unchanged" };
    }

    const booking = match ?? {
      id: row.id ?? randomUUID(),
      status: "confirmed",
      pmsUpdatedAt: null,
    };
    const merged = mergeRow(booking, row);
    const isChanged = SOURCE_FIELDS.some(
      (field) => merged[field] !== booking[field],
    );
    // An unchanged PMS row still advances pmsUpdatedAt, which protects it from an older event.
    if (isChanged || pmsUpdatedAt) {
      Object.assign(booking, merged, {
        pmsUpdatedAt: pmsUpdatedAt ?? booking.pmsUpdatedAt,
      });
      index.add(booking);
      bookingsToWrite.add(booking);
    }

    if (!match) {
      return { bookingId: booking.id, action: "created" };
    }
    return {
      bookingId: booking.id,
      action: isChanged ? "updated" : "unchanged",
    };
  }

  return {
    outcomes: rows.map(applyRow),
    bookingsToWrite: [...bookingsToWrite],
  };
}
