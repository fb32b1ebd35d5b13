import { eq } from "drizzle-orm";
import { bookingImportFormats } from "../../db/schema/bookingImports.js";
import { runTransaction } from "../../db/transaction.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { upsertBookings } from "../bookings/bookingUpsert.service.js";
import { MAX_REPORTED_ROW_ERROR_COUNT } from "./importLimits.js";
import { parseBookingFile } from "./parserPool.js";

const IMPORTS_PER_HOSTEL = {
  name: "importsPerHostel",
  maxCount: 120,
  windowSeconds: 600,
};

function listImportFormats(db, hostelId) {
  return db
    .select({
      headerHash: bookingImportFormats.headerHash,
      mappingOverrides: bookingImportFormats.mappingOverrides,
    })
    .from(bookingImportFormats)
    .where(eq(bookingImportFormats.hostelId, hostelId));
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
    codePage,
    dryRun,
    columnMapping,
    dateOrder: requestedDateOrder,
  },
) {
  assertManagerAccess(caller, hostelId);
  await context.rateLimiter.consume(IMPORTS_PER_HOSTEL, hostelId);

  const { format, layout, dateOrder, bookingRows, rowErrors } =
    await parseBookingFile({
      bytes,
      codePage,
      savedFormats: await listImportFormats(context.db, hostelId),
      columnMapping,
      requestedDateOrder,
    });

  const outcomes = await runTransaction(context.db, async (tx) => {
    if (!dryRun) {
      await saveImportFormat(context, tx, { ...format, hostelId });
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
