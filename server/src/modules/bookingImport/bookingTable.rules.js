import groupBy from "lodash-es/groupBy.js";
import mapValues from "lodash-es/mapValues.js";
import memoize from "lodash-es/memoize.js";
import { FieldError } from "../../http/errors.js";
import { mergeBookingRows, parseBookingRow } from "./bookingRows.rules.js";
import {
  detectColumnMapping,
  listMissingFields,
} from "./columnMapping.rules.js";
import { detectDateOrder, isAmbiguousDate, parseDate } from "./dates.rules.js";

const MAX_EXCERPT_LENGTH = 60;

const getExcerpt = (text) => text.slice(0, MAX_EXCERPT_LENGTH).toWellFormed();

/** Returns what the app needs to show and correct the column mapping. */
function describeLayout(
  { sheetName, codePageOptions, columnNames, rows },
  mappingOverrides,
) {
  const columns = columnNames.map((name, index) => {
    const sampleRow = rows.find(({ cells }) => cells[index]);
    return { name, sampleValue: getExcerpt(sampleRow?.cells[index] ?? "") };
  });

  return {
    sheetName,
    codePageOptions,
    rowCount: rows.length,
    columns,
    columnMapping: { ...detectColumnMapping(columnNames), ...mappingOverrides },
  };
}

function assertMappingUsable(layout, columnNames) {
  const unknownName = Object.values(layout.columnMapping).find(
    (name) => name !== null && !columnNames.includes(name),
  );
  if (unknownName !== undefined) {
    throw new FieldError(
      "columnMapping",
      "COLUMN_NOT_FOUND",
      `file has no column named "${unknownName}"`,
      { columnName: unknownName },
    );
  }

  const missingFields = listMissingFields(layout.columnMapping);
  if (missingFields.length > 0) {
    throw new FieldError(
      "columnMapping",
      "COLUMNS_MISSING",
      `No column is mapped to ${missingFields.join(", ")}`,
      { layout, missingFields },
    );
  }
}

function listDateCells({ columnNames, rows }, { arrival, departure }) {
  const indexes = [arrival, departure].map((name) => columnNames.indexOf(name));
  return rows.flatMap(({ rowNumber, cells }) =>
    indexes.map((index) => ({ rowNumber, value: cells[index] ?? "" })),
  );
}

/** Returns null when no date depends on the order. Throws rather than guess between two valid dates. */
function inferDateOrder({ table, layout, parseCachedDate }) {
  const dateCells = listDateCells(table, layout.columnMapping);
  const parsedDates = dateCells.map(({ value }) => parseCachedDate(value));
  const dateOrder = detectDateOrder(parsedDates);
  const ambiguousIndex = parsedDates.findIndex(isAmbiguousDate);

  if (!dateOrder && ambiguousIndex >= 0) {
    const { rowNumber, value } = dateCells[ambiguousIndex];
    throw new FieldError(
      "dateOrder",
      "AMBIGUOUS_DATE_ORDER",
      `"${value}" at rowNumber=${rowNumber} is valid in both orders. Pass dateOrder=dmy or dateOrder=mdy`,
      { layout, rowNumber, value, datesByOrder: parsedDates[ambiguousIndex] },
    );
  }
  return dateOrder;
}

function parseRows({ columnNames, rows }, { columnMapping, readDate }) {
  const indexesByField = mapValues(columnMapping, (name) =>
    columnNames.indexOf(name),
  );

  return rows.map(({ rowNumber, cells }) => {
    // An unquoted delimiter in a value has shifted the cells after it.
    if (cells.slice(columnNames.length).some(Boolean)) {
      return { error: { rowNumber, code: "EXTRA_CELLS" } };
    }

    const cellsByField = mapValues(
      indexesByField,
      (index) => cells[index] ?? "",
    );
    const { booking, error } = parseBookingRow(cellsByField, readDate);
    return error
      ? {
          error: {
            rowNumber,
            ...error,
            value: getExcerpt(cellsByField[error.field]),
          },
        }
      : { booking };
  });
}

/** Converts the result of readBookingTable to rows for upsertBookings, one per reference. */
export function parseBookingTable(
  table,
  { mappingOverrides, requestedDateOrder },
) {
  const layout = describeLayout(table, mappingOverrides);
  assertMappingUsable(layout, table.columnNames);

  // Thousands of rows share a few hundred dates.
  const parseCachedDate = memoize(parseDate);
  const dateOrder =
    requestedDateOrder ?? inferDateOrder({ table, layout, parseCachedDate });

  function readDate(text) {
    const datesByOrder = parseCachedDate(text);
    return dateOrder
      ? datesByOrder[dateOrder]
      : (datesByOrder.dmy ?? datesByOrder.mdy);
  }

  const results = parseRows(table, {
    columnMapping: layout.columnMapping,
    readDate,
  });
  const validRows = results.map(({ booking }) => booking).filter(Boolean);
  return {
    layout,
    dateOrder,
    bookingRows: Object.values(groupBy(validRows, "reference")).map(
      mergeBookingRows,
    ),
    rowErrors: results.map(({ error }) => error).filter(Boolean),
  };
}
