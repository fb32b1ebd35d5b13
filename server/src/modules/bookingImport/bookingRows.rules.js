import max from "lodash-es/max.js";
import min from "lodash-es/min.js";
import sum from "lodash-es/sum.js";
import uniq from "lodash-es/uniq.js";
import { BookingFields } from "../bookings/bookings.schemas.js";
import { parseStatus } from "./status.rules.js";

export const ROW_ERROR_CODES = [
  "EXTRA_CELLS",
  "CELL_EMPTY",
  "CELL_INVALID",
  "DATE_INVALID",
  "DEPARTURE_BEFORE_ARRIVAL",
  "REFERENCE_ROUNDED",
  "STATUS_UNKNOWN",
];

const DATE_FIELDS = ["arrival", "departure"];
const PLACEHOLDER_PATTERN = /^(|0|\p{Pd}+|#?n\/?a|nan|null|none)$/iu;
// A spreadsheet turns a long number into 4.41093E+09, which loses digits.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
// A spreadsheet's number formats: 4,410,930,001 and 4410930001.0
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([ ,.']\d{3}){2,}$/;
const ZERO_FRACTION_PATTERN = /^(\d+)[.,]00?$/;
// For the rows of one booking, the first of these that any row has.
const STATUS_PRECEDENCE = ["in_house", "confirmed", "checked_out", "cancelled"];

/** An empty optional cell becomes undefined, which keeps the stored value. */
function parseOptionalCell(text) {
  return PLACEHOLDER_PATTERN.test(text) ? undefined : text;
}

/** Returns the reference as the guest's confirmation shows it. */
function parseReference(text) {
  const reference = GROUPED_NUMBER_PATTERN.test(text)
    ? text.replace(/\D/g, "")
    : text.replace(ZERO_FRACTION_PATTERN, "$1");
  // NFKC converts full-width digits.
  return parseOptionalCell(reference.normalize("NFKC"));
}

function parseName({ surname, firstName, fullName }) {
  if (surname) {
    return { surname, firstName: firstName || undefined, fullName: null };
  }
  if (fullName.includes(",")) {
    const [beforeComma, ...afterComma] = fullName.split(",");
    return {
      surname: beforeComma,
      firstName: afterComma.join(","),
      fullName: null,
    };
  }
  // The surname may be longer than the last word, so a guest can join with any trailing words of fullName.
  const lastWordIndex = fullName.lastIndexOf(" ") + 1;
  return {
    surname: fullName.slice(lastWordIndex),
    firstName: fullName.slice(0, lastWordIndex),
    fullName,
  };
}

function findCellError(cells, booking) {
  const emptyField =
    ["reference", "surname"].find((field) => !booking[field]) ??
    DATE_FIELDS.find((field) => !cells[field]);
  if (emptyField) {
    return { code: "CELL_EMPTY", field: emptyField };
  }
  const roundedField = ["reference", "channelReference"].find((field) =>
    SCIENTIFIC_NOTATION_PATTERN.test(cells[field]),
  );
  if (roundedField) {
    return { code: "REFERENCE_ROUNDED", field: roundedField };
  }
  const invalidDateField = DATE_FIELDS.find((field) => !booking[field]);
  if (invalidDateField) {
    return { code: "DATE_INVALID", field: invalidDateField };
  }
  const { arrival, departure, status } = booking;
  if (departure < arrival) {
    return {
      code: "DEPARTURE_BEFORE_ARRIVAL",
      field: "departure",
      arrival,
      departure,
    };
  }
  return status === null ? { code: "STATUS_UNKNOWN", field: "status" } : null;
}

/**
 * @param {object} cells The text of each import field. It is empty for a field without a column.
 * @param {(text: string) => string | null} readDate
 * @returns {{ booking: object } | { error: { code: string, field: string } }}
 */
export function parseBookingRow(cells, readDate) {
  const guestCountText = parseOptionalCell(cells.guestCount);
  const booking = {
    reference: parseReference(cells.reference),
    channelReference: parseReference(cells.channelReference),
    ...parseName(cells),
    arrival: readDate(cells.arrival),
    departure: readDate(cells.departure),
    room: parseOptionalCell(cells.room),
    guestCount: guestCountText && Number(guestCountText.replace(",", ".")),
    status: cells.status ? parseStatus(cells.status) : undefined,
  };

  const cellError = findCellError(cells, booking);
  if (cellError) {
    return { error: cellError };
  }
  const { data, error } = BookingFields.safeParse(booking);
  return error
    ? { error: { code: "CELL_INVALID", field: error.issues[0].path[0] } }
    : { booking: { ...booking, ...data } };
}

/** Merges the rows of one reference, as in an export with one row per bed. A cancelled bed does not count. */
export function mergeBookingRows(rows) {
  if (rows.length === 1) {
    return rows[0];
  }

  const activeRows = rows.filter(({ status }) => status !== "cancelled");
  const countedRows = activeRows.length > 0 ? activeRows : rows;
  const listValues = (field) =>
    countedRows.map((row) => row[field]).filter(Boolean);
  const statuses = listValues("status");

  return {
    ...countedRows[0],
    channelReference: listValues("channelReference")[0],
    arrival: min(listValues("arrival")),
    departure: max(listValues("departure")),
    room: uniq(listValues("room")).join(", ") || undefined,
    guestCount: sum(listValues("guestCount")) || undefined,
    status: STATUS_PRECEDENCE.find((status) => statuses.includes(status)),
  };
}
