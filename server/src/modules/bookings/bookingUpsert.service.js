import { and, eq, or, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import chunk from "lodash-es/chunk.js";
import { equalsAny } from "../../db/conditions.js";
import { bookings } from "../../db/schema/bookings.js";
import { acquireAdvisoryLock } from "../../db/transaction.js";
import { propagateBookingChanges } from "./bookingChanges.js";
import { planBookingUpsert, SOURCE_FIELDS } from "./bookingUpsert.rules.js";

// Keeps one statement below PostgreSQL's limit of 65,535 parameters.
const ROWS_PER_STATEMENT = 1000;

const conflictUpdates = Object.fromEntries(
  [...SOURCE_FIELDS, "searchName", "pmsUpdatedAt"].map((field) => [
    field,
    sql`excluded.${sql.identifier(toSnakeCase(field))}`,
  ]),
);

/** Every writer of a hostel's bookings takes this lock. Without it, two sources could both insert one reference. */
export function lockHostelBookings(tx, hostelId) {
  return acquireAdvisoryLock(tx, `bookings:${hostelId}`);
}

function selectCandidateBookings(tx, { hostelId, rows }) {
  const pmsBookingIds = rows.map((row) => row.pmsBookingId).filter(Boolean);
  const references = rows
    .flatMap((row) => [row.reference, row.channelReference])
    .filter(Boolean);

  return tx
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.hostelId, hostelId),
        or(
          equalsAny(bookings.pmsBookingId, pmsBookingIds),
          equalsAny(bookings.reference, references),
          equalsAny(bookings.channelReference, references),
        ),
      ),
    )
    .orderBy(bookings.createdAt, bookings.id);
}

/**
 * The one write path for bookings from the PMS, a file or the manual form.
 * @returns {Promise<{ bookingId: string, action: "created" | "updated" | "unchanged" }[]>} One outcome per row.
 */
export async function upsertBookings(
  context,
  tx,
  { hostelId, rows, pmsUpdatedAt, createdBy, dryRun = false },
) {
  await lockHostelBookings(tx, hostelId);
  const storedBookings = await selectCandidateBookings(tx, { hostelId, rows });
  const { outcomes, bookingsToWrite } = planBookingUpsert({
    storedBookings,
    rows,
    pmsUpdatedAt,
  });
  if (dryRun) {
    return outcomes;
  }

  const createdAt = context.clock.now();
  for (const batch of chunk(bookingsToWrite, ROWS_PER_STATEMENT)) {
    await tx
      .insert(bookings)
      .values(
        batch.map((booking) => ({
          ...booking,
          hostelId,
          createdBy,
          createdAt,
        })),
      )
      .onConflictDoUpdate({ target: bookings.id, set: conflictUpdates });
  }

  const updatedBookingIds = outcomes
    .filter(({ action }) => action === "updated")
    .map(({ bookingId }) => bookingId);
  await propagateBookingChanges(context, tx, {
    hostelId,
    bookingIds: updatedBookingIds,
  });
  return outcomes;
}
