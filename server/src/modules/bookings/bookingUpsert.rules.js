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

function appendToGroup(groupsByKey, key, item) {
  if (!groupsByKey.has(key)) {
    groupsByKey.set(key, []);
  }
  groupsByKey.get(key).push(item);
}

/** Finds the booking of each of `rows` by `pmsBookingId`, then by either reference. */
function createBookingIndex(rows) {
  const rowReferences = new Set(rows.map((row) => row.reference));
  const bookingsByPmsId = new Map();
  const bookingsByReference = new Map();
  const bookingsByChannelReference = new Map();

  function add(booking) {
    const { pmsBookingId, reference, channelReference } = booking;
    appendToGroup(bookingsByReference, reference, booking);
    if (channelReference) {
      appendToGroup(bookingsByChannelReference, channelReference, booking);
    }
    if (pmsBookingId) {
      bookingsByPmsId.set(pmsBookingId, booking);
    }
  }

  /** One agency number can cover several bookings, so it matches only a single booking that has no row of its own. */
  function listChannelMatches({ channelReference }) {
    const candidates =
      bookingsByReference.get(channelReference) ??
      bookingsByChannelReference.get(channelReference);
    const isUnambiguous =
      candidates?.length === 1 && !rowReferences.has(candidates[0].reference);
    return isUnambiguous ? candidates : [];
  }

  function findMatch(row) {
    // Two different pmsBookingIds are two bookings, even with one reference.
    const isMergeable = (booking) => !row.pmsBookingId || !booking.pmsBookingId;

    return (
      bookingsByPmsId.get(row.pmsBookingId) ??
      bookingsByReference.get(row.reference)?.find(isMergeable) ??
      bookingsByChannelReference.get(row.reference)?.find(isMergeable) ??
      listChannelMatches(row).find(isMergeable)
    );
  }

  return { add, findMatch };
}

/** No source undoes an arrival, and only the PMS undoes a check-out. */
function isStatusOutdated(booking, row) {
  if (row.status === "confirmed") {
    return ["in_house", "checked_out"].includes(booking.status);
  }
  return (
    row.status === "in_house" &&
    booking.status === "checked_out" &&
    !row.pmsBookingId
  );
}

export function buildSearchName({ firstName, surname }) {
  return foldName(`${firstName ?? ""} ${surname}`);
}

function mergeRow(booking, row) {
  const merged = {};
  for (const field of SOURCE_FIELDS) {
    merged[field] =
      row[field] === undefined ? (booking[field] ?? null) : row[field];
  }

  if (isStatusOutdated(booking, row)) {
    merged.status = booking.status;
  }
  // An agency's export knows the booking only by its own number, which must not replace the PMS reference.
  if (!row.pmsBookingId && row.reference === booking.channelReference) {
    merged.reference = booking.reference;
    merged.channelReference = booking.channelReference;
  }
  merged.searchName = buildSearchName(merged);
  return merged;
}

/**
 * Decides what `rows` do to `storedBookings`, in order, without writing.
 * @param {Date} [options.pmsUpdatedAt] The timestamp of the PMS event that carried `rows`.
 * @returns `outcomes`, one `{ bookingId, action }` per row with action "created", "updated" or "unchanged",
 * and `bookingsToWrite`.
 */
export function planBookingUpsert({ storedBookings, rows, pmsUpdatedAt }) {
  const index = createBookingIndex(rows);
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
