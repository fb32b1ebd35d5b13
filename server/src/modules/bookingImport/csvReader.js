import iconv from "iconv-lite";
import { chardet } from "jschardet";
import maxBy from "lodash-es/maxBy.js";
import Papa from "papaparse";
import { FieldError } from "../../http/errors.js";
import { DEFAULT_CODE_PAGE, listCodePageOptions } from "./codePages.rules.js";
import { findHeader } from "./header.rules.js";
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_READ_ROW_COUNT,
} from "./importLimits.js";

const ENCODING_DETECTION_OPTIONS = {
  // By default only the start of a file is examined, and its first accent can be on the last row.
  maxBytes: MAX_FILE_MEGABYTES * 1024 * 1024,
  // A list of names is too little text to distinguish code pages, so DEFAULT_CODE_PAGE stands for all of them.
  includeEncodings: [
    "utf-8",
    "utf-16",
    "utf-16-le",
    "utf-16-be",
    DEFAULT_CODE_PAGE,
  ],
  compatNames: false,
};
const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;

/** Picks the delimiter that gives the best header. A title row misleads Papa Parse's own detection. */
function detectDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);

  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse(sample, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return findHeader(data)?.score ?? 0;
  });
}

/**
 * Empty rows stay, so that an index gives the file's own row number. `codePage` applies only to a file that is not Unicode.
 * @returns {{ name: null, rows: string[][], codePageOptions: object[] }}
 */
export function readCsvSheet(bytes, codePage = DEFAULT_CODE_PAGE) {
  const { encoding } = chardet.detect(bytes, ENCODING_DETECTION_OPTIONS);
  const usesCodePage = encoding === DEFAULT_CODE_PAGE;
  const text = iconv
    .decode(bytes, usesCodePage ? codePage : encoding)
    .replace(/\r\n?/g, "\n");
  if (text.includes("\0")) {
    throw new Error("file has binary content");
  }

  const delimiter = detectDelimiter(text);
  const { data, errors } = Papa.parse(text.trimEnd(), {
    delimiter,
    newline: "\n",
    preview: MAX_READ_ROW_COUNT,
  });
  // After an unbalanced quote, the remaining rows are parsed as one cell.
  const quoteError = errors.find(({ type }) => type === "Quotes");
  if (quoteError) {
    const rowNumber = quoteError.row + 1;
    throw new FieldError(
      "file",
      "CSV_QUOTE_UNBALANCED",
      `rowNumber=${rowNumber}: ${quoteError.message}`,
      { rowNumber },
    );
  }
  return {
    name: null,
    rows: data,
    codePageOptions: usesCodePage ? listCodePageOptions(bytes, delimiter) : [],
  };
}
