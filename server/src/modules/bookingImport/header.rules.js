import maxBy from "lodash-es/maxBy.js";
import { detectColumnMapping } from "./columnMapping.rules.js";
import { parseDate } from "./dates.rules.js";
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from "./importLimits.js";
import { cleanCell } from "./text.rules.js";

// Fewer cells are a title, or a report parameter with its value.
const MIN_HEADER_CELL_COUNT = 3;

const countFilled = (values) => values.filter(Boolean).length;

function isDate(text) {
  const { dmy, mdy } = parseDate(text);
  return Boolean(dmy ?? mdy);
}

function isHeaderCandidate({ cells }) {
  return countFilled(cells) >= MIN_HEADER_CELL_COUNT && !cells.some(isDate);
}

/** Ranks by the count of known column names, then by the count of filled cells. */
function calculateHeaderScore(cells) {
  const knownColumnCount = countFilled(
    Object.values(detectColumnMapping(cells)),
  );
  return knownColumnCount * MAX_COLUMN_COUNT + countFilled(cells);
}

/** @returns {{ rowNumber: number, cells: string[], score: number } | undefined} The first row with the highest score. */
export function findHeader(rows) {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cleanCell),
    }))
    .filter(isHeaderCandidate)
    .map((row) => ({ ...row, score: calculateHeaderScore(row.cells) }));
  return maxBy(candidates, "score");
}

/** Adds its position to a blank or repeated name, so that a mapping can name every column. */
export function listColumnNames(headerCells) {
  return headerCells.map((name, index) =>
    name && headerCells.indexOf(name) === index
      ? name
      : `${name} (${index + 1})`.trim(),
  );
}
