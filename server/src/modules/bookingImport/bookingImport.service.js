import { hash } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { bookingImportFormats } from "../../db/schema/bookingImports.js";
import { runTransaction } from "../../db/transaction.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { upsertBookings } from "../bookings/bookingUpsert.service.js";
import { parseBookingTable } from "./bookingTable.rules.js";
import { MAX_REPORTED_ROW_ERROR_COUNT } from "./importLimits.js";
import { readBookingTable } from "./tableReader.js";

const IMPORTS_PER_HOSTEL = {
  name: "importsPerHostel",
  maxCount: 120,
  windowSeconds: 600,
};

function hashHeader(columnNames) {
  return hash("sha256", JSON.stringify(columnNames.toSorted()));
}

async function findMappingOverrides(db, { hostelId, headerHash }) {
  const [format] = await db
    .select({ mappingOverrides: bookingImportFormats.mappingOverrides })
    .from(bookingImportFormats)
    .where(
      and(
        eq(bookingImportFormats.hostelId, hostelId),
        eq(bookingImportFormats.headerHash, headerHash),
      ),
    );
  return format?.mappingOverrides;
}

async function saveImportFormat({ clock }, tx, format) {
  const row = { ...format, lastImportedAt: clock.now() };
  await tx
    .insert(bookingImportFormats)
    .values(row)
    .onConflictDoUpdate({
      target: [bookingImportFormats.hostelId, bookingImportFormats.headerHash],
      set: row,
    });
}

/** Imports every valid row in one transaction. With `dryRun`, it returns the same result and writes nothing. */
export async function importBookings(
  context,
  {
    caller,
    hostelId,
    bytes,
    dryRun,
    columnMapping,
    dateOrder: requestedDateOrder,
  },
) {
  assertManagerAccess(caller, hostelId);
  await context.rateLimiter.consume(IMPORTS_PER_HOSTEL, hostelId);

  const table = await readBookingTable(bytes);
  const formatKey = { hostelId, headerHash: hashHeader(table.columnNames) };
  const mappingOverrides = {
    ...(await findMappingOverrides(context.db, formatKey)),
    ...columnMapping,
  };
  const { layout, dateOrder, bookingRows, rowErrors } = parseBookingTable(
    table,
    { mappingOverrides, requestedDateOrder },
  );

  const outcomes = await runTransaction(context.db, async (tx) => {
    if (!dryRun) {
      await saveImportFormat(context, tx, { ...formatKey, mappingOverrides });
    }
    return upsertBookings(context, tx, { hostelId, rows: bookingRows, dryRun });
  });

  const countOutcomes = (action) =>
    outcomes.filter((outcome) => outcome.action === action).length;
  return {
    createdCount: countOutcomes("created"),
    updatedCount: countOutcomes("updated"),
    unchangedCount: countOutcomes("unchanged"),
    rowErrorCount: rowErrors.length,
    rowErrors: rowErrors.slice(0, MAX_REPORTED_ROW_ERROR_COUNT),
    dateOrder,
    layout,
  };
}
