import { addDuration } from "../../calendar.js";
import { runTransaction } from "../../db/transaction.js";
import { FieldError } from "../../http/errors.js";
import { upsertBookings } from "./bookingUpsert.service.js";

const MAX_CLOCK_SKEW = { minutes: 5 };

/** A booking ignores events that are older than its last one, so a future timestamp would block its updates. */
function assertNotInFuture(timestamp, now) {
  if (timestamp > addDuration(now, MAX_CLOCK_SKEW)) {
    throw new FieldError(
      "timestamp",
      "TIMESTAMP_IN_FUTURE",
      `timestamp=${timestamp.toISOString()} is after now=${now.toISOString()}`,
    );
  }
}

export async function applyPmsBookingsEvent(context, { hostelId, event }) {
  assertNotInFuture(event.timestamp, context.clock.now());

  // The PMS sends a separate surname, which supersedes a single name column from an earlier import.
  const rows = event.data.bookings.map((booking) => ({
    ...booking,
    fullName: null,
  }));
  await runTransaction(context.db, (tx) =>
    upsertBookings(context, tx, {
      hostelId,
      rows,
      pmsUpdatedAt: event.timestamp,
    }),
  );
}
