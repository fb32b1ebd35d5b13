import { and, eq, getTableColumns, or, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import chunk from "lodash-es/chunk.js";
import { equalsAny } from "../../db/conditions.js";
import { bookings } from "../../db/schema/bookings.js";
import { acquireAdvisoryLock } from "../../db/transaction.js";
import { propagateBookingChanges } from "./bookingChanges.js";
import { planBookingUpsert, SOURCE_FIELDS } from "./bookingUpsert.rules.js";

const WRITE_BATCH_SIZE = 2000;

// Each field with its SQL type, in the order of Drizzle's insert column list.
const recordDefinition = sql.join(
  Object.entries(getTableColumns(bookings)).map(
    ([field, column]) =>
      sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  ),
  sql`, `,
);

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

/** Binds `records` as one JSON parameter. `values()` binds one per cell, which is slow and limited to 65,535. */
function writeBookings(tx, records) {
  return tx
    .insert(bookings)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(records)}) as record(${recordDefinition})`,
    )
    .onConflictDoUpdate({ target: bookings.id, set: conflictUpdates });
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

  const createdAt = context.clock.now().toISOString();
  // Other requests run between the batches of a large import.
  for (const batch of chunk(bookingsToWrite, WRITE_BATCH_SIZE)) {
    await writeBookings(
      tx,
      batch.map((booking) => ({ hostelId, createdBy, createdAt, ...booking })),
    );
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
